from typing import Self

from django.db import models
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from apps.accounts.models import AuthToken, User
from apps.core.models import UUIDModel


class DevicePlatform(models.TextChoices):
    IOS = "ios", "iOS"
    ANDROID = "android"


class DeviceToken(models.Model):
    """The push address of a signed-in device. It is deleted with that device's `AuthToken`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    auth_token = models.OneToOneField(AuthToken, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=255, unique=True)
    platform = models.CharField(max_length=16, choices=DevicePlatform)

    def __str__(self) -> str:
        return f"{self.platform} device of user {self.user_id}"


class NotificationKind(models.TextChoices):
    MESSAGE = "message"
    LISTING_ACTIVE = "listing_active"
    LISTING_MEDIA_FAILED = "listing_media_failed"
    INSPECTION_UPDATED = "inspection_updated"
    INSPECTION_DESK = "inspection_desk"


class NotificationQuerySet(models.QuerySet["Notification"]):
    def unacknowledged(self) -> Self:
        return self.filter(acknowledged_at=None)

    def unpublished(self) -> Self:
        return self.unacknowledged().filter(published_at=None)

    def due_for_reminder(self) -> Self:
        return self.filter(reminder_due_at__lte=timezone.now())

    def pending(self) -> Self:
        """Unacknowledged notifications, reduced to the newest one of each `collapse_key`."""
        newer_notifications = Notification.objects.filter(
            recipient=OuterRef("recipient"),
            collapse_key=OuterRef("collapse_key"),
            created_at__gt=OuterRef("created_at"),
        )
        return self.unacknowledged().filter(~Exists(newer_notifications))

    def acknowledge(self) -> None:
        self.unacknowledged().update(acknowledged_at=timezone.now(), reminder_due_at=None)


class Notification(UUIDModel):
    recipient = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=32, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    path = models.CharField(max_length=255, help_text="The app route that a tap opens.")
    collapse_key = models.CharField(
        max_length=64, help_text="A notification replaces earlier ones with the same key."
    )
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    published_at = models.DateTimeField(null=True, blank=True)
    acknowledged_at = models.DateTimeField(null=True, blank=True)
    reminder_due_at = models.DateTimeField(null=True, blank=True)
    reminded_at = models.DateTimeField(null=True, blank=True)

    objects = NotificationQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(
                fields=["recipient", "collapse_key", "created_at"], name="notification_collapse"
            ),
            models.Index(
                fields=["reminder_due_at"],
                condition=Q(reminder_due_at__isnull=False),
                name="notification_reminder_due",
            ),
            models.Index(
                fields=["created_at"],
                condition=Q(published_at=None, acknowledged_at=None),
                name="notification_unpublished",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} notification for user {self.recipient_id}"
