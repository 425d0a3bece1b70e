"""Resolves a pin to its district."""

from django.contrib.gis.db.models.functions import Area, GeometryDistance
from django.contrib.gis.geos import Point

from apps.geo.errors import AreaNotCoveredError
from apps.geo.geometry import WGS84_SRID
from apps.geo.models import City, District


def resolve_district(*, lat: float, lng: float) -> District:
    """Return the district that contains the pin or, in a gap between districts, the nearest one.

    Where outlines overlap, the smallest district wins. Districts of disabled cities take part, so
    a disabled city that an enabled one surrounds is not treated as a gap.
    """
    distance = GeometryDistance("boundary__geometry", Point(lng, lat, srid=WGS84_SRID))
    district = (
        District.objects.filter(city__in=City.objects.covering(lat=lat, lng=lng))
        .select_related("city")
        .order_by(distance, "-city__enabled", Area("boundary__geometry"), "id")
        .first()
    )
    if district is None or not district.city.enabled:
        raise AreaNotCoveredError(lat=lat, lng=lng)
    return district
