"""Celery discovers the tasks here. Each is defined beside the service that enqueues it."""

from apps.media.services.deletion import delete_tombstoned_files
from apps.media.services.expiry import expire_media
from apps.media.services.processing import process_media, requeue_pending_media

__all__ = ["delete_tombstoned_files", "expire_media", "process_media", "requeue_pending_media"]
