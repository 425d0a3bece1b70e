from rest_framework import serializers

from apps.core.fields import InstantField, PhoneField
from apps.inspections.models import (
    MAX_CANCELLATION_REASON_LENGTH,
    MAX_ENGINEER_NAME_LENGTH,
    MAX_NOTES_LENGTH,
    InspectionSlot,
)
from apps.inspections.transitions import InspectionStatus


class InspectionCreateSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(source="inspection_id", required=False)
    listing_id = serializers.UUIDField()
    preferred_date = serializers.DateField(help_text="Tomorrow to 30 days ahead, in Asia/Riyadh.")
    slot = serializers.ChoiceField(InspectionSlot.choices)
    contact_phone = PhoneField()
    notes = serializers.CharField(
        max_length=MAX_NOTES_LENGTH, allow_blank=True, allow_null=True, required=False
    )

    def validate_notes(self, notes: str | None) -> str:
        return notes or ""


class InspectionUpdateSerializer(serializers.Serializer[None]):
    status = serializers.ChoiceField(InspectionStatus.choices, required=False)
    confirmed_at = InstantField(required=False)
    engineer_name = serializers.CharField(max_length=MAX_ENGINEER_NAME_LENGTH, required=False)

    def validate_status(self, status: str) -> str:
        if status == InspectionStatus.CANCELLED:
            raise serializers.ValidationError(
                "Use POST /inspections/:id/cancel, which takes the reason.", code="invalid_choice"
            )
        return status


class InspectionCancelSerializer(serializers.Serializer[None]):
    cancellation_reason = serializers.CharField(
        max_length=MAX_CANCELLATION_REASON_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Required of coordinators.",
    )


class InspectionReportSerializer(serializers.Serializer[None]):
    file = serializers.FileField(allow_empty_file=True, help_text="A PDF of at most 20 MB.")
