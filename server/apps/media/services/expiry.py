from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from apps.media.errors import MediaErrorCode
from apps.media.models import Media, MediaState
from apps.media.services.deletion import delete_media

MEDIA_EXPIRY = timedelta(days=7)


@shared_task
def expire_media() -> None:
    """Delete stale unattached media, and fail the abandoned uploads of published listings."""
    now = timezone.now()
    stale_media = Media.objects.filter(updated_at__lt=now - MEDIA_EXPIRY)
    delete_media(stale_media.filter(listing=None))
    # With queued_at set, process_media deletes the chunks and sends media_processed.
    stale_media.filter(state=MediaState.UPLOADING, queued_at=None).update(
        state=MediaState.FAILED, error_code=MediaErrorCode.UPLOAD_EXPIRED, queued_at=now
    )
