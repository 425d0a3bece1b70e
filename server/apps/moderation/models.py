from django.db import models
from django.utils import timezone

from apps.accounts.models import User
from apps.chat.models import Conversation, Message
from apps.core.models import UUIDModel
from apps.listings.models import Listing

MAX_REPORTED_MESSAGE_COUNT = 20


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
        return f"Report {self.id.hex[:8]}"

    def list_reported_messages(self) -> list[Message]:
        """Return what the user last sent the reporter. A listing report discloses no messages."""
        if self.listing_id:
            return []
        messages = Message.objects.filter(
            conversation__in=Conversation.objects.visible_to(self.reporter),
            sender=self.reported_user,
            sent_at__lte=self.created_at,
        )
        return list(messages.order_by("-sent_at")[:MAX_REPORTED_MESSAGE_COUNT])
