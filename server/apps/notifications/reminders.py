"""Reminders: the email or SMS sent for a notification that no device acknowledged."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.core.messaging import can_send_to, send_text
from apps.notifications.models import Notification, NotificationKind
from apps.notifications.texts import LocalizedText

REMINDER_DELAY = timedelta(minutes=10)
MIN_REMINDER_INTERVAL = timedelta(days=1)
REMINDER_BATCH_SIZE = 1000

SUBJECT = LocalizedText(ar="لديك تنبيه جديد في لقطة", en="You have a new notification on Laqta")
NEW_MESSAGE_BODY = LocalizedText(ar="لديك رسالة جديدة.", en="You have a new message.")
FOOTER = LocalizedText(ar="افتح تطبيق لقطة للاطلاع.", en="Open Laqta to see more.")


@transaction.atomic
def claim_due_reminders() -> list[Notification]:
    """Mark the due notifications as handled, and return those whose reminder must be sent."""
    now = timezone.now()
    due_notifications = (
        Notification.objects.filter(reminder_due_at__lte=now)
        .select_related("recipient")
        .select_for_update(of=["self"])
        .order_by("reminder_due_at")
    )
    claimed_notifications = []
    for notification in due_notifications[:REMINDER_BATCH_SIZE]:
        if _get_address(notification.recipient) and not _has_recent_reminder(notification):
            notification.reminded_at = now
            claimed_notifications.append(notification)
        notification.reminder_due_at = None
        notification.save(update_fields=["reminded_at", "reminder_due_at"])
    return claimed_notifications


def send_reminder(notification: Notification) -> None:
    address = _get_address(notification.recipient)
    if address is None:
        return
    locale = notification.recipient.locale
    # The text of a chat message never leaves the app.
    is_message = notification.kind == NotificationKind.MESSAGE
    body = NEW_MESSAGE_BODY.translate(locale) if is_message else notification.body
    send_text(
        address,
        subject=SUBJECT.translate(locale),
        text=f"{notification.title}\n{body}\n{FOOTER.translate(locale)}",
    )


def _get_address(user: User) -> str | None:
    """Return the user's email, or else phone, or None if reminders cannot or must not be sent."""
    address = user.email or user.phone
    if address and can_send_to(address) and user.is_active and user.fallback_notifications_enabled:
        return address
    return None


def _has_recent_reminder(notification: Notification) -> bool:
    return Notification.objects.filter(
        recipient=notification.recipient,
        collapse_key=notification.collapse_key,
        reminded_at__gt=timezone.now() - MIN_REMINDER_INTERVAL,
    ).exists()
