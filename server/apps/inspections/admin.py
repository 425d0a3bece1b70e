from django.contrib import admin

from apps.core.admin import ReadOnlyModelAdmin
from apps.inspections.models import InspectionRequest


@admin.register(InspectionRequest)
class InspectionRequestAdmin(ReadOnlyModelAdmin[InspectionRequest]):
    """Read-only, and without the fields that only the requester and coordinators may see."""

    list_display = ["id", "requester", "status", "preferred_date", "confirmed_at", "engineer_name"]
    list_filter = ["status"]
    list_select_related = ["requester"]
    search_fields = ["id__exact", "requester__email__exact", "requester__phone__exact"]
    ordering = ["-updated_at"]
    exclude = ["contact_phone", "notes", "report_key"]
