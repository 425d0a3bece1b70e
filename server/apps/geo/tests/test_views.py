import pytest

from apps.geo.models import City


def disable_riyadh():
    City.objects.filter(id="riyadh").update(enabled=False)


def test_city_list_returns_largest_city_first(guest_client):
    cities = guest_client.get("/cities").json()

    assert (cities[0]["id"], cities[0]["nameAr"]) == ("riyadh", "الرياض")


def test_city_list_omits_disabled_city(guest_client):
    disable_riyadh()

    city_ids = {city["id"] for city in guest_client.get("/cities").json()}

    assert len(city_ids) == 19
    assert "riyadh" not in city_ids


def test_district_list_is_limited_to_city(guest_client):
    districts = guest_client.get("/cities/al-kharj/districts").json()

    assert [district["cityId"] for district in districts] == ["al-kharj"] * 43


@pytest.mark.parametrize("city_id", ["riyadh", "unknown"])
def test_district_list_is_not_found_for_disabled_or_unknown_city(guest_client, city_id):
    disable_riyadh()

    assert guest_client.get(f"/cities/{city_id}/districts").status_code == 404


def test_resolve_returns_city_and_district(guest_client):
    response = guest_client.get("/geo/resolve", {"lat": 24.6950, "lng": 46.6850})

    assert response.json() == {"cityId": "riyadh", "districtId": "riyadh-al-olaya"}


def test_resolve_rejects_uncovered_pin(guest_client):
    response = guest_client.get("/geo/resolve", {"lat": 21.5, "lng": 39.2})

    assert (response.status_code, response.json()["code"]) == (422, "area_not_covered")


@pytest.mark.parametrize("lat", ["", "north", "nan", "inf", "90.1"])
def test_resolve_rejects_invalid_latitude(guest_client, lat):
    response = guest_client.get("/geo/resolve", {"lat": lat, "lng": 46.7})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["lat"])


@pytest.mark.parametrize(
    ("path", "query_count"),
    [("/cities", 1), ("/cities/riyadh/districts", 2), ("/geo/resolve?lat=24.7&lng=46.7", 1)],
)
def test_query_count(guest_client, django_assert_num_queries, path, query_count):
    with django_assert_num_queries(query_count):
        guest_client.get(path)
