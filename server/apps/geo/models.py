"""Cities and districts.

Polygons have their own tables, so joining a listing to its city and district reads no geometry.
"""

from typing import Self

from django.contrib.gis.db import models
from django.contrib.gis.geos import Point
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator

from apps.geo.geometry import WGS84_SRID
from apps.geo.names import MAX_NAME_LENGTH

MAX_CITY_ID_LENGTH = 40
MAX_DISTRICT_ID_LENGTH = 120


class CityQuerySet(models.QuerySet["City"]):
    def enabled(self) -> Self:
        return self.filter(enabled=True)

    def covering(self, *, lat: float, lng: float) -> Self:
        return self.filter(boundary__geometry__covers=Point(lng, lat, srid=WGS84_SRID))

    def largest_first(self) -> Self:
        cities = self.alias(district_count=models.Count("districts"))
        return cities.order_by("-district_count", "id")


class City(models.Model):
    id = models.SlugField(primary_key=True, max_length=MAX_CITY_ID_LENGTH)
    name_ar = models.CharField("Arabic name", max_length=MAX_NAME_LENGTH)
    name_en = models.CharField("English name", max_length=MAX_NAME_LENGTH)
    enabled = models.BooleanField(
        default=False, help_text="A disabled city hides its listings and accepts no new ones."
    )
    lat = models.FloatField(
        "centre latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)]
    )
    lng = models.FloatField(
        "centre longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    bbox = ArrayField(models.FloatField(), size=4, help_text="West, south, east, north.")

    objects = CityQuerySet.as_manager()

    class Meta:
        verbose_name_plural = "cities"

    def __str__(self) -> str:
        return self.name_en


class District(models.Model):
    id = models.SlugField(primary_key=True, max_length=MAX_DISTRICT_ID_LENGTH)
    city = models.ForeignKey(City, on_delete=models.PROTECT, related_name="districts")
    name_ar = models.CharField("Arabic name", max_length=MAX_NAME_LENGTH)
    name_en = models.CharField("English name", max_length=MAX_NAME_LENGTH)
    bbox = ArrayField(models.FloatField(), size=4, help_text="West, south, east, north.")

    def __str__(self) -> str:
        return self.name_en


class CityBoundary(models.Model):
    """The area in which a city accepts pins: its districts and the gaps between them."""

    city = models.OneToOneField(
        City, primary_key=True, on_delete=models.CASCADE, related_name="boundary"
    )
    geometry = models.MultiPolygonField(srid=WGS84_SRID)

    def __str__(self) -> str:
        return f"Boundary of {self.city_id}"


class DistrictBoundary(models.Model):
    district = models.OneToOneField(
        District, primary_key=True, on_delete=models.CASCADE, related_name="boundary"
    )
    geometry = models.MultiPolygonField(srid=WGS84_SRID)

    def __str__(self) -> str:
        return f"Boundary of {self.district_id}"
