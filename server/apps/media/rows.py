from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from apps.media.models import Media


class MediaRow(NamedTuple):
    """The columns that MediaSerializer reads. A page loads these faster than Media instances."""

    id: UUID
    listing_id: UUID
    storage_id: UUID
    kind: str
    state: str
    error_code: str
    order: int
    blurhash: str
    width: int | None
    height: int | None
    duration_s: int | None
    size_bytes: int
    received_bytes: int


def fetch_media_rows(listing_ids: list[UUID]) -> dict[UUID, list[MediaRow]]:
    """Return the media of each of `listing_ids`, in display order, from one query."""
    rows_by_listing_id: dict[UUID, list[MediaRow]] = {listing_id: [] for listing_id in listing_ids}
    media = _build_row_queryset().filter(listing__in=listing_ids)
    for row in map(MediaRow._make, media):
        rows_by_listing_id[row.listing_id].append(row)
    return rows_by_listing_id


@cache
def _build_row_queryset() -> QuerySet[Media, Any]:
    """Resolve the column names once. Each filter() on the result reads the database again."""
    return Media.objects.values_list(*MediaRow._fields)
