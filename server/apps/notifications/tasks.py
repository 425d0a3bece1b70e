from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from apps.notifications.frames import publish_frame, render_notification_frame
from apps.notifications.models import Notification
from apps.notifications.reminders import postpone_reminder, settle_reminder

PUBLICATION_TIMEOUT = timedelta(seconds=30)
RETENTION_PERIOD = timedelta(days=30)


@shared_task
def deliver_notification(notification_id: UUID) -> None:
    """Publish to the recipient's open sockets. Other devices receive it when they connect."""
    if notification := Notification.objects.unpublished().filter(id=notification_id).first():
        publish_frame(notification.recipient_id, render_notification_frame(notification))
        Notification.objects.filter(id=notification_id).update(published_at=timezone.now())


@shared_task
def requeue_unpublished_notifications() -> None:
    """Queue again the deliveries that were lost with the broker or with an API process."""
    notifications = Notification.objects.unpublished().filter(
        created_at__lt=timezone.now() - PUBLICATION_TIMEOUT
    )
    for notification_id in notifications.order_by("created_at").values_list("id", flat=True):
        deliver_notification.delay(notification_id)


@shared_task
def queue_due_reminders() -> None:
    notifications = Notification.objects.due_for_reminder().order_by("reminder_due_at")
    for notification_id in notifications.values_list("id", flat=True):
        if postpone_reminder(notification_id):
            deliver_reminder.delay(notification_id)


@shared_task
def deliver_reminder(notification_id: UUID) -> None:
    if notification := Notification.objects.unacknowledged().filter(id=notification_id).first():
        settle_reminder(notification)


@shared_task
def delete_expired_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
