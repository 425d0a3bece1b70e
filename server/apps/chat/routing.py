from typing import Any

from django.urls import path

from apps.chat.consumers import SocketConsumer

websocket_urlpatterns: list[Any] = [path("ws", SocketConsumer.as_asgi())]
