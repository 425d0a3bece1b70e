import pytest

from apps.accounts.tests.factories import UserBlockFactory
from apps.geo.models import City
from apps.listings.tests.factories import ListingFactory
from apps.media.tests.factories import MediaFactory

ALL_ROUTES = {"feed", "count", "map", "nearby", "details", "phone"}


def list_routes_showing(client, listing):
    is_shown_by_route = {
        "feed": client.get("/listings").json()["results"],
        "count": client.get("/listings/count").json()["listingCount"],
        "map": client.get("/listings/map?bbox=46,24,47,25&zoom=10").json()["pins"],
        "nearby": client.get("/listings/nearby?lat=24.7&lng=46.7").json()["results"],
        "details": client.get(f"/listings/{listing.id}").status_code == 200,
        "phone": client.get(f"/listings/{listing.id}/phone").status_code == 200,
    }
    return {route for route, is_shown in is_shown_by_route.items() if is_shown}


def test_guest_sees_an_active_listing(guest_client):
    assert list_routes_showing(guest_client, ListingFactory(show_phone=True)) == ALL_ROUTES


@pytest.mark.parametrize("status", ["processing", "paused", "removed"])
def test_inactive_listing_is_hidden_from_other_users(user_client, status):
    listing = ListingFactory(status=status, show_phone=True)

    assert list_routes_showing(user_client, listing) == set()


@pytest.mark.parametrize(
    ("status", "expected_routes"),
    [("processing", {"details"}), ("paused", {"details"}), ("removed", set())],
)
def test_owner_opens_an_inactive_listing_unless_removed(user_client, user, status, expected_routes):
    listing = ListingFactory(owner=user, status=status, show_phone=True)

    assert list_routes_showing(user_client, listing) == expected_routes


def test_disabled_city_hides_its_listings(guest_client):
    listing = ListingFactory(show_phone=True)
    City.objects.filter(id=listing.city_id).update(enabled=False)

    assert list_routes_showing(guest_client, listing) == set()


def test_enabling_a_city_applies_to_the_next_request(guest_client):
    listing = ListingFactory(show_phone=True)
    City.objects.update(enabled=False)
    guest_client.get("/listings")
    City.objects.update(enabled=True)

    assert "feed" in list_routes_showing(guest_client, listing)


def test_block_hides_listings_from_the_blocker(user_client, user):
    listing = ListingFactory(show_phone=True)
    UserBlockFactory(blocker=user, blocked=listing.owner)

    assert list_routes_showing(user_client, listing) == set()


def test_block_does_not_hide_the_blockers_listings(user_client, user):
    listing = ListingFactory(show_phone=True)
    UserBlockFactory(blocker=listing.owner, blocked=user)

    assert list_routes_showing(user_client, listing) == ALL_ROUTES


def test_only_the_owner_sees_media_that_is_not_ready(own_listing, user_client, guest_client):
    MediaFactory(listing=own_listing, order=1, uploading=True)
    MediaFactory(listing=own_listing, order=2, failed=True)

    def get_media_states(client):
        return [item["state"] for item in client.get(f"/listings/{own_listing.id}").json()["media"]]

    assert get_media_states(user_client) == ["ready", "uploading", "failed"]
    assert get_media_states(guest_client) == ["ready"]


def test_listing_payload_omits_the_owners_phone_and_email(guest_client):
    listing = ListingFactory(show_phone=True)

    payload = guest_client.get(f"/listings/{listing.id}").text

    assert listing.owner.phone not in payload
    assert listing.owner.email not in payload


def test_phone_route_returns_the_owners_number(guest_client):
    listing = ListingFactory(show_phone=True)

    response = guest_client.get(f"/listings/{listing.id}/phone")

    assert response.json() == {"phone": listing.owner.phone}


def test_phone_route_requires_show_phone(guest_client):
    listing = ListingFactory(show_phone=False)

    assert guest_client.get(f"/listings/{listing.id}/phone").status_code == 404


def test_phone_route_is_throttled(guest_client, set_rate_limit):
    set_rate_limit("phone_lookup", "1/hour")
    path = f"/listings/{ListingFactory(show_phone=True).id}/phone"

    assert [guest_client.get(path).status_code for _ in range(2)] == [200, 429]
