import pytest

from apps.geo.bundled_cities import BUNDLED_DISTRICTS_PATH
from apps.geo.errors import DistrictImportError
from apps.geo.geojson import MAX_FILE_SIZE_BYTES, read_district_features
from apps.geo.tests.features import JEDDAH_RING, build_feature, write_feature_collection

FEATURE = build_feature()
EQUIVALENT_FEATURES = {
    "altitude": build_feature([[*position, 12] for position in JEDDAH_RING]),
    "unclosed ring": build_feature(JEDDAH_RING[:-1]),
    "district affixes": build_feature(name_ar=" حي الشاطئ", name_en="Ash Shati Dist."),
    "property spelling": FEATURE | {"properties": {"NAME_AR": "الشاطئ", "name:en": "Ash Shati"}},
    "multipolygon": FEATURE
    | {"geometry": {"type": "MultiPolygon", "coordinates": [[JEDDAH_RING]]}},
    "geometry collection": FEATURE
    | {"geometry": {"type": "GeometryCollection", "geometries": [FEATURE["geometry"]]}},
}
INVALID_FEATURES = {
    "null feature": (None, "name_ar"),
    "missing name": (build_feature(name_ar=None), "name_ar"),
    "misdecoded name": (build_feature(name_ar="??????"), "Arabic name"),
    "long name": (build_feature(name_en="a" * 101), "longer than 100"),
    "control character": (build_feature(name_en="a\x00"), "control character"),
    "markup": (build_feature(name_ar="<b>الشاطئ</b>"), "markup"),
    "null geometry": (FEATURE | {"geometry": None}, "must be a Polygon"),
    "point": (FEATURE | {"geometry": {"type": "Point", "coordinates": [39, 21]}}, "a Polygon"),
    "two positions": (build_feature(JEDDAH_RING[:2]), "3 distinct positions"),
    "collinear positions": (build_feature([[39, 21], [40, 21], [41, 21]]), "no area"),
    "swapped axes": (build_feature([[lat, lng] for lng, lat in JEDDAH_RING]), "WGS 84"),
    "projected metres": (build_feature([[510000, 2377000]] * 4), "WGS 84"),
}


@pytest.fixture
def read_features(tmp_path):
    def read_features(features, encoding="utf-8"):
        path = write_feature_collection(tmp_path, features, encoding)
        return read_district_features(path, "jeddah")

    return read_features


@pytest.mark.parametrize("feature", EQUIVALENT_FEATURES.values(), ids=EQUIVALENT_FEATURES)
def test_equivalent_notation_gives_same_feature(read_features, feature):
    assert read_features([feature]) == read_features([FEATURE])


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_byte_order_mark_is_accepted(read_features, encoding):
    assert read_features([FEATURE], encoding) == read_features([FEATURE])


@pytest.mark.parametrize(("feature", "cause"), INVALID_FEATURES.values(), ids=INVALID_FEATURES)
def test_error_names_feature_and_cause(read_features, feature, cause):
    with pytest.raises(DistrictImportError, match=rf"^features\[1\] .*{cause}"):
        read_features([FEATURE, feature])


def test_self_intersecting_polygon_is_repaired_with_both_parts(read_features):
    [feature] = read_features([build_feature([[39, 21], [40, 22], [40, 21], [39, 22], [39, 21]])])

    assert feature.geometry.valid
    assert feature.geometry.area == pytest.approx(0.5)


@pytest.mark.parametrize(
    "content", [b"", b'{"features": [', b'{"features": []}', b"[]", b"\xc7\xe1"]
)
def test_file_without_features_is_rejected(tmp_path, content):
    path = tmp_path / "districts.geojson"
    path.write_bytes(content)

    with pytest.raises(DistrictImportError, match=path.name):
        read_district_features(path, "jeddah")


def test_oversized_file_is_rejected(tmp_path):
    path = tmp_path / "districts.geojson"
    with path.open("wb") as file:
        file.truncate(MAX_FILE_SIZE_BYTES + 1)

    with pytest.raises(DistrictImportError, match="larger than"):
        read_district_features(path, "jeddah")


def test_file_of_several_cities_is_filtered_by_city_id():
    assert len(read_district_features(BUNDLED_DISTRICTS_PATH, "al-kharj")) == 43


def test_file_of_several_other_cities_is_rejected():
    with pytest.raises(DistrictImportError, match="20 city_id values"):
        read_district_features(BUNDLED_DISTRICTS_PATH, "jeddah")
