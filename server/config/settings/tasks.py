from datetime import timedelta
from typing import Any

from config.settings.application import TIME_ZONE
from config.settings.databases import REDIS_URL

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
# With these two, the task of a killed worker is delivered again. Tasks must be idempotent.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-stale-codes": {"task": "apps.accounts.tasks.delete_stale_codes", "schedule": 3600},
    "delete_expired_view_records": {
        "task": "apps.listings.tasks.delete_expired_view_records",
        "schedule": timedelta(hours=1),
    },
    "requeue_unpublished_notifications": {
        "task": "apps.notifications.tasks.requeue_unpublished_notifications",
        "schedule": timedelta(seconds=30),
    },
    "queue_due_reminders": {
        "task": "apps.notifications.tasks.queue_due_reminders",
        "schedule": timedelta(minutes=1),
    },
    "delete_expired_notifications": {
        "task": "apps.notifications.tasks.delete_expired_notifications",
        "schedule": timedelta(hours=1),
    },
    "requeue_pending_media": {
        "task": "apps.media.services.processing.requeue_pending_media",
        "schedule": timedelta(seconds=20),
    },
    "delete_tombstoned_files": {
        "task": "apps.media.services.deletion.delete_tombstoned_files",
        "schedule": timedelta(minutes=5),
    },
    "expire_media": {
        "task": "apps.media.services.expiry.expire_media",
        "schedule": timedelta(hours=1),
    },
}
