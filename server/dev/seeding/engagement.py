"""Views and favourites for every demo listing, from its activation until today."""

from collections import Counter
from datetime import timedelta
from random import Random

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from apps.accounts.models import User
from apps.listings.models import Favourite, Listing, ListingStatDay
from apps.listings.services import add_favourite
from dev.seeding.demo_data import DemoData

ANONYMOUS_SEEKER_COUNT = 120
SEEKER_FAVOURITE_COUNT = 4
FRIDAY, SATURDAY = 4, 5


def seed_engagement(demo_data: DemoData) -> None:
    random = Random(1)  # noqa: S311
    seekers = User.objects.bulk_create(
        User(password=make_password(None)) for _ in range(ANONYMOUS_SEEKER_COUNT)
    )
    listings = Listing.objects.active().filter(stat_days=None).order_by("-activated_at")
    for listing in listings:
        _create_history(listing, seekers, random)
    for listing in list(listings)[1::3][:SEEKER_FAVOURITE_COUNT]:
        add_favourite(listing, demo_data.get_user("seeker"))


def _create_history(listing: Listing, seekers: list[User], random: Random) -> None:
    now = timezone.localtime()
    age_days = (now - listing.created_at).days
    instants = [now - timedelta(days=days_ago) for days_ago in range(age_days, -1, -1)]
    mean_views = random.uniform(15, 45)
    # A listing draws most views in its first days and at weekends.
    daily_views = [
        round(
            mean_views
            * (1 + 3 / (day_index + 1))
            * (1.4 if instant.weekday() in {FRIDAY, SATURDAY} else 1)
            * random.uniform(0.6, 1.4)
        )
        for day_index, instant in enumerate(instants)
    ]
    like_count = min(round(sum(daily_views) * random.uniform(0.03, 0.07)), len(seekers))
    like_instants = random.choices(instants, weights=daily_views, k=like_count)
    likes_by_instant = Counter(like_instants)

    Favourite.objects.bulk_create(
        Favourite(listing=listing, user=seeker, created_at=instant)
        for seeker, instant in zip(random.sample(seekers, like_count), like_instants, strict=True)
    )
    ListingStatDay.objects.bulk_create(
        ListingStatDay(
            listing=listing, day=instant.date(), views=views, likes=likes_by_instant[instant]
        )
        for instant, views in zip(instants, daily_views, strict=True)
    )
    Listing.objects.filter(id=listing.id).update(view_count=sum(daily_views), like_count=like_count)
