"""The cities that every new database starts with."""

import json
from collections import defaultdict
from pathlib import Path
from typing import Any

from django.apps.registry import Apps
from django.contrib.gis.geos import Polygon

from apps.geo.geometry import build_city_geometry, calculate_city_centre, merge_polygons

BUNDLED_DISTRICTS_PATH = Path(__file__).parent / "data" / "riyadh-province.geo.json"


def create_bundled_cities(apps: Apps) -> None:
    """Create Riyadh Province with the models of `apps`, which a migration passes in."""
    features_by_city_id = defaultdict(list)
    for feature in json.loads(BUNDLED_DISTRICTS_PATH.read_bytes())["features"]:
        features_by_city_id[feature["properties"]["city_id"]].append(feature)
    for features in features_by_city_id.values():
        create_city(apps, features)


def create_city(apps: Apps, features: list[dict[str, Any]]) -> None:
    district_model = apps.get_model("geo", "District")
    district_boundary_model = apps.get_model("geo", "DistrictBoundary")
    geometries = [
        merge_polygons([Polygon(*feature["geometry"]["coordinates"])]) for feature in features
    ]
    city_geometry = build_city_geometry(geometries)
    centre = calculate_city_centre(geometries)
    city_properties = features[0]["properties"]
    city = apps.get_model("geo", "City").objects.create(
        id=city_properties["city_id"],
        name_ar=city_properties["city_name_ar"],
        name_en=city_properties["city_name_en"],
        enabled=True,
        lat=centre.y,
        lng=centre.x,
        bbox=list(city_geometry.extent),
    )
    apps.get_model("geo", "CityBoundary").objects.create(city=city, geometry=city_geometry)
    districts = district_model.objects.bulk_create(
        district_model(
            id=feature["properties"]["district_id"],
            city=city,
            name_ar=feature["properties"]["name_ar"],
            name_en=feature["properties"]["name_en"],
            bbox=list(geometry.extent),
        )
        for feature, geometry in zip(features, geometries, strict=True)
    )
    district_boundary_model.objects.bulk_create(
        district_boundary_model(district=district, geometry=geometry)
        for district, geometry in zip(districts, geometries, strict=True)
    )
