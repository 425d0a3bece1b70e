"""Views and favourites, and the counters that must agree with them."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, F, OuterRef
from django.utils import timezone

from apps.accounts.locking import lock_active_user
from apps.accounts.models import User
from apps.core.errors import ForbiddenError
from apps.listings.models import Listing, ListingStatDay, ListingViewRecord
from apps.listings.services.locking import lock_listing

VIEW_WINDOW = timedelta(hours=24)


@transaction.atomic
def record_view(listing: Listing, *, user: User | None, device_id: UUID | None) -> None:
    """Count a view, unless it is the owner's or the user or device has one in VIEW_WINDOW."""
    if user and user.id == listing.owner_id:
        return
    viewer_ids = set(filter(None, [user.id if user else None, device_id]))
    lock_listing(listing)
    now = timezone.now()
    recent_record = (
        listing.view_records.filter(viewer_id__in=viewer_ids, viewed_at__gt=now - VIEW_WINDOW)
        .order_by("viewed_at")
        .last()
    )
    if recent_record is None:
        _adjust_counters(listing, occurred_at=now, views=1)

    # An id that is new here, as after a sign-in, joins the window of the view that was counted.
    viewed_at = recent_record.viewed_at if recent_record else now
    ListingViewRecord.objects.bulk_create(
        [
            ListingViewRecord(listing=listing, viewer_id=viewer_id, viewed_at=viewed_at)
            for viewer_id in viewer_ids
        ],
        update_conflicts=True,
        unique_fields=["viewer_id", "listing"],
        update_fields=["viewed_at"],
    )


@transaction.atomic
def add_favourite(listing: Listing, user: User) -> None:
    if user.id == listing.owner_id:
        raise ForbiddenError("own_listing", "An owner cannot favourite their own listing.")
    lock_active_user(user)
    lock_listing(listing)
    favourite, is_created = listing.favourites.get_or_create(user=user)
    if is_created:
        _adjust_counters(listing, occurred_at=favourite.created_at, likes=1)


@transaction.atomic
def remove_favourite(listing: Listing, user: User) -> None:
    lock_listing(listing)
    if favourite := listing.favourites.filter(user=user).first():
        favourite.delete()
        _adjust_counters(listing, occurred_at=favourite.created_at, likes=-1)


def remove_all_favourites(user: User) -> None:
    """Do remove_favourite for every favourite at once. The caller locks their listings."""
    # The ids are fixed first, so that each statement covers the same rows.
    favourites = user.favourites.filter(id__in=list(user.favourites.values_list("id", flat=True)))
    Listing.objects.filter(favourites__in=favourites).update(like_count=F("like_count") - 1)
    favourites_of_day = favourites.filter(
        listing=OuterRef("listing"), created_at__date=OuterRef("day")
    )
    ListingStatDay.objects.filter(Exists(favourites_of_day)).update(likes=F("likes") - 1)
    favourites.delete()


def _adjust_counters(
    listing: Listing, *, occurred_at: datetime, views: int = 0, likes: int = 0
) -> None:
    """Add to the totals and to the day of `occurred_at`. The listing's row lock guards both."""
    listing.view_count += views
    listing.like_count += likes
    listing.save(update_fields=["view_count", "like_count"])

    stat_day, _ = listing.stat_days.get_or_create(day=timezone.localdate(occurred_at))
    stat_day.views += views
    stat_day.likes += likes
    stat_day.save()
