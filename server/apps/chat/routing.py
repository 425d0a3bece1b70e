from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from apps.chat.consumers import SocketConsumer

websocket_urlpatterns: list[Any] = [
    path("ws", SocketConsumer.as_asgi()),
    # Channels answers a path without a route with status 500.
    re_path("", WebsocketDenier.as_asgi()),
]
