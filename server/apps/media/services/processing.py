"""Turns received chunks into renditions. Media.queued_at, not the broker, records pending work."""

import logging
from dataclasses import asdict
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.core.locking import try_advisory_lock
from apps.core.queueing import enqueue_on_commit
from apps.media.errors import InvalidMediaError, MediaErrorCode
from apps.media.models import Media, MediaKind, MediaState
from apps.media.renditions.output import RenditionMetadata
from apps.media.renditions.photo import convert_photo
from apps.media.renditions.video import transcode_video
from apps.media.services.deletion import delete_replaced_media
from apps.media.signals import media_processed
from apps.media.storage import concatenate_chunks, delete_chunks, save_renditions

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
REQUEUE_DELAY = timedelta(seconds=30)
# A transcode must not delay photos, sign-in codes or notifications.
QUEUE_BY_KIND: dict[str, str] = {MediaKind.PHOTO: "default", MediaKind.VIDEO: "video"}


def enqueue_processing(media: Media) -> None:
    _select_row(media).update(queued_at=timezone.now())
    enqueue_on_commit(process_media, media.id, queue=QUEUE_BY_KIND[media.kind])


@shared_task
@transaction.atomic
def requeue_pending_media() -> None:
    """Recover tasks lost with a worker or the broker. A duplicate task returns at once."""
    pending_media = Media.objects.filter(queued_at__lt=timezone.now() - REQUEUE_DELAY)
    for media in pending_media.select_for_update(skip_locked=True).order_by("updated_at"):
        enqueue_processing(media)


@shared_task
def process_media(media_id: UUID) -> None:
    """Bring a fully received media to ready or failed. Safe to repeat and to run concurrently."""
    pending_media = Media.objects.filter(id=media_id, queued_at__isnull=False)
    with try_advisory_lock(f"process_media:{media_id}") as is_acquired:
        if not is_acquired:
            return
        if media := pending_media.filter(state=MediaState.UPLOADING).first():
            _attempt_conversion(media)
        # Read again, because the media may have been attached or deleted during the conversion.
        if media := pending_media.exclude(state=MediaState.UPLOADING).first():
            _finish_processing(media)


def _attempt_conversion(media: Media) -> None:
    if media.attempt_count >= MAX_ATTEMPT_COUNT:
        detail = f"attempt_count reached {MAX_ATTEMPT_COUNT}"
        _mark_failed(media, MediaErrorCode.PROCESSING_FAILED, detail)
        return
    # Counted in advance, so that a file which crashes the worker also reaches the limit.
    _select_row(media).update(attempt_count=media.attempt_count + 1)

    convert = transcode_video if media.kind == MediaKind.VIDEO else convert_photo
    with TemporaryDirectory(prefix="laqta-media-") as work_directory:
        source_path = Path(work_directory, "source")
        output_directory = Path(work_directory, "output")
        output_directory.mkdir()
        concatenate_chunks(media, source_path)
        try:
            metadata = convert(source_path, output_directory)
        except InvalidMediaError as error:
            _mark_failed(media, error.error_code, str(error))
        else:
            _mark_ready(media, output_directory, metadata)


@transaction.atomic
def _mark_ready(media: Media, output_directory: Path, metadata: RenditionMetadata) -> None:
    # The row lock makes a concurrent deletion wait, so its tombstone covers these files.
    if _select_row(media).select_for_update().exists():
        save_renditions(media, output_directory)
        _select_row(media).update(state=MediaState.READY, **asdict(metadata))


def _mark_failed(media: Media, error_code: MediaErrorCode, detail: str) -> None:
    logger.warning("Media %s failed with error_code %s: %s", media.id, error_code, detail)
    _select_row(media).update(state=MediaState.FAILED, error_code=error_code)


def _finish_processing(media: Media) -> None:
    media_processed.send(sender=Media, media=media)
    if media.listing_id:
        delete_replaced_media(media.listing_id)
    delete_chunks(media.storage_id)
    # Cleared last, so that the steps above are repeated if the worker stops during one of them.
    _select_row(media).update(queued_at=None)


def _select_row(media: Media) -> QuerySet[Media]:
    """Match `media` unless it was deleted, even if a new upload has since reused its id."""
    return Media.objects.filter(id=media.id, storage_id=media.storage_id)
