from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from uuid import uuid4

from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.listings.services import add_favourite, record_view, remove_favourite
from apps.listings.tests.factories import ListingFactory
from apps.listings.tests.responses import get_ids, get_result_ids


def freeze_time(now):
    return patch("django.utils.timezone.now", return_value=now)


def test_own_listings_are_listed_latest_first_without_removed_ones(user, user_client):
    active, paused, processing, _removed = (
        ListingFactory(owner=user, status=status)
        for status in ("active", "paused", "processing", "removed")
    )
    ListingFactory()

    assert get_result_ids(user_client.get("/me/listings")) == get_ids(processing, paused, active)


def test_own_listings_filter_by_status(own_listing, user, user_client):
    paused = ListingFactory(owner=user, status="paused")

    assert get_result_ids(user_client.get("/me/listings?status=paused")) == get_ids(paused)


def test_totals_cover_the_listings_that_are_not_removed(user, user_client):
    for status in ("active", "active", "paused", "removed"):
        ListingFactory(owner=user, status=status, view_count=10, like_count=2)

    assert user_client.get("/me/listings/totals").json() == {
        "listingCount": 3,
        "activeCount": 2,
        "processingCount": 0,
        "pausedCount": 1,
        "viewCount": 30,
        "likeCount": 6,
    }


def test_stats_hold_the_last_30_days_with_zero_for_gaps(own_listing, user_client):
    today = timezone.localdate()
    for days_ago, views in [(30, 9), (29, 5), (0, 7)]:
        own_listing.stat_days.create(day=today - timedelta(days=days_ago), views=views)

    days = user_client.get(f"/listings/{own_listing.id}/stats").json()["days"]

    assert [day["views"] for day in days] == [5, *[0] * 28, 7]


def test_stats_use_days_in_riyadh(own_listing, user_client):
    with freeze_time(datetime(2027, 1, 9, 22, tzinfo=UTC)):
        record_view(own_listing, user=None, device_id=uuid4())
        days = user_client.get(f"/listings/{own_listing.id}/stats").json()["days"]

    assert days[-1] == {"day": "2027-01-10", "views": 1, "likes": 0}


def test_unfavourite_lowers_the_likes_of_the_day_it_was_created(own_listing, user_client):
    first_user, second_user = UserFactory.create_batch(2)
    add_favourite(own_listing, first_user)
    add_favourite(own_listing, second_user)

    with freeze_time(timezone.now() + timedelta(days=1)):
        remove_favourite(own_listing, first_user)
        days = user_client.get(f"/listings/{own_listing.id}/stats").json()["days"]

    assert [day["likes"] for day in days[-2:]] == [1, 0]


def test_stats_are_forbidden_to_other_users(user_client):
    assert user_client.get(f"/listings/{ListingFactory().id}/stats").status_code == 403
