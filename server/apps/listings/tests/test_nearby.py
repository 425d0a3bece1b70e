import pytest

from apps.listings.tests.factories import ListingFactory
from apps.listings.tests.responses import fetch_all_results

ORIGIN = {"lat": 24.7, "lng": 46.7}
KM_PER_DEGREE_OF_LATITUDE = 111.195


def create_listings_at(*distances_km, **fields):
    for distance_km in distances_km:
        lat = ORIGIN["lat"] + distance_km / KM_PER_DEGREE_OF_LATITUDE
        ListingFactory(lat=lat, lng=ORIGIN["lng"], **fields)


def get_distances_km(results):
    return [round(result["distanceKm"], 1) for result in results]


def test_nearest_listing_is_first(guest_client):
    create_listings_at(1, 3)

    results = guest_client.get("/listings/nearby", ORIGIN).json()["results"]

    assert get_distances_km(results) == [1.0, 3.0]


@pytest.mark.parametrize(
    ("distances_km", "expected_radius_km", "expected_count"),
    [
        ([1, 2, 3, 4, 9.9, 10.1], 10, 5),
        ([1, 2, 3, 4, 10.1, 24, 26], 25, 6),
        ([1, 26, 51], 50, 2),
        ([51], 50, 0),
    ],
)
def test_radius_widens_until_it_holds_five_listings(
    guest_client, distances_km, expected_radius_km, expected_count
):
    create_listings_at(*distances_km)

    page = guest_client.get("/listings/nearby", ORIGIN).json()

    assert (page["radiusKm"], len(page["results"])) == (expected_radius_km, expected_count)


def test_radius_counts_only_listings_that_match_the_filter(guest_client):
    create_listings_at(1, 2, 3, 4, 5)
    create_listings_at(30, type="villa")

    page = guest_client.get("/listings/nearby", ORIGIN | {"type": "villa"}).json()

    assert (page["radiusKm"], get_distances_km(page["results"])) == (50, [30.0])


def test_short_last_page_does_not_widen_the_radius(guest_client):
    create_listings_at(*[0.1] * 11, 9, 20)

    results = fetch_all_results(guest_client, "/listings/nearby", ORIGIN)

    assert get_distances_km(results) == [*[0.1] * 11, 9.0]


@pytest.mark.parametrize("query", ["lng=46", "lat=91&lng=46", "lat=nan&lng=46"])
def test_invalid_position_is_named(guest_client, query):
    response = guest_client.get(f"/listings/nearby?{query}")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lat"])


@pytest.mark.parametrize("query", ["lat=90&lng=180", "lat=-90&lng=-180", "lat=5e-324&lng=0"])
def test_extreme_position_finds_nothing(guest_client, query):
    ListingFactory()

    assert guest_client.get(f"/listings/nearby?{query}").json()["results"] == []
