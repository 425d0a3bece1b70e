from django.contrib import admin
from django.urls import include, path

admin.site.site_header = admin.site.site_title = "Laqta"
admin.site.site_url = None

handler400 = "apps.core.views.handle_bad_request"
handler404 = "apps.core.views.handle_not_found"
handler500 = "apps.core.views.handle_server_error"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("apps.core.urls")),
    # Precedes accounts, whose /me view it extends with DELETE.
    path("", include("apps.account_deletion.urls")),
    path("", include("apps.accounts.urls")),
    path("", include("apps.geo.urls")),
    path("", include("apps.media.urls")),
    path("", include("apps.notifications.urls")),
    path("", include("apps.listings.urls")),
    path("", include("apps.chat.urls")),
    path("", include("apps.inspections.urls")),
    path("", include("apps.moderation.urls")),
    path("", include("apps.share_links.urls")),
]
