import gc
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

from config.handler import ThreadPoolHandler
from config.http import build_http_application

django.setup(set_prefix=False)

# Consumers import models, which need the app registry that the call above loads.
from apps.chat.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": build_http_application(ThreadPoolHandler()),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)

# Modules live as long as the process. Freezing them, views included, keeps the garbage collector
# from scanning them in every full collection.
import_module(settings.ROOT_URLCONF)
gc.freeze()
