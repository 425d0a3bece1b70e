"""Imports district outlines into a city."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace

from django.db import transaction
from django.utils.text import slugify

from apps.geo.errors import DistrictImportError
from apps.geo.geojson import DistrictFeature
from apps.geo.geometry import build_city_geometry, calculate_city_centre, merge_polygons
from apps.geo.models import City, CityBoundary, District, DistrictBoundary
from apps.geo.names import normalize_district_name

MAX_DISTANCE_FROM_CITY_DEGREES = 0.5  # About 50 km.
MAX_NAME_SLUG_LENGTH = 70


@dataclass(frozen=True)
class DistrictImportResult:
    city: City
    created_count: int
    updated_count: int


@transaction.atomic
def import_new_city(
    city_id: str, features: Sequence[DistrictFeature], *, name_ar: str, name_en: str
) -> DistrictImportResult:
    """Create a disabled city whose districts are `features`."""
    geometries = [feature.geometry for feature in features]
    centre = calculate_city_centre(geometries)
    city = City(id=city_id, name_ar=name_ar, name_en=name_en, lat=centre.y, lng=centre.x)
    union = merge_polygons(geometries)
    city.bbox = list(union.extent)
    city.full_clean()
    city.save()
    CityBoundary.objects.create(city=city, geometry=union)
    return import_districts(city, features)


@transaction.atomic
def import_districts(city: City, features: Sequence[DistrictFeature]) -> DistrictImportResult:
    """Replace the outlines of the districts that match by Arabic name, and add the others."""
    city_boundary = CityBoundary.objects.select_for_update().get(city=city)
    districts_by_name = {
        normalize_district_name(district.name_ar): district for district in city.districts.all()
    }
    features_by_name = merge_features_by_name(features)
    for name, feature in features_by_name.items():
        validate_distance(feature, city_boundary)
        district = districts_by_name.get(name) or build_district(city, feature)
        district.bbox = list(feature.geometry.extent)
        district.save()
        DistrictBoundary(district=district, geometry=feature.geometry).save()
    rebuild_city_boundary(city)
    updated_count = len(features_by_name.keys() & districts_by_name.keys())
    return DistrictImportResult(city, len(features_by_name) - updated_count, updated_count)


def merge_features_by_name(features: Sequence[DistrictFeature]) -> dict[str, DistrictFeature]:
    """Merge features that share a name: GIS tools export each part of a district separately."""
    parts_by_name = defaultdict(list)
    for feature in features:
        parts_by_name[normalize_district_name(feature.name_ar)].append(feature)
    return {
        name: replace(parts[0], geometry=merge_polygons([part.geometry for part in parts]))
        for name, parts in parts_by_name.items()
    }


def validate_distance(feature: DistrictFeature, city_boundary: CityBoundary) -> None:
    """Reject another city's file, whose common district names would match this city's."""
    if feature.geometry.distance(city_boundary.geometry) > MAX_DISTANCE_FROM_CITY_DEGREES:
        raise DistrictImportError(
            f"{feature.label}: geometry is more than {MAX_DISTANCE_FROM_CITY_DEGREES} degrees"
            f" from city {city_boundary.city_id!r}"
        )


def build_district(city: City, feature: DistrictFeature) -> District:
    name_slug = slugify(feature.name_en)[:MAX_NAME_SLUG_LENGTH]
    if not name_slug:
        raise DistrictImportError(
            f"{feature.label}: a new district needs the property name_en in Latin letters"
        )
    district_id = generate_district_id(f"{city.id}-{name_slug}")
    return District(id=district_id, city=city, name_ar=feature.name_ar, name_en=feature.name_en)


def generate_district_id(base_id: str) -> str:
    """Return `base_id`, with a numeric suffix if another Arabic name transliterates the same."""
    district_id, suffix = base_id, 1
    while District.objects.filter(id=district_id).exists():
        suffix += 1
        district_id = f"{base_id}-{suffix}"
    return district_id


def rebuild_city_boundary(city: City) -> None:
    boundaries = DistrictBoundary.objects.filter(district__city=city)
    geometry = build_city_geometry([boundary.geometry for boundary in boundaries])
    CityBoundary(city=city, geometry=geometry).save()
    city.bbox = list(geometry.extent)
    city.save(update_fields=["bbox"])
