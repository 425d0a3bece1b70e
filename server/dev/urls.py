from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.views import list_outbox

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/outbox", list_outbox),
    path("", include("config.urls")),
]
