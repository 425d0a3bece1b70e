"""The payloads of WebSocket frames that no HTTP route shares."""

from typing import Any
from uuid import uuid4

from rest_framework import serializers

from apps.chat.models import MAX_MESSAGE_LENGTH


class SocketAuthSerializer(serializers.Serializer[None]):
    token = serializers.CharField()


class MessageSendSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="message_id", required=False)
    conversation_id = serializers.UUIDField()
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # As a field default, uuid4 would put a different value into each generated schema.
        return {"message_id": uuid4(), **attrs}


class MessageReadSerializer(serializers.Serializer[None]):
    conversation_id = serializers.UUIDField()
    message_id = serializers.UUIDField()


class ReadReceiptSerializer(serializers.Serializer[dict[str, Any]]):
    """The reader has read the other party's messages up to and including this one."""

    conversation_id = serializers.UUIDField(source="message.conversation_id")
    message_id = serializers.UUIDField(source="message.id")
    sequence = serializers.IntegerField(source="message.sequence")
    reader_id = serializers.UUIDField(source="reader.id")
    read_at = serializers.DateTimeField()


class SocketErrorSerializer(serializers.Serializer[dict[str, Any]]):
    id = serializers.UUIDField(allow_null=True, help_text="The id in the refused frame's data.")
    code = serializers.CharField()
    detail = serializers.CharField()
