from uuid import UUID, uuid4

from django.core.files import File
from django.db import transaction
from django.shortcuts import get_object_or_404

from apps.accounts.locking import lock_active_user
from apps.accounts.models import User
from apps.core.errors import ConflictError, UnprocessableError
from apps.media.models import Media, MediaState, MediaTombstone
from apps.media.services.processing import enqueue_processing
from apps.media.storage import save_chunk


@transaction.atomic
def create_media(
    *, uploader: User, kind: str, size_bytes: int, media_id: UUID | None = None
) -> Media:
    """Start an upload. A repeated call returns the existing media, with its received_bytes."""
    lock_active_user(uploader)
    media, is_created = Media.objects.get_or_create(
        id=media_id or uuid4(),
        defaults={"uploader": uploader, "kind": kind, "size_bytes": size_bytes},
    )
    if (media.uploader_id, media.kind, media.size_bytes) != (uploader.id, kind, size_bytes):
        raise ConflictError("id_conflict", f"id {media.id} belongs to another upload.")
    if is_created:
        _enqueue_if_received(media)
    return media


@transaction.atomic
def append_chunk(media: Media, *, offset: int, content: "File[bytes]") -> Media:
    """Store the next chunk and return the updated media. The last chunk enqueues processing."""
    media = _lock_media(media)
    _check_chunk(media, offset, content.size)
    save_chunk(media, offset, content)
    media.received_bytes += content.size
    media.save(update_fields=["received_bytes", "updated_at"])
    _enqueue_if_received(media)
    return media


@transaction.atomic
def restart_upload(media: Media) -> Media:
    """Reopen a failed media for a new upload, keeping its id and its position in a listing."""
    media = _lock_media(media)
    if media.state == MediaState.FAILED:
        # A new storage_id isolates the new chunks from a task that still deletes the old ones.
        MediaTombstone.objects.create(storage_id=media.storage_id)
        media.storage_id = uuid4()
        media.state = MediaState.UPLOADING
        media.error_code = ""
        media.received_bytes = 0
        media.attempt_count = 0
        media.queued_at = None
        media.save()
        _enqueue_if_received(media)
    return media


def _enqueue_if_received(media: Media) -> None:
    """An empty file is received without any chunk. Processing then reports it as unreadable."""
    if media.received_bytes == media.size_bytes:
        enqueue_processing(media)


def _lock_media(media: Media) -> Media:
    """The row lock orders concurrent requests, whichever API process receives them."""
    return get_object_or_404(Media.objects.select_for_update(), id=media.id)


def _check_chunk(media: Media, offset: int, chunk_bytes: int) -> None:
    remaining_bytes = media.size_bytes - media.received_bytes
    if offset != media.received_bytes:
        detail = f"offset {offset} does not match received_bytes {media.received_bytes}."
        raise ConflictError("offset_mismatch", detail)
    if media.state != MediaState.UPLOADING or remaining_bytes == 0:
        raise ConflictError("upload_closed", f"media {media.id} accepts no more chunks.")
    if not 0 < chunk_bytes <= remaining_bytes:
        detail = f"chunk_bytes {chunk_bytes} is not from 1 to remaining_bytes {remaining_bytes}."
        raise UnprocessableError("invalid_chunk_size", detail)
