from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from apps.accounts.locking import lock_token
from apps.accounts.models import AuthToken, User
from apps.core.queueing import enqueue_on_commit
from apps.notifications.models import DeviceToken, Notification, NotificationKind
from apps.notifications.reminders import REMINDER_DELAY
from apps.notifications.tasks import deliver_notification
from apps.notifications.texts import LocalizedText


def create_notification(
    *,
    recipient: User,
    kind: NotificationKind,
    title: LocalizedText,
    body: LocalizedText,
    path: str,
    collapse_key: str | None = None,
) -> Notification:
    """Store a notification in the recipient's language, and queue its delivery on commit."""
    notification_id = uuid4()
    now = timezone.now()
    notification = Notification.objects.create(
        id=notification_id,
        recipient=recipient,
        kind=kind,
        title=title.translate(recipient.locale),
        body=body.translate(recipient.locale),
        path=path,
        collapse_key=collapse_key or str(notification_id),
        created_at=now,
        reminder_due_at=now + REMINDER_DELAY,
    )
    enqueue_on_commit(deliver_notification, notification_id)
    return notification


def acknowledge_notification(recipient: User, notification_id: UUID) -> None:
    """Record that a device received the notification, which covers those that it replaces."""
    if notification := recipient.notifications.filter(id=notification_id).first():
        recipient.notifications.filter(
            collapse_key=notification.collapse_key, created_at__lte=notification.created_at
        ).acknowledge()


@transaction.atomic
def register_device_token(auth_token: AuthToken, *, token: str, platform: str) -> None:
    """Bind `token` to `auth_token`, taking it from whoever used the device before."""
    lock_token(auth_token)
    DeviceToken.objects.filter(auth_token=auth_token).exclude(token=token).delete()
    DeviceToken.objects.update_or_create(
        token=token,
        defaults={"user": auth_token.user, "auth_token": auth_token, "platform": platform},
    )


def unregister_device_token(auth_token: AuthToken) -> None:
    DeviceToken.objects.filter(auth_token=auth_token).delete()


@transaction.atomic
def delete_user_notifications(user: User) -> None:
    user.notifications.all().delete()
    user.device_tokens.all().delete()
