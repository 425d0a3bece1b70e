import pytest
from django.core.management import CommandError, call_command

from apps.geo.errors import AreaNotCoveredError
from apps.geo.models import City, District, DistrictBoundary
from apps.geo.resolution import resolve_district
from apps.geo.tests.factories import CityFactory
from apps.geo.tests.features import build_feature, build_ring, write_feature_collection

OLAYA_BBOX = (46.67, 24.68, 46.70, 24.72)
OLAYA = build_feature(build_ring(*OLAYA_BBOX), name_ar="حي العليا", name_en="Olaya Dist.")
JEDDAH_NAMES = {"name_ar": "جدة", "name_en": "Jeddah"}
EASTERN_RING = build_ring(39.16, 21.50, 39.20, 21.55)


@pytest.fixture
def run_import(tmp_path):
    def run_import(city_id, features, **options):
        path = write_feature_collection(tmp_path, features)
        call_command("import_districts", city_id, path, **options)

    return run_import


@pytest.fixture
def jeddah():
    return CityFactory(id="jeddah")


def test_matching_district_keeps_id_and_takes_new_outline(run_import):
    run_import("riyadh", [OLAYA])

    assert DistrictBoundary.objects.get(pk="riyadh-al-olaya").geometry.extent == OLAYA_BBOX


def test_districts_missing_from_file_are_kept(run_import, capsys):
    run_import("riyadh", [OLAYA])

    assert "1 updated, 0 added, 189 in total" in capsys.readouterr().out


def test_new_city_is_created_disabled(run_import):
    run_import("jeddah", [build_feature()], **JEDDAH_NAMES)

    city = District.objects.get(id="jeddah-ash-shati").city
    assert (city.enabled, city.lat, city.lng) == (False, 21.525, 39.125)


def test_unknown_city_without_names_is_rejected(run_import):
    with pytest.raises(CommandError, match="--name-ar and --name-en"):
        run_import("jeddah", [build_feature()])


def test_city_id_must_be_a_slug(run_import):
    with pytest.raises(CommandError, match="slug"):
        run_import("al madinah", [build_feature()], **JEDDAH_NAMES)


def test_repeated_import_adds_nothing(run_import, jeddah):
    run_import("jeddah", [build_feature()])
    run_import("jeddah", [build_feature()])

    assert jeddah.districts.count() == 1


def test_features_with_one_name_become_one_district(run_import, jeddah):
    run_import("jeddah", [build_feature(), build_feature(EASTERN_RING)])

    assert len(jeddah.districts.get().boundary.geometry) == 2


def test_districts_with_one_english_name_get_distinct_ids(run_import, jeddah):
    run_import(
        "jeddah",
        [
            build_feature(name_ar="العمل", name_en="Al Amal"),
            build_feature(EASTERN_RING, name_ar="الأمل", name_en="Al Amal"),
        ],
    )

    assert set(jeddah.districts.in_bulk()) == {"jeddah-al-amal", "jeddah-al-amal-2"}


def test_pin_in_gap_takes_nearest_district(run_import, jeddah):
    eastern_feature = build_feature(EASTERN_RING, name_ar="الروضة", name_en="Ar Rawdah")
    run_import("jeddah", [build_feature(), eastern_feature])

    assert resolve_district(lat=21.52, lng=39.158).id == "jeddah-ar-rawdah"


def test_pin_beyond_outer_districts_is_not_covered(run_import, jeddah):
    run_import("jeddah", [build_feature()])

    with pytest.raises(AreaNotCoveredError):
        resolve_district(lat=21.52, lng=39.158)


def test_feature_far_from_city_rolls_back_earlier_features(run_import):
    with pytest.raises(CommandError, match=r"features\[1\] \(Ash Shati\).*from city 'riyadh'"):
        run_import("riyadh", [OLAYA, build_feature()])

    assert DistrictBoundary.objects.get(pk="riyadh-al-olaya").geometry.extent != OLAYA_BBOX


def test_new_district_without_english_name_rolls_back_new_city(run_import):
    with pytest.raises(CommandError, match="name_en"):
        run_import("jeddah", [build_feature(name_en=None)], **JEDDAH_NAMES)

    assert not City.objects.filter(id="jeddah").exists()
