from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from apps.notifications.models import NotificationKind
from apps.notifications.reminders import MAX_REMINDER_AGE, REMINDER_RETRY_DELAY
from apps.notifications.services import acknowledge_notification
from apps.notifications.tasks import deliver_reminder, queue_due_reminders
from apps.notifications.tests.factories import NotificationFactory


def create_due_notification(**fields):
    return NotificationFactory(reminder_due_at=timezone.now(), **fields)


def test_due_reminder_is_emailed_once(mailoutbox):
    notification = create_due_notification()

    queue_due_reminders()
    queue_due_reminders()

    [mail] = mailoutbox
    assert mail.to == [notification.recipient.email]
    assert notification.body in mail.body


def test_reminder_waits_until_due(mailoutbox):
    NotificationFactory(reminder_due_at=timezone.now() + timedelta(minutes=5))

    queue_due_reminders()

    assert mailoutbox == []


def test_acknowledged_notification_has_no_reminder(mailoutbox):
    notification = create_due_notification()
    acknowledge_notification(notification.recipient, notification.id)

    queue_due_reminders()

    assert mailoutbox == []


def test_account_without_email_is_reminded_by_sms(sms_outbox):
    notification = create_due_notification(recipient__email=None)

    queue_due_reminders()

    assert [sms.phone for sms in sms_outbox] == [notification.recipient.phone]


def test_account_without_email_is_skipped_without_sms_backend(settings):
    settings.SMS_BACKEND = ""
    notification = create_due_notification(recipient__email=None)

    queue_due_reminders()

    notification.refresh_from_db()
    assert (notification.reminder_due_at, notification.reminded_at) == (None, None)


@pytest.mark.parametrize("field_name", ["fallback_notifications_enabled", "is_active"])
def test_opted_out_or_inactive_user_is_not_reminded(mailoutbox, field_name):
    create_due_notification(**{f"recipient__{field_name}": False})

    queue_due_reminders()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        ("ar", "Sara\nلديك رسالة جديدة.\nافتح تطبيق لقطة للاطلاع."),
        ("en", "Sara\nYou have a new message.\nOpen Laqta to see more."),
    ],
)
def test_message_reminder_omits_message_text(mailoutbox, locale, expected_body):
    create_due_notification(
        kind=NotificationKind.MESSAGE, title="Sara", body="Private text", recipient__locale=locale
    )

    queue_due_reminders()

    assert [mail.body for mail in mailoutbox] == [expected_body]


def test_messages_due_together_share_one_reminder(mailoutbox, user):
    create_due_notification(recipient=user, collapse_key="conversation")
    create_due_notification(recipient=user, collapse_key="conversation")

    queue_due_reminders()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(23, 0), (25, 1)])
def test_conversation_is_reminded_once_a_day(mailoutbox, user, elapsed_hours, expected_count):
    reminded_at = timezone.now() - timedelta(hours=elapsed_hours)
    NotificationFactory(recipient=user, collapse_key="conversation", reminded_at=reminded_at)
    create_due_notification(recipient=user, collapse_key="conversation")

    queue_due_reminders()

    assert len(mailoutbox) == expected_count


def queue_after_retry_delay():
    with patch.object(timezone, "now", return_value=timezone.now() + REMINDER_RETRY_DELAY):
        queue_due_reminders()


def test_reminder_lost_with_the_broker_is_sent_later(mailoutbox):
    create_due_notification()
    with patch.object(deliver_reminder, "delay"):
        queue_due_reminders()

    queue_after_retry_delay()

    assert len(mailoutbox) == 1


def test_reminder_refused_by_the_mail_server_is_sent_later(mailoutbox):
    create_due_notification()
    with (
        patch("apps.notifications.reminders.send_text", side_effect=ConnectionError),
        pytest.raises(ConnectionError),
    ):
        queue_due_reminders()

    queue_after_retry_delay()

    assert len(mailoutbox) == 1


def test_stale_reminder_is_abandoned(mailoutbox):
    notification = create_due_notification(created_at=timezone.now() - MAX_REMINDER_AGE)

    queue_due_reminders()

    notification.refresh_from_db()
    assert (mailoutbox, notification.reminder_due_at) == ([], None)
