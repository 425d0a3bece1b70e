from math import asin, cos, degrees, radians, sin
from typing import NamedTuple

from django.db.models import Expression, F, Q
from django.db.models.functions import ASin, Cos, Least, Power, Radians, Sin, Sqrt

EARTH_RADIUS_KM = 6371.0088


class Position(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    @property
    def width(self) -> float:
        return self.east - self.west

    @property
    def height(self) -> float:
        return self.north - self.south

    @property
    def centre(self) -> Position:
        return Position(lat=(self.south + self.north) / 2, lng=(self.west + self.east) / 2)

    def build_condition(self) -> Q:
        """Match the listings inside the box, edges included."""
        return Q(lat__range=(self.south, self.north), lng__range=(self.west, self.east))


def build_enclosing_box(centre: Position, radius_km: float) -> BoundingBox:
    """Return the smallest box around a circle. It does not wrap at the antimeridian."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_offset = degrees(angular_radius)
    lng_offset = degrees(asin(min(sin(angular_radius) / cos(radians(centre.lat)), 1)))
    return BoundingBox(
        west=centre.lng - lng_offset,
        south=centre.lat - lat_offset,
        east=centre.lng + lng_offset,
        north=centre.lat + lat_offset,
    )


def build_distance_expression(origin: Position) -> Expression:
    """Return the SQL for a listing's haversine distance from `origin`, in kilometres."""
    lat_term = Power(Sin(Radians(F("lat") - origin.lat) / 2), 2)
    lng_term = Power(Sin(Radians(F("lng") - origin.lng) / 2), 2)
    haversine = lat_term + cos(radians(origin.lat)) * Cos(Radians("lat")) * lng_term
    # Rounding can lift the value above 1 at the antipode, outside the domain of ASIN.
    return 2 * EARTH_RADIUS_KM * ASin(Sqrt(Least(haversine, 1.0)))
