from typing import TYPE_CHECKING, Self
from uuid import UUID

from django.db.models import Exists, OuterRef, Prefetch, Q, QuerySet, Value

from apps.accounts.models import User
from apps.geo.models import City
from apps.listings.choices import ListingStatus
from apps.media.models import Media, MediaKind, MediaState

if TYPE_CHECKING:
    from apps.listings.models import Listing


class ListingQuerySet(QuerySet["Listing"]):
    # The two exclusion lists below are read at once instead of being joined. They are nearly
    # always empty, and then add no condition to a scan of every active listing.

    def active(self) -> Self:
        """Select the active listings of enabled cities."""
        disabled_city_ids = City.objects.filter(enabled=False).values_list("id", flat=True)
        return self.filter(status=ListingStatus.ACTIVE).exclude(city__in=list(disabled_city_ids))

    def exclude_blocked_owners(self, viewer: User | None) -> Self:
        if viewer is None:
            return self
        blocked_user_ids = viewer.blocks_created.values_list("blocked_id", flat=True)
        return self.exclude(owner__in=list(blocked_user_ids))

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
        """Load the relations that ListingSerializer reads."""
        return self.select_related("owner", "city", "district").prefetch_related("media")

    def with_is_favourite(self, viewer: User | None) -> Self:
        if viewer is None:
            return self.annotate(is_favourite=Value(False))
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
        return [listings_by_id[listing_id] for listing_id in listing_ids]
