"""Reminders: the email or SMS sent for a notification that no device acknowledged."""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from apps.accounts.models import User
from apps.core.locking import try_advisory_lock
from apps.core.messaging import can_send_to, send_text
from apps.notifications.models import Notification, NotificationKind
from apps.notifications.texts import LocalizedText

REMINDER_DELAY = timedelta(minutes=10)
MIN_REMINDER_INTERVAL = timedelta(days=1)
REMINDER_RETRY_DELAY = timedelta(minutes=10)
MAX_REMINDER_AGE = timedelta(hours=6)

SUBJECT = LocalizedText(ar="لديك تنبيه جديد في لقطة", en="You have a new notification on Laqta")
NEW_MESSAGE_BODY = LocalizedText(ar="لديك رسالة جديدة.", en="You have a new message.")
FOOTER = LocalizedText(ar="افتح تطبيق لقطة للاطلاع.", en="Open Laqta to see more.")


def postpone_reminder(notification_id: UUID) -> bool:
    """Schedule the next attempt, which recovers a failed or lost one. Return whether it was due."""
    notifications = Notification.objects.due_for_reminder().filter(id=notification_id)
    return notifications.update(reminder_due_at=timezone.now() + REMINDER_RETRY_DELAY) > 0


def settle_reminder(notification: Notification) -> None:
    """Send the reminder if one is warranted, and schedule no further attempt."""
    row = Notification.objects.filter(id=notification.id)
    # The lock keeps two workers from reminding of one conversation at the same time.
    lock_name = f"reminder:{notification.recipient_id}:{notification.collapse_key}"
    with try_advisory_lock(lock_name) as is_acquired:
        if not is_acquired:
            return
        address = _get_address(notification.recipient)
        is_current = notification.created_at > timezone.now() - MAX_REMINDER_AGE
        if address and is_current and not _has_recent_reminder(notification):
            _send_reminder(notification, address)
            row.update(reminded_at=timezone.now())
        row.update(reminder_due_at=None)


def _send_reminder(notification: Notification, address: str) -> None:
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
