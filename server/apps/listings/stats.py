from datetime import timedelta

from django.db.models import Count, Q, Sum
from django.utils import timezone

from apps.accounts.models import User
from apps.listings.models import Listing, ListingStatDay, ListingStatus

STATS_DAY_COUNT = 30


def list_recent_stat_days(listing: Listing) -> list[ListingStatDay]:
    """Return one entry a day, oldest first and ending today. A day without a row counts zero."""
    first_day = timezone.localdate() - timedelta(days=STATS_DAY_COUNT - 1)
    stored_by_day = {row.day: row for row in listing.stat_days.filter(day__gte=first_day)}
    days = [first_day + timedelta(days=offset) for offset in range(STATS_DAY_COUNT)]
    return [stored_by_day.get(day) or ListingStatDay(day=day) for day in days]


def compute_owner_totals(owner: User) -> dict[str, int]:
    return Listing.objects.owned_by(owner).aggregate(
        listing_count=Count("id"),
        active_count=Count("id", filter=Q(status=ListingStatus.ACTIVE)),
        processing_count=Count("id", filter=Q(status=ListingStatus.PROCESSING)),
        paused_count=Count("id", filter=Q(status=ListingStatus.PAUSED)),
        view_count=Sum("view_count", default=0),
        like_count=Sum("like_count", default=0),
    )
