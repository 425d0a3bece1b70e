from typing import Any

from rest_framework import serializers

from apps.accounts.authentication import get_user
from apps.accounts.serializers import PublicUserSerializer
from apps.inspections.models import InspectionRequest
from apps.inspections.reports import build_report_path
from apps.inspections.transitions import InspectionStatus
from apps.listings.serializers.listing import ListingSummarySerializer


class InspectionListingSerializer(ListingSummarySerializer):
    """A listing summary with its pin, which coordinators need even while it is paused."""

    class Meta(ListingSummarySerializer.Meta):
        fields = [*ListingSummarySerializer.Meta.fields, "lat", "lng"]
        read_only_fields = fields


class InspectionHistoryEntrySerializer(serializers.Serializer[dict[str, Any]]):
    """The status and the appointment after one change."""

    status = serializers.ChoiceField(InspectionStatus.choices)
    at = serializers.DateTimeField()
    by_id = serializers.UUIDField(allow_null=True)
    confirmed_at = serializers.DateTimeField(allow_null=True)


class InspectionSerializer(serializers.ModelSerializer[InspectionRequest]):
    listing_id = serializers.UUIDField(read_only=True)
    listing = InspectionListingSerializer(read_only=True)
    requester_id = serializers.UUIDField(read_only=True)
    requester = PublicUserSerializer(read_only=True)
    history = InspectionHistoryEntrySerializer(many=True, read_only=True)
    report_url = serializers.SerializerMethodField(help_text="Signed; expires in 5 minutes.")

    class Meta:
        model = InspectionRequest
        ref_name = "InspectionRequest"
        fields = [
            "id",
            "listing_id",
            "listing",
            "requester_id",
            "requester",
            "preferred_date",
            "slot",
            "contact_phone",
            "notes",
            "status",
            "is_open",
            "can_requester_cancel",
            "confirmed_at",
            "is_date_proposed",
            "engineer_name",
            "report_url",
            "report_size_bytes",
            "cancelled_by",
            "cancellation_reason",
            "history",
            "created_at",
            "updated_at",
        ]
        read_only_fields = fields

    def get_report_url(self, inspection: InspectionRequest) -> str | None:
        request = self.context["request"]
        if not inspection.is_report_visible_to(get_user(request)):
            return None
        return str(request.build_absolute_uri(build_report_path(inspection)))


class InspectionCountsSerializer(serializers.Serializer[dict[str, int]]):
    """The number of requests in each open status."""

    submitted = serializers.IntegerField()
    confirmed = serializers.IntegerField()
    assigned = serializers.IntegerField()
    inspected = serializers.IntegerField()
