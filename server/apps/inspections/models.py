from typing import Self

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Count, Prefetch, Q
from django.utils import timezone

from apps.accounts.models import User
from apps.core.models import UUIDModel
from apps.inspections.transitions import (
    OPEN_STATUSES,
    InspectionActor,
    InspectionStatus,
    can_transition,
)
from apps.listings.models import Listing

MAX_NOTES_LENGTH = 1000
MAX_ENGINEER_NAME_LENGTH = 80
MAX_CANCELLATION_REASON_LENGTH = 500


class InspectionSlot(models.TextChoices):
    MORNING = "morning"
    EVENING = "evening"


class InspectionRequestQuerySet(models.QuerySet["InspectionRequest"]):
    def visible_to(self, viewer: User) -> Self:
        return self if viewer.is_coordinator else self.filter(requester=viewer)

    def with_details(self) -> Self:
        """Load the relations that InspectionSerializer reads."""
        return self.select_related("requester").prefetch_related(
            Prefetch("listing", Listing.objects.with_summary())
        )

    def count_open_by_status(self) -> dict[str, int]:
        # Counting status, not id, lets inspection_open_queue answer without reading a row.
        return self.filter(status__in=OPEN_STATUSES).aggregate(
            **{status.value: Count("status", filter=Q(status=status)) for status in OPEN_STATUSES}
        )


class InspectionRequest(UUIDModel):
    """An engineering inspection of a sale listing. Change it only through the services."""

    listing = models.ForeignKey(Listing, on_delete=models.PROTECT, related_name="inspections")
    requester = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="inspections", db_index=False
    )
    preferred_date = models.DateField()
    slot = models.CharField(max_length=8, choices=InspectionSlot)
    contact_phone = models.CharField(max_length=16, blank=True)
    notes = models.TextField(max_length=MAX_NOTES_LENGTH, blank=True)
    status = models.CharField(
        max_length=16, choices=InspectionStatus, default=InspectionStatus.SUBMITTED
    )
    confirmed_at = models.DateTimeField(null=True, blank=True, help_text="The appointment.")
    engineer_name = models.CharField(max_length=MAX_ENGINEER_NAME_LENGTH, blank=True)
    report_key = models.CharField(
        max_length=64, blank=True, help_text="The report's name in the private storage."
    )
    report_size_bytes = models.PositiveIntegerField(null=True, blank=True)
    cancelled_by = models.CharField(  # noqa: DJ001
        max_length=24, choices=InspectionActor, null=True
    )
    cancellation_reason = models.TextField(max_length=MAX_CANCELLATION_REASON_LENGTH, blank=True)
    history = models.JSONField(default=list, encoder=DjangoJSONEncoder)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    objects = InspectionRequestQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="inspection_one_open_request",
                fields=["listing", "requester"],
                condition=Q(status__in=OPEN_STATUSES),
            )
        ]
        indexes = [
            models.Index(name="inspection_requester", fields=["requester", "updated_at", "id"]),
            models.Index(name="inspection_status", fields=["status", "updated_at", "id"]),
            models.Index(name="inspection_updated", fields=["updated_at", "id"]),
            models.Index(
                name="inspection_submitted_queue",
                fields=["preferred_date", "created_at", "id"],
                condition=Q(status=InspectionStatus.SUBMITTED),
            ),
            models.Index(
                name="inspection_open_queue",
                fields=["status", "confirmed_at", "id"],
                condition=Q(status__in=OPEN_STATUSES),
            ),
        ]

    def __str__(self) -> str:
        return f"Inspection of listing {self.listing_id} for user {self.requester_id}"

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def can_requester_cancel(self) -> bool:
        return can_transition(InspectionActor.REQUESTER, self.status, InspectionStatus.CANCELLED)

    @property
    def is_date_proposed(self) -> bool:
        """Whether the appointment is not on the preferred date, and can still be declined."""
        return (
            self.status == InspectionStatus.CONFIRMED
            and timezone.localdate(self.confirmed_at) != self.preferred_date
        )

    def is_report_visible_to(self, viewer: User) -> bool:
        """Only coordinators see a report that is uploaded but not yet released."""
        is_released = self.status == InspectionStatus.REPORT_READY
        return bool(self.report_key) and (is_released or viewer.is_coordinator)
