from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.e2e_views import appoint_coordinator, copy_listing_media, reset_data

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("e2e/reset", reset_data),
    path("e2e/coordinators/<uuid:user_id>", appoint_coordinator),
    path("e2e/listings/<uuid:listing_id>/media-copies", copy_listing_media),
    path("", include("dev.urls")),
]
