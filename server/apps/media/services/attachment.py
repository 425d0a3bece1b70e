from collections.abc import Sequence
from typing import NoReturn
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.media.limits import MAX_PHOTO_COUNT, MAX_VIDEO_COUNT
from apps.media.models import Media, MediaKind
from apps.media.services.deletion import delete_replaced_media


@transaction.atomic
def attach_media(*, listing_id: UUID, uploader: User, media_ids: Sequence[UUID]) -> None:
    """Make media_ids the listing's media, in that order, and detach the media that it omits."""
    is_attachable = Q(listing_id=listing_id) | Q(id__in=media_ids, uploader=uploader, listing=None)
    media_by_id = Media.objects.filter(is_attachable).select_for_update().order_by("id").in_bulk()
    _validate_media_ids(media_ids, media_by_id)

    attached_media = [media_by_id[media_id] for media_id in media_ids]
    for order, media in enumerate(attached_media):
        media.listing_id = listing_id
        media.previous_listing_id = None
        media.order = order
    Media.objects.bulk_update(attached_media, ["listing", "previous_listing_id", "order"])

    Media.objects.filter(listing_id=listing_id).exclude(id__in=media_ids).update(
        listing=None, previous_listing_id=listing_id, updated_at=timezone.now()
    )
    delete_replaced_media(listing_id)


def _validate_media_ids(media_ids: Sequence[UUID], media_by_id: dict[UUID, Media]) -> None:
    if len(set(media_ids)) != len(media_ids):
        _reject_media_ids("duplicate_media", "an id is repeated")
    for media_id in media_ids:
        if media_id not in media_by_id:
            _reject_media_ids("unknown_media", f"media {media_id} is unknown or not attachable")

    kinds = [media_by_id[media_id].kind for media_id in media_ids]
    photo_count, video_count = kinds.count(MediaKind.PHOTO), kinds.count(MediaKind.VIDEO)
    if photo_count == 0:
        _reject_media_ids("photo_required", "photo_count must be at least 1")
    if photo_count > MAX_PHOTO_COUNT:
        _reject_media_ids("too_many_photos", f"photo_count {photo_count} exceeds {MAX_PHOTO_COUNT}")
    if video_count > MAX_VIDEO_COUNT:
        _reject_media_ids("too_many_videos", f"video_count {video_count} exceeds {MAX_VIDEO_COUNT}")


def _reject_media_ids(code: str, detail: str) -> NoReturn:
    raise ValidationError({"media_ids": [detail]}, code=code)
