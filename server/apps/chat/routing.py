from typing import Any

from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from apps.chat.consumers import SocketConsumer

# django-stubs types the URL functions for HTTP views only.
websocket_urlpatterns: list[Any] = [
    path("ws", SocketConsumer.as_asgi()),  # type: ignore[arg-type]
    # Channels answers a path without a route with status 500.
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
