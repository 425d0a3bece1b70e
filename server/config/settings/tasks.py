from datetime import timedelta
from typing import Any

from config.settings.application import TIME_ZONE
from config.settings.databases import REDIS_URL

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {
    # With it, a Celery 5.7 worker exits if Redis stops during a task. It would redeliver the task
    # of a killed worker after an hour; the periodic tasks below do that within a minute.
    "ack_emulation": False,
    # Without these, an unresponsive Redis blocks every request that enqueues a task.
    "socket_connect_timeout": 2,
    "socket_timeout": 5,
}
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
# With these two, the task of a killed pool process is delivered again. Tasks must be idempotent.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TIMEZONE = TIME_ZONE

_INTERVAL_BY_TASK = {
    "apps.accounts.tasks.delete_stale_codes": timedelta(hours=1),
    "apps.inspections.tasks.delete_orphaned_reports": timedelta(hours=1),
    "apps.listings.tasks.delete_expired_view_records": timedelta(hours=1),
    "apps.media.services.deletion.delete_tombstoned_files": timedelta(minutes=5),
    "apps.media.services.expiry.expire_media": timedelta(hours=1),
    "apps.media.services.processing.requeue_pending_media": timedelta(seconds=20),
    "apps.notifications.tasks.delete_expired_notifications": timedelta(hours=1),
    "apps.notifications.tasks.queue_due_reminders": timedelta(minutes=1),
    "apps.notifications.tasks.requeue_unpublished_notifications": timedelta(seconds=30),
}
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    # A run expires when the next is due, so that runs do not accumulate behind a backlog.
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in _INTERVAL_BY_TASK.items()
}
