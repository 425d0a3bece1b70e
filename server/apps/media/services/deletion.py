from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.db.models import Q, QuerySet

from apps.core.queueing import enqueue_on_commit
from apps.media.models import Media, MediaState, MediaTombstone
from apps.media.storage import delete_chunks, delete_renditions


@transaction.atomic
def delete_media(queryset: QuerySet[Media]) -> None:
    """Delete the rows now, and their chunks and renditions after the commit."""
    locked_media = list(queryset.select_for_update(of=["self"]).order_by("id"))
    if not locked_media:
        return
    MediaTombstone.objects.bulk_create(
        MediaTombstone(storage_id=media.storage_id) for media in locked_media
    )
    Media.objects.filter(id__in=[media.id for media in locked_media]).delete()
    enqueue_on_commit(delete_tombstoned_files)


def delete_listing_media(listing_id: UUID) -> None:
    delete_media(Media.objects.filter(Q(listing_id=listing_id) | Q(previous_listing_id=listing_id)))


def delete_replaced_media(listing_id: UUID) -> None:
    """Delete the media that edits removed from a listing, once all its current media is ready."""
    if not Media.objects.filter(listing_id=listing_id).exclude(state=MediaState.READY).exists():
        delete_media(Media.objects.filter(previous_listing_id=listing_id))


@shared_task
def delete_tombstoned_files() -> None:
    for tombstone in MediaTombstone.objects.all():
        delete_renditions(tombstone.storage_id)
        delete_chunks(tombstone.storage_id)
        tombstone.delete()
