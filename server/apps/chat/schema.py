from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView

from apps.chat.frame_serializers import (
    MessageReadSerializer,
    MessageSendSerializer,
    ReadReceiptSerializer,
    SocketAuthSerializer,
    SocketErrorSerializer,
)
from apps.notifications.serializers import NotificationAckSerializer, NotificationSerializer

CLIENT_PAYLOADS = (
    SocketAuthSerializer,
    MessageSendSerializer,
    MessageReadSerializer,
    NotificationAckSerializer,
)
SERVER_PAYLOADS = (NotificationSerializer, ReadReceiptSerializer, SocketErrorSerializer)


class SocketSchemaGenerator(SchemaGenerator):
    """Adds the WebSocket payloads to the OpenAPI components, so the app's types cover them."""

    def parse(self, input_request: Any, public: bool) -> Any:
        inspector = AutoSchema()
        inspector.view = APIView(request=None)
        inspector.registry = self.registry
        for client_payload in CLIENT_PAYLOADS:
            inspector.resolve_serializer(client_payload, "request")
        for server_payload in SERVER_PAYLOADS:
            inspector.resolve_serializer(server_payload, "response")
        return super().parse(input_request, public)  # type: ignore[no-untyped-call]
