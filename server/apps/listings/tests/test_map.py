from itertools import product

import pytest

from apps.listings.clustering import MAX_CELL_COUNT
from apps.listings.models import Listing
from apps.listings.tests.factories import ListingFactory
from apps.listings.tests.responses import get_ids, get_result_ids


@pytest.fixture
def fetch_markers(guest_client):
    def fetch_markers(bbox="46.5,24.5,47,25", zoom=10, **query):
        return guest_client.get("/listings/map", {"bbox": bbox, "zoom": zoom, **query}).json()

    return fetch_markers


def test_isolated_listing_is_a_pin_with_its_advertised_price(fetch_markers):
    listing = ListingFactory(purpose="rent", rent_period="monthly", price_sar=4_000)

    assert fetch_markers() == {
        "clusters": [],
        "pins": [
            {
                "id": str(listing.id),
                "lat": listing.lat,
                "lng": listing.lng,
                "priceSar": 4_000,
                "purpose": "rent",
                "rentPeriod": "monthly",
            }
        ],
    }


def test_cluster_splits_into_pins_when_zoomed_in(fetch_markers):
    ListingFactory(lat=24.700, lng=46.700)
    ListingFactory(lat=24.701, lng=46.701)

    [cluster] = fetch_markers()["clusters"]
    zoomed_markers = fetch_markers(bbox=",".join(map(str, cluster["bbox"])), zoom=17)

    assert (cluster["listingCount"], cluster["isSinglePoint"]) == (2, False)
    assert len(zoomed_markers["pins"]) == 2


def test_listings_on_one_point_open_as_a_list(fetch_markers, guest_client):
    listings = ListingFactory.create_batch(3, lat=24.123456789, lng=46.987654321)

    [cluster] = fetch_markers(bbox="46.9,24.1,47,24.2", zoom=22)["clusters"]
    response = guest_client.get("/listings", {"bbox": ",".join(map(str, cluster["bbox"]))})

    assert cluster["isSinglePoint"]
    assert get_result_ids(response) == get_ids(*reversed(listings))


def test_cluster_keeps_its_id_while_the_map_is_panned(fetch_markers):
    ListingFactory.create_batch(2)

    assert fetch_markers(bbox="46.5,24.5,47,25") == fetch_markers(bbox="46.41,24.43,46.91,24.93")


def test_marker_count_is_bounded_when_zoom_is_too_high_for_bbox(fetch_markers, user):
    Listing.objects.bulk_create(
        ListingFactory.build(owner=user, lat=24.5 + row / 50, lng=46.5 + column / 50)
        for row, column in product(range(25), repeat=2)
    )

    markers = fetch_markers(zoom=22)

    assert 0 < len(markers["clusters"]) + len(markers["pins"]) <= MAX_CELL_COUNT


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("bbox", ""),
        ("bbox", "47,24,46,25"),
        ("bbox", "46,24,nan,25"),
        ("bbox", "46,24,inf,25"),
        ("zoom", "-1"),
        ("zoom", "nan"),
    ],
)
def test_invalid_viewport_is_named(fetch_markers, name, value):
    assert list(fetch_markers(**{name: value})["fields"]) == [name]
