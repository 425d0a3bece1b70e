from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from apps.accounts.tests.factories import UserFactory
from apps.notifications import tasks
from apps.notifications.models import Notification, NotificationKind
from apps.notifications.services import (
    acknowledge_notification,
    create_notification,
    delete_user_notifications,
)
from apps.notifications.tests.factories import NotificationFactory
from apps.notifications.texts import LocalizedText


@pytest.fixture
def notify_user(django_capture_on_commit_callbacks):
    def notify_user(recipient):
        with django_capture_on_commit_callbacks(execute=True):
            notification = create_notification(
                recipient=recipient,
                kind=NotificationKind.LISTING_ACTIVE,
                title=LocalizedText(ar="عنوان", en="Title"),
                body=LocalizedText(ar="نص", en="Body"),
                path="/my-listings",
            )
        return Notification.objects.get(id=notification.id)

    return notify_user


@pytest.mark.parametrize(
    ("locale", "expected"), [("ar", ("عنوان", "نص")), ("en", ("Title", "Body"))]
)
def test_notification_is_in_recipient_language(notify_user, locale, expected):
    notification = notify_user(UserFactory(locale=locale))

    assert (notification.title, notification.body) == expected


def test_notification_is_published_on_commit(notify_user, user):
    assert notify_user(user).published_at is not None


def test_reminder_is_due_after_ten_minutes(notify_user, user):
    notification = notify_user(user)

    assert notification.reminder_due_at == notification.created_at + timedelta(minutes=10)


def test_notification_is_stored_while_broker_is_down(notify_user, user, monkeypatch):
    monkeypatch.setattr(
        tasks.deliver_notification, "apply_async", Mock(side_effect=OperationalError)
    )

    notification = notify_user(user)

    assert list(Notification.objects.unpublished()) == [notification]


def test_lost_delivery_is_queued_again():
    NotificationFactory(created_at=timezone.now() - timedelta(minutes=1))
    recent_notification = NotificationFactory()

    tasks.requeue_unpublished_notifications()

    assert list(Notification.objects.unpublished()) == [recent_notification]


def test_pending_keeps_newest_notification_of_each_collapse_key(user):
    _, newest = NotificationFactory.create_batch(2, recipient=user, collapse_key="first")
    unrelated = NotificationFactory(recipient=user, collapse_key="second")

    assert set(Notification.objects.pending()) == {newest, unrelated}


def test_acknowledgement_covers_earlier_notifications_with_same_key(user):
    _, acknowledged, later = NotificationFactory.create_batch(3, recipient=user, collapse_key="key")

    acknowledge_notification(user, acknowledged.id)

    assert list(Notification.objects.unacknowledged()) == [later]


def test_user_cannot_acknowledge_another_users_notification(user):
    notification = NotificationFactory()

    acknowledge_notification(user, notification.id)

    assert list(Notification.objects.unacknowledged()) == [notification]


def test_expired_notifications_are_deleted():
    NotificationFactory(created_at=timezone.now() - timedelta(days=31))
    recent_notification = NotificationFactory(created_at=timezone.now() - timedelta(days=29))

    tasks.delete_expired_notifications()

    assert list(Notification.objects.all()) == [recent_notification]


def test_delete_user_notifications_keeps_those_of_other_users(user):
    NotificationFactory(recipient=user)
    other_notification = NotificationFactory()

    delete_user_notifications(user)

    assert list(Notification.objects.all()) == [other_notification]
