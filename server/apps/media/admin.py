from django.contrib import admin

from apps.core.admin import ReadOnlyModelAdmin
from apps.media.models import Media


@admin.register(Media)
class MediaAdmin(ReadOnlyModelAdmin[Media]):
    list_display = ["id", "kind", "state", "error_code", "uploader", "attempt_count", "created_at"]
    list_filter = ["kind", "state", "error_code"]
    list_select_related = ["uploader"]
    ordering = ["-created_at"]
    show_full_result_count = False
