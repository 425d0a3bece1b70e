"""Compares the search routes with a plain Python filter, sort and haversine."""

from datetime import timedelta
from math import asin, cos, radians, sin, sqrt
from random import Random

import pytest
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from apps.geo.models import District
from apps.listings.models import Listing, ListingPurpose, ListingType
from apps.listings.tests.factories import ListingFactory
from apps.listings.tests.responses import fetch_all_results, get_ids

DISTRICT_IDS = ["riyadh-al-olaya", "riyadh-al-narjis", "riyadh-al-malqa"]
PRICES = [3_000, 5_000, 36_000, 60_000, 900_000, 2_000_000]
AREAS = [50, 120, 300, 900]

filter_queries = st.fixed_dictionaries(
    {},
    optional={
        "cityId": st.just("riyadh"),
        "districtId": st.lists(st.sampled_from(DISTRICT_IDS), min_size=1, unique=True),
        "type": st.lists(st.sampled_from(ListingType.values), min_size=1, unique=True),
        "purpose": st.sampled_from(ListingPurpose.values),
        "priceMin": st.sampled_from(PRICES),
        "priceMax": st.sampled_from(PRICES),
        "areaMin": st.sampled_from(AREAS),
        "areaMax": st.sampled_from(AREAS),
        "bedrooms": st.integers(0, 5),
    },
)
latitudes, longitudes = st.floats(24.3, 25.1), st.floats(46.3, 47.1)
# The examples only read, so they can share one set of listings.
share_fixtures = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


@pytest.fixture
def listings(user):
    random, now = Random(3), timezone.now()
    districts = [
        *District.objects.filter(id__in=DISTRICT_IDS).order_by("id"),
        District.objects.exclude(city="riyadh").earliest("id"),
    ]

    def build_listing():
        district = random.choice(districts)
        rent_period = random.choice([None, "monthly", "yearly"])
        listing_type = random.choice(ListingType.values)
        return ListingFactory.build(
            owner=user,
            status=random.choice(["active"] * 8 + ["paused", "removed"]),
            type=listing_type,
            purpose="rent" if rent_period else "sale",
            rent_period=rent_period,
            price_sar=random.choice(PRICES),
            area_m2=random.choice(AREAS),
            bedrooms=None if listing_type in {"land", "shop"} else random.randint(0, 7),
            city_id=district.city_id,
            district_id=district.id,
            lat=random.gauss(24.7, 0.15),
            lng=random.gauss(46.7, 0.15),
            activated_at=now - timedelta(days=random.randint(0, 20)),
        )

    return Listing.objects.bulk_create(build_listing() for _ in range(200))


def get_yearly_price(listing):
    return listing.price_sar * (12 if listing.rent_period == "monthly" else 1)


def is_in_range(value, query, name):
    low, high = sorted([query.get(f"{name}Min", 0), query.get(f"{name}Max", float("inf"))])
    return low <= value <= high


def matches_bedrooms(listing, query):
    if "bedrooms" not in query:
        return True
    if listing.type in {"land", "shop"}:
        return listing.type in query.get("type", [])
    return min(listing.bedrooms, 5) == query["bedrooms"]


def filter_listings(listings, query):
    return [
        listing
        for listing in listings
        if listing.status == "active"
        and listing.city_id == query.get("cityId", listing.city_id)
        and listing.district_id in query.get("districtId", [listing.district_id])
        and listing.type in query.get("type", [listing.type])
        and listing.purpose == query.get("purpose", listing.purpose)
        and is_in_range(get_yearly_price(listing), query, "price")
        and is_in_range(listing.area_m2, query, "area")
        and matches_bedrooms(listing, query)
    ]


def compute_haversine_km(listing, lat, lng):
    lat_term = sin(radians(listing.lat - lat) / 2) ** 2
    lng_term = sin(radians(listing.lng - lng) / 2) ** 2
    haversine = lat_term + cos(radians(lat)) * cos(radians(listing.lat)) * lng_term
    return 2 * 6371.0088 * asin(sqrt(haversine))


@share_fixtures
@given(query=filter_queries, sort=st.sampled_from(["newest", "price_asc", "price_desc"]))
def test_search_agrees_with_python(guest_client, listings, query, sort):
    def get_sort_key(listing):
        return listing.activated_at if sort == "newest" else get_yearly_price(listing), listing.id

    matches = filter_listings(listings, query)
    expected = sorted(matches, key=get_sort_key, reverse=sort != "price_asc")

    results = fetch_all_results(guest_client, "/listings", query | {"sort": sort})

    assert [result["id"] for result in results] == get_ids(*expected)


@share_fixtures
@given(query=filter_queries)
def test_count_agrees_with_python(guest_client, listings, query):
    response = guest_client.get("/listings/count", query)

    assert response.json()["listingCount"] == len(filter_listings(listings, query))


@share_fixtures
@given(query=filter_queries, lat=latitudes, lng=longitudes)
def test_nearby_agrees_with_python(guest_client, listings, query, lat, lng):
    matches = sorted(
        (compute_haversine_km(listing, lat, lng), str(listing.id))
        for listing in filter_listings(listings, query)
    )
    for radius_km in (10, 25, 50):
        expected = [(pytest.approx(km), match_id) for km, match_id in matches if km <= radius_km]
        if len(expected) >= 5:
            break

    results = fetch_all_results(guest_client, "/listings/nearby", query | {"lat": lat, "lng": lng})

    assert [(result["distanceKm"], result["id"]) for result in results] == expected


@share_fixtures
@given(query=filter_queries, south=latitudes, west=longitudes, zoom=st.floats(0, 22))
def test_map_counts_add_up(guest_client, listings, query, south, west, zoom):
    north, east = south + 0.4, west + 0.3
    expected_count = sum(
        south <= listing.lat <= north and west <= listing.lng <= east
        for listing in filter_listings(listings, query)
    )
    viewport = {"bbox": f"{west},{south},{east},{north}", "zoom": zoom}

    markers = guest_client.get("/listings/map", query | viewport).json()

    clustered_count = sum(cluster["listingCount"] for cluster in markers["clusters"])
    assert clustered_count + len(markers["pins"]) == expected_count
