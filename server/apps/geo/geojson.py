"""Reads and validates a GeoJSON file of district outlines."""

import json
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from django.contrib.gis.geos import MultiPolygon, Polygon

from apps.geo.errors import DistrictImportError
from apps.geo.geometry import merge_polygons
from apps.geo.names import MAX_NAME_LENGTH, clean_district_name

MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024
MIN_RING_VERTEX_COUNT = 3
SAUDI_ARABIA_BBOX = (34, 16, 56, 33)
ARABIC_LETTER_PATTERN = re.compile("[\N{ARABIC LETTER HAMZA}-\N{ARABIC LETTER YEH}]")
MARKUP_PATTERN = re.compile(r"[<>*]|&#?\w+;")


@dataclass(frozen=True)
class DistrictFeature:
    label: str
    name_ar: str
    name_en: str
    geometry: MultiPolygon


def read_district_features(path: Path, city_id: str) -> list[DistrictFeature]:
    """Return the features of `path`, or only those of `city_id` if it holds several cities."""
    features = dict(enumerate(read_feature_collection(path)))
    city_ids = {get_property(feature, "city_id") for feature in features.values()} - {""}
    if len(city_ids) > 1:
        if city_id not in city_ids:
            raise DistrictImportError(
                f"the features have {len(city_ids)} city_id values, and none is {city_id!r}"
            )
        features = {
            index: feature
            for index, feature in features.items()
            if get_property(feature, "city_id") == city_id
        }
    return [parse_feature(feature, index) for index, feature in features.items()]


def read_feature_collection(path: Path) -> list[Any]:
    try:
        if path.stat().st_size > MAX_FILE_SIZE_BYTES:
            raise DistrictImportError(f"{path} is larger than {MAX_FILE_SIZE_BYTES} bytes")
        document = json.loads(path.read_bytes())
    except (OSError, ValueError, RecursionError) as error:
        raise DistrictImportError(f"cannot read {path} as UTF-8 JSON: {error}") from error
    match document:
        case {"features": [*features]} if features:
            return features
        case {"type": "Feature"}:
            return [document]
    raise DistrictImportError(f"{path} is not a FeatureCollection with at least one feature")


def get_property(feature: object, name: str) -> str:
    """Return the property `name` as text. GIS tools also spell name_ar as NAME_AR or name:ar."""
    key_pattern = re.compile(name.replace("_", r"[\W_]?"), re.IGNORECASE)
    match feature:
        case {"properties": dict(properties)}:
            for key, value in properties.items():
                if key_pattern.fullmatch(key.strip()) and isinstance(value, str | int):
                    return str(value).strip()
    return ""


def parse_feature(feature: Any, index: int) -> DistrictFeature:
    name_ar = clean_district_name(get_property(feature, "name_ar"))
    name_en = clean_district_name(get_property(feature, "name_en"))
    label = f"features[{index}] ({(name_en or name_ar or 'unnamed')[:MAX_NAME_LENGTH]})"
    try:
        validate_names(name_ar, name_en)
        geometry = merge_polygons(parse_polygons(feature.get("geometry")))
    except ValueError as error:
        raise DistrictImportError(f"{label}: {error}") from error
    if geometry.empty:
        raise DistrictImportError(f"{label}: geometry encloses no area")
    return DistrictFeature(label=label, name_ar=name_ar, name_en=name_en, geometry=geometry)


def validate_names(name_ar: str, name_en: str) -> None:
    if max(len(name_ar), len(name_en)) > MAX_NAME_LENGTH:
        raise ValueError(f"name_ar or name_en is longer than {MAX_NAME_LENGTH} characters")
    if not ARABIC_LETTER_PATTERN.search(name_ar):
        raise ValueError(f"property name_ar must hold an Arabic name, got {name_ar!r}")
    for name in (name_ar, name_en):
        if not name.isprintable() or MARKUP_PATTERN.search(name):
            raise ValueError(f"name {name!r} contains markup or a control character")


def parse_polygons(geometry: object) -> list[Polygon]:
    match geometry:
        case {"type": "Polygon", "coordinates": rings}:
            return [parse_polygon(rings)]
        case {"type": "MultiPolygon", "coordinates": [*polygons]}:
            return [parse_polygon(rings) for rings in polygons]
        case {"type": "GeometryCollection", "geometries": [*members]}:
            return [polygon for member in members for polygon in parse_polygons(member)]
    raise ValueError("geometry must be a Polygon or a MultiPolygon")


def parse_polygon(rings: object) -> Polygon:
    if not isinstance(rings, list):
        raise ValueError("polygon coordinates must be an array of rings")
    return Polygon(*(parse_ring(ring) for ring in rings))


def parse_ring(ring: object) -> list[tuple[float, float]]:
    vertices = [parse_position(position) for position in ring] if isinstance(ring, list) else []
    if len(set(vertices)) < MIN_RING_VERTEX_COUNT:
        raise ValueError(f"a ring needs at least {MIN_RING_VERTEX_COUNT} distinct positions")
    is_closed = vertices[0] == vertices[-1]
    return vertices if is_closed else [*vertices, vertices[0]]


def parse_position(position: object) -> tuple[float, float]:
    """Return (lng, lat) without the altitude. The bounds catch swapped or projected axes."""
    west, south, east, north = SAUDI_ARABIA_BBOX
    match position:
        case [int() | float() as lng, int() | float() as lat, *_]:
            if west <= lng <= east and south <= lat <= north:
                return lng, lat
    raise ValueError(
        f"position {position!r:.60} is not a numeric WGS 84 [longitude, latitude] in Saudi Arabia"
    )
