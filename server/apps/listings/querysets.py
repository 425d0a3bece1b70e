from functools import cache
from typing import TYPE_CHECKING, Self
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet

from apps.accounts.models import User
from apps.geo.models import City
from apps.listings.choices import ListingStatus
from apps.media.models import Media, MediaKind, MediaState
from apps.media.rows import fetch_media_rows

if TYPE_CHECKING:
    from apps.listings.models import Listing

RELATED_DETAIL_FIELDS = [
    "owner__display_name",
    "owner__created_at",
    "city__name_ar",
    "city__name_en",
    "district__name_ar",
    "district__name_en",
]


class ListingQuerySet(QuerySet["Listing"]):
    # The two exclusion lists below are read at once instead of being joined. They are nearly
    # always empty, and then add no condition to a scan of every active listing.

    def active(self) -> Self:
        """Select the active listings of enabled cities."""
        disabled_city_ids = list(_build_disabled_city_id_queryset().all())
        listings = self.filter(status=ListingStatus.ACTIVE)
        return listings.exclude(city__in=disabled_city_ids) if disabled_city_ids else listings

    def exclude_blocked_owners(self, viewer: User | None) -> Self:
        if viewer is None:
            return self
        blocked_user_ids = list(viewer.blocks_created.values_list("blocked_id", flat=True))
        return self.exclude(owner__in=blocked_user_ids) if blocked_user_ids else self

    def discoverable_by(self, viewer: User | None) -> Self:
        """Select what the feed, search, map and Nearby show to `viewer`."""
        return self.active().exclude_blocked_owners(viewer)

    def owned_by(self, owner: User) -> Self:
        return self.filter(~Q(status=ListingStatus.REMOVED), owner=owner)

    def visible_to(self, viewer: User | None) -> Self:
        """Select the listings whose details `viewer` may open."""
        listings = self.discoverable_by(viewer)
        return listings | self.owned_by(viewer) if viewer else listings

    def count_up_to(self, limit: int) -> int:
        """Count the rows, but stop scanning at `limit`."""
        return self.order_by().values("id")[:limit].count()

    def with_details(self) -> Self:
        """Load the columns that ListingSerializer reads."""
        own_fields = [field.name for field in self.model._meta.fields if not field.generated]
        listings = self.select_related("owner", "city", "district")
        return listings.only(*own_fields, *RELATED_DETAIL_FIELDS)

    def with_is_favourite(self, viewer: User | None) -> Self:
        if viewer is None:
            return self
        return self.annotate(is_favourite=Exists(viewer.favourites.filter(listing=OuterRef("id"))))

    def with_summary(self) -> Self:
        """Load the relations that ListingSummarySerializer reads."""
        photos = Media.objects.filter(kind=MediaKind.PHOTO, state=MediaState.READY)
        return self.select_related("city", "district").prefetch_related(
            Prefetch("media", photos[:1], to_attr="cover_photos")
        )

    def fetch_in_order(self, listing_ids: list[UUID], viewer: User | None) -> list["Listing"]:
        """Return the listings of `listing_ids` in that order, ready for ListingSerializer."""
        listings_by_id = self.with_details().with_is_favourite(viewer).in_bulk(listing_ids)
        for listing_id, media_rows in fetch_media_rows(listing_ids).items():
            listings_by_id[listing_id].media_rows = media_rows
        return [listings_by_id[listing_id] for listing_id in listing_ids]


@cache
def _build_disabled_city_id_queryset() -> QuerySet[City, str]:
    """Only the query is reused: evaluate a copy from all(), which reads the database again."""
    return City.objects.filter(enabled=False).values_list("id", flat=True)
