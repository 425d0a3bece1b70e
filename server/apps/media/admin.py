from django.contrib import admin
from django.http import HttpRequest

from apps.media.models import Media


@admin.register(Media)
class MediaAdmin(admin.ModelAdmin[Media]):
    """Read-only, because a change must go through the services that also manage the files."""

    list_display = ["id", "kind", "state", "error_code", "uploader", "attempt_count", "created_at"]
    list_filter = ["kind", "state", "error_code"]
    list_select_related = ["uploader"]
    ordering = ["-created_at"]
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Media | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Media | None = None) -> bool:
        return False
