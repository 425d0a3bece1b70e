from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.core.models import UUIDModel
from apps.listings.models import Listing


class AbuseReason(models.TextChoices):
    FRAUD = "fraud"
    WRONG_INFORMATION = "wrong_information"
    UNAVAILABLE = "unavailable", "Already sold or rented"
    UNLICENSED = "unlicensed"
    HARASSMENT = "harassment"
    SPAM = "spam"
    OFFENSIVE = "offensive"
    OTHER = "other"


class AbuseReportStatus(models.TextChoices):
    OPEN = "open"
    LISTING_REMOVED = "listing_removed"
    USER_SUSPENDED = "user_suspended"
    DISMISSED = "dismissed"


class AbuseReport(UUIDModel):
    """A report about a user or, when `listing` is set, about one of that user's listings."""

    reporter = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    reported_user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    listing = models.ForeignKey(
        Listing, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )
    reason = models.CharField(max_length=24, choices=AbuseReason)
    notes = models.CharField(max_length=500, blank=True)
    status = models.CharField(
        max_length=16, choices=AbuseReportStatus, default=AbuseReportStatus.OPEN
    )
    created_at = models.DateTimeField(default=timezone.now)
    resolved_at = models.DateTimeField(null=True, blank=True)
    resolved_by = models.ForeignKey(
        User, null=True, blank=True, on_delete=models.PROTECT, related_name="+"
    )

    class Meta:
        indexes = [models.Index(fields=["status", "created_at"], name="abuse_report_queue")]

    def __str__(self) -> str:
        return f"{self.get_reason_display()} report {self.id.hex[:8]}"
