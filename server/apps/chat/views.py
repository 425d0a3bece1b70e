from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_user
from apps.chat.models import Conversation, Message
from apps.chat.serializers import (
    ConversationCreateSerializer,
    ConversationSerializer,
    MessageSerializer,
    UnreadCountSerializer,
)
from apps.chat.services import get_or_create_conversation
from apps.core.pagination import KeysetPagination
from apps.core.validation import validate_input


def get_conversations(request: Request) -> QuerySet[Conversation]:
    user = get_user(request)
    return Conversation.objects.visible_to(user).with_details(user)


class ConversationListView(generics.ListAPIView[Conversation]):
    serializer_class = ConversationSerializer
    filter_backends = []

    def get_queryset(self) -> QuerySet[Conversation]:
        conversations = get_conversations(self.request).exclude(last_message_at=None)
        return conversations.order_by("-last_message_at", "-id")

    @extend_schema(
        request=ConversationCreateSerializer,
        responses={200: ConversationSerializer, 201: ConversationSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(ConversationCreateSerializer, request.data)
        conversation, is_created = get_or_create_conversation(get_user(request), **fields)
        return Response(
            self.get_serializer(get_conversations(request).get(id=conversation.id)).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class ConversationDetailView(generics.RetrieveAPIView[Conversation]):
    serializer_class = ConversationSerializer
    lookup_url_kwarg = "conversation_id"

    def get_queryset(self) -> QuerySet[Conversation]:
        return get_conversations(self.request)


class MessagePagination(KeysetPagination):
    page_size = 50


class MessageListView(generics.ListAPIView[Message]):
    serializer_class = MessageSerializer
    pagination_class = MessagePagination
    filter_backends = []

    def get_queryset(self) -> QuerySet[Message]:
        conversations = Conversation.objects.visible_to(get_user(self.request))
        conversation = generics.get_object_or_404(conversations, id=self.kwargs["conversation_id"])
        return conversation.messages.order_by("-sequence")


class UnreadCountView(APIView):
    @extend_schema(responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        """Count the caller's unread messages in all conversations."""
        user = get_user(request)
        messages = Message.objects.filter(conversation__in=Conversation.objects.visible_to(user))
        return Response({"unread_count": messages.unread_by(user).count()})
