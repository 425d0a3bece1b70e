from django.contrib import admin
from django.http import HttpRequest

from apps.inspections.models import InspectionRequest


@admin.register(InspectionRequest)
class InspectionRequestAdmin(admin.ModelAdmin[InspectionRequest]):
    """Read-only, and without the fields that only the requester and coordinators may see."""

    list_display = ["id", "requester", "status", "preferred_date", "confirmed_at", "engineer_name"]
    list_filter = ["status"]
    list_select_related = ["requester"]
    search_fields = ["id__exact", "requester__email__exact", "requester__phone__exact"]
    ordering = ["-updated_at"]
    exclude = ["contact_phone", "notes", "report_key"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False
