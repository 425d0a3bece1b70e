from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.accounts.authentication import get_user
from apps.accounts.models import User
from apps.chat.models import Conversation, Message, ReadOnlyReason
from apps.listings.serializers.listing import ListingSummarySerializer


class ParticipantSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "display_name", "is_deleted"]
        read_only_fields = fields


class MessageSerializer(serializers.ModelSerializer[Message]):
    conversation_id = serializers.UUIDField(read_only=True)
    sender_id = serializers.UUIDField(read_only=True)

    class Meta:
        model = Message
        fields = ["id", "conversation_id", "sender_id", "sequence", "text", "sent_at", "read_at"]
        read_only_fields = fields


class ConversationSerializer(serializers.ModelSerializer[Conversation]):
    listing_id = serializers.UUIDField(read_only=True)
    seeker_id = serializers.UUIDField(read_only=True)
    advertiser_id = serializers.UUIDField(read_only=True)
    listing = ListingSummarySerializer(read_only=True)
    other_party = serializers.SerializerMethodField()
    last_message = MessageSerializer(read_only=True, allow_null=True)
    unread_count = serializers.IntegerField(read_only=True)
    read_only_reason = serializers.ChoiceField(
        ReadOnlyReason.choices, read_only=True, allow_null=True
    )

    class Meta:
        model = Conversation
        fields = [
            "id",
            "listing_id",
            "seeker_id",
            "advertiser_id",
            "last_message_at",
            "chat_channel_id",
            "listing",
            "other_party",
            "last_message",
            "unread_count",
            "read_only_reason",
        ]
        read_only_fields = fields

    @extend_schema_field(ParticipantSerializer)
    def get_other_party(self, conversation: Conversation) -> dict[str, Any]:
        viewer = get_user(self.context["request"])
        return ParticipantSerializer(conversation.get_other_party(viewer)).data


class ConversationCreateSerializer(serializers.Serializer[None]):
    listing_id = serializers.UUIDField()


class UnreadCountSerializer(serializers.Serializer[dict[str, int]]):
    unread_count = serializers.IntegerField()
