from unittest.mock import ANY

from apps.accounts.tests.factories import UserBlockFactory, UserFactory
from apps.listings.tests.factories import ListingFactory


def test_profile_has_no_contact_details(guest_client):
    advertiser = UserFactory(display_name="دار نجد")

    assert guest_client.get(f"/users/{advertiser.id}").json() == {
        "id": str(advertiser.id),
        "displayName": "دار نجد",
        "createdAt": ANY,
        "activeListingCount": 0,
        "isBlocked": False,
    }


def test_profile_counts_active_listings_only(guest_client):
    advertiser = ListingFactory().owner
    ListingFactory(owner=advertiser, status="paused")
    ListingFactory()

    assert guest_client.get(f"/users/{advertiser.id}").json()["activeListingCount"] == 1


def test_block_is_disclosed_to_the_blocker_only(create_client):
    block = UserBlockFactory()

    blocked_profile = create_client(block.blocker).get(f"/users/{block.blocked_id}").json()
    blocker_profile = create_client(block.blocked).get(f"/users/{block.blocker_id}").json()

    assert (blocked_profile["isBlocked"], blocker_profile["isBlocked"]) == (True, False)


def test_profile_of_inactive_user_is_not_found(guest_client):
    assert guest_client.get(f"/users/{UserFactory(is_active=False).id}").status_code == 404
