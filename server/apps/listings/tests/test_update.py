from unittest.mock import Mock

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.geo.models import City
from apps.listings.models import Listing
from apps.listings.services import (
    add_favourite,
    erase_user_listing_data,
    pause_owner_listings,
    record_view,
)
from apps.listings.signals import listing_no_longer_for_sale
from apps.listings.tests.factories import ListingFactory
from apps.media.models import Media


@pytest.fixture
def sale_end_receiver():
    receiver = Mock()
    listing_no_longer_for_sale.connect(receiver)
    yield receiver
    listing_no_longer_for_sale.disconnect(receiver)


def test_edit_changes_only_the_given_fields(own_listing, patch_listing):
    listing = patch_listing(own_listing, priceSar=900_000).json()

    assert (listing["priceSar"], listing["description"]) == (900_000, own_listing.description)


def test_edit_checks_new_values_against_stored_ones(own_listing, patch_listing):
    response = patch_listing(own_listing, purpose="rent")

    assert response.json()["fields"] == {"rentPeriod": ["required"]}


def test_edit_to_land_clears_stored_bedrooms(own_listing, patch_listing):
    assert patch_listing(own_listing, type="land").json()["bedrooms"] is None


def test_edit_rejects_pin_in_another_city(own_listing, patch_listing):
    city = City.objects.exclude(id="riyadh").earliest("lat")

    response = patch_listing(own_listing, lat=city.lat, lng=city.lng)

    assert response.json()["fields"] == {"cityId": ["pin_outside_city"]}


def test_edit_rejects_stale_expected_updated_at(own_listing, patch_listing):
    updated_at = patch_listing(own_listing, priceSar=1).json()["updatedAt"]

    responses = [
        patch_listing(own_listing, priceSar=price, expectedUpdatedAt=updated_at) for price in (2, 3)
    ]

    assert [response.status_code for response in responses] == [200, 409]
    assert Listing.objects.get().price_sar == 2


def test_views_and_likes_do_not_make_an_edit_stale(own_listing, patch_listing):
    updated_at = own_listing.updated_at.isoformat()
    seeker = UserFactory()
    record_view(own_listing, user=seeker, device_id=None)
    add_favourite(own_listing, seeker)

    assert patch_listing(own_listing, priceSar=1, expectedUpdatedAt=updated_at).status_code == 200


def test_pause_and_resume(own_listing, patch_listing):
    statuses = ["paused", "active"]

    responses = [patch_listing(own_listing, status=status) for status in statuses]

    assert [response.json()["status"] for response in responses] == statuses


def test_edit_pause_and_resume_keep_activated_at(own_listing, patch_listing):
    for fields in [{"priceSar": 1}, {"status": "paused"}, {"status": "active"}]:
        patch_listing(own_listing, **fields)

    assert Listing.objects.get().activated_at == own_listing.activated_at


def test_edit_keeps_a_listing_paused(own_listing, patch_listing):
    patch_listing(own_listing, status="paused")

    assert patch_listing(own_listing, priceSar=1).json()["status"] == "paused"


@pytest.mark.parametrize("status", ["draft", "processing", "removed"])
def test_owner_cannot_set_other_statuses(own_listing, patch_listing, status):
    response = patch_listing(own_listing, status=status)

    assert response.json()["fields"] == {"status": ["invalid_choice"]}


def test_missing_ad_license_blocks_resume_but_not_pause(own_listing, patch_listing, settings):
    settings.REQUIRE_AD_LICENSE = True

    responses = [patch_listing(own_listing, status=status) for status in ("paused", "active")]

    assert [response.status_code for response in responses] == [200, 422]


def test_another_user_cannot_edit(patch_listing):
    assert patch_listing(ListingFactory(), priceSar=1).status_code == 403


def test_removed_listing_cannot_be_resumed(patch_listing, user):
    listing = ListingFactory(owner=user, status="removed")

    assert patch_listing(listing, status="active").status_code == 404


def test_delete_marks_the_listing_removed_and_deletes_its_media(own_listing, user_client):
    response = user_client.delete(f"/listings/{own_listing.id}")

    assert (response.status_code, Listing.objects.get().status) == (204, "removed")
    assert not Media.objects.exists()


def test_delete_signals_the_end_of_a_sale(own_listing, user_client, sale_end_receiver):
    user_client.delete(f"/listings/{own_listing.id}")

    assert sale_end_receiver.call_args.kwargs["listing"] == own_listing


@pytest.mark.parametrize(
    ("fields", "expected_signal_count"),
    [
        ({"purpose": "rent", "rentPeriod": "yearly"}, 1),
        ({"priceSar": 1}, 0),
        ({"status": "paused"}, 0),
    ],
)
def test_only_an_edit_to_rent_signals_the_end_of_a_sale(
    own_listing, patch_listing, sale_end_receiver, fields, expected_signal_count
):
    patch_listing(own_listing, **fields)

    assert sale_end_receiver.call_count == expected_signal_count


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("active", "paused"), ("processing", "paused"), ("removed", "removed")],
)
def test_pause_owner_listings(status, expected_status):
    listing = ListingFactory(status=status)

    pause_owner_listings(listing.owner)

    assert Listing.objects.get().status == expected_status


def test_erase_user_listing_data_removes_listings_and_their_texts(own_listing):
    erase_user_listing_data(own_listing.owner)

    assert Listing.objects.values_list("status", "description").get() == ("removed", "")
