from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from config.http import build_http_application

django_application = get_asgi_application()

# Consumers import models, which need the app registry that the call above loads.
from apps.chat.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": build_http_application(django_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
