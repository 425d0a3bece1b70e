from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.geo.errors import DistrictImportError
from apps.geo.geojson import read_district_features
from apps.geo.models import City
from apps.geo.services import DistrictImportResult, import_districts, import_new_city


def import_file(city_id: str, path: Path, *, name_ar: str, name_en: str) -> DistrictImportResult:
    city = City.objects.filter(id=city_id).first()
    if city is None and not (name_ar and name_en):
        raise DistrictImportError(
            f"city {city_id!r} does not exist; pass --name-ar and --name-en to create it"
        )
    features = read_district_features(path, city_id)
    if city is None:
        return import_new_city(city_id, features, name_ar=name_ar, name_en=name_en)
    return import_districts(city, features)


class Command(BaseCommand):
    help = "Import a city's districts from GeoJSON features with name_ar and name_en properties."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("city_id", type=str.lower, help="for example, riyadh")
        parser.add_argument("geojson_path", type=Path)
        parser.add_argument("--name-ar", type=str.strip, help="Arabic name of a new city")
        parser.add_argument("--name-en", type=str.strip, help="English name of a new city")

    def handle(self, *_args: Any, **options: Any) -> None:
        try:
            result = import_file(
                options["city_id"],
                options["geojson_path"].absolute(),
                name_ar=options["name_ar"],
                name_en=options["name_en"],
            )
        except (DistrictImportError, ValidationError) as error:
            raise CommandError(f"{error}. Nothing was imported.") from error
        self.stdout.write(
            f"Districts of {result.city.id}: {result.updated_count} updated,"
            f" {result.created_count} added, {result.city.districts.count()} in total."
        )
        if not result.city.enabled:
            self.stdout.write("The city is disabled. Enable it in Django admin, under Cities.")
