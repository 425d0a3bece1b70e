import pytest

from apps.geo.errors import AreaNotCoveredError
from apps.geo.resolution import resolve_district
from apps.geo.tests.factories import CityFactory, DistrictFactory


def test_pin_in_disabled_city_is_not_covered():
    DistrictFactory(city__enabled=False)

    with pytest.raises(AreaNotCoveredError):
        resolve_district(lat=21.5, lng=39.2)


def test_smallest_overlapping_district_wins():
    city = CityFactory()
    DistrictFactory(city=city)
    campus = DistrictFactory(city=city, bbox=[39.19, 21.49, 39.21, 21.51])

    assert resolve_district(lat=21.5, lng=39.2) == campus


def test_disabled_city_inside_enabled_city_is_not_a_gap():
    DistrictFactory(bbox=[39.0, 21.3, 39.1, 21.4])
    DistrictFactory(city__enabled=False, bbox=[39.19, 21.49, 39.21, 21.51])

    with pytest.raises(AreaNotCoveredError):
        resolve_district(lat=21.5, lng=39.2)


def test_enabled_city_wins_where_outlines_of_two_cities_overlap():
    district = DistrictFactory()
    DistrictFactory(city__enabled=False, bbox=[39.19, 21.49, 39.21, 21.51])

    assert resolve_district(lat=21.5, lng=39.2) == district
