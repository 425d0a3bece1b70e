import pytest

from apps.geo.models import District
from apps.geo.names import clean_district_name, normalize_district_name


@pytest.mark.parametrize(
    ("variant", "name"),
    [
        ("قرطبه", "قرطبة"),
        ("الاندلس", "الأندلس"),
        ("حي النرجس", "النرجس"),
        ("حى النرجس", "النرجس"),
        ("الندي", "الندى"),
        ("العُـلْيا", "العليا"),
        ("الملك عبد الله", "الملك عبدالله"),
        ("\u200f حي\u00a0الملز ", "الملز"),
        ("\ufe91\ufeaa\ufead", "بدر"),
        ("الصناعية ٢", "الصناعية 2"),
    ],
)
def test_spellings_of_one_name_normalize_equally(variant, name):
    assert normalize_district_name(variant) == normalize_district_name(name)


def test_normalization_keeps_bundled_districts_distinct():
    districts = District.objects.all()

    keys = {(district.city_id, normalize_district_name(district.name_ar)) for district in districts}

    assert len(keys) == 518


@pytest.mark.parametrize(
    ("name", "expected"),
    [("حي الأندلس", "الأندلس"), ("Al Olaya Dist.", "Al Olaya"), ("حياة", "حياة")],
)
def test_clean_district_name_removes_only_district_affix(name, expected):
    assert clean_district_name(name) == expected
