"""Polygon operations behind city and district boundaries."""

from collections.abc import Iterator, Sequence
from statistics import median

from django.contrib.gis.geos import GeometryCollection, GEOSGeometry, MultiPolygon, Point, Polygon

WGS84_SRID = 4326
MAX_GAP_WIDTH_DEGREES = 0.04  # About 4 km, which spans a valley or a motorway reserve.
MITRE_JOIN_STYLE = 2


def extract_polygons(geometry: GEOSGeometry) -> Iterator[Polygon]:
    if isinstance(geometry, Polygon) and not geometry.empty:
        yield geometry
    elif isinstance(geometry, GeometryCollection):
        for member in geometry:
            yield from extract_polygons(member)


def merge_polygons(geometries: Sequence[GEOSGeometry]) -> MultiPolygon:
    """Return the valid union of the polygons in `geometries`, without their points and lines."""
    polygons = [
        repaired_polygon
        for geometry in geometries
        for polygon in extract_polygons(geometry)
        for repaired_polygon in extract_polygons(polygon.make_valid())
    ]
    union = GeometryCollection(polygons).unary_union
    return MultiPolygon(list(extract_polygons(union)), srid=WGS84_SRID)


def build_city_geometry(district_geometries: Sequence[GEOSGeometry]) -> MultiPolygon:
    """Return the union of `district_geometries`, with its holes and narrow gaps filled."""
    union = merge_polygons(district_geometries)
    radius = MAX_GAP_WIDTH_DEGREES / 2
    dilated = union.buffer_with_style(radius, join_style=MITRE_JOIN_STYLE)
    closed = dilated.buffer_with_style(-radius, join_style=MITRE_JOIN_STYLE)
    # Erosion can clip sharp corners, so the union is merged back in.
    polygons = extract_polygons(merge_polygons([union, closed]))
    return merge_polygons([Polygon(polygon.exterior_ring) for polygon in polygons])


def calculate_city_centre(district_geometries: Sequence[GEOSGeometry]) -> Point:
    """Return the median district centroid, which large desert districts cannot skew."""
    centroids = [geometry.centroid for geometry in district_geometries]
    lng = median(centroid.x for centroid in centroids)
    lat = median(centroid.y for centroid in centroids)
    return Point(round(lng, 4), round(lat, 4), srid=WGS84_SRID)
