"""Groups the listings of a map viewport on a grid that is anchored to the globe.

A cell therefore keeps its listings and its id while the map is panned.
"""

from dataclasses import dataclass

from django.db.models import Avg, Count, F, IntegerField, Max, Min
from django.db.models.functions import Cast

from apps.listings.geometry import BoundingBox
from apps.listings.models import Listing
from apps.listings.querysets import ListingQuerySet

# At zoom 0 the globe is 512 px wide, which makes a cell 64 px wide at each whole zoom level.
CELL_DEGREES_AT_ZOOM_ZERO = 45.0
MAX_CELL_COUNT = 400
# About 20 m: one building.
SINGLE_POINT_DEGREES = 0.0002


@dataclass(frozen=True)
class Cluster:
    id: str
    lat: float
    lng: float
    listing_count: int
    bbox: BoundingBox

    @property
    def is_single_point(self) -> bool:
        west, south, east, north = self.bbox
        return max(east - west, north - south) <= SINGLE_POINT_DEGREES


@dataclass(frozen=True)
class MapMarkers:
    clusters: list[Cluster]
    pins: list[Listing]


def build_map_markers(listings: ListingQuerySet, viewport: BoundingBox, zoom: float) -> MapMarkers:
    """Return a marker for each occupied cell. `listings` must be filtered to `viewport`."""
    cells = _group_by_cell(listings, _select_cell_degrees(viewport, zoom))
    return MapMarkers(
        clusters=[cell for cell in cells if cell.listing_count > 1],
        pins=_fetch_pins(listings, [cell for cell in cells if cell.listing_count == 1]),
    )


def _select_cell_degrees(viewport: BoundingBox, zoom: float) -> float:
    width, height = viewport.east - viewport.west, viewport.north - viewport.south
    cell_degrees = CELL_DEGREES_AT_ZOOM_ZERO / (1 << int(zoom))
    # Each axis may end in a partial cell on both sides.
    while (width / cell_degrees + 2) * (height / cell_degrees + 2) > MAX_CELL_COUNT:
        cell_degrees *= 2
    return cell_degrees


def _group_by_cell(listings: ListingQuerySet, cell_degrees: float) -> list[Cluster]:
    rows = (
        listings.order_by()
        .values_list(
            Cast(F("lng") / cell_degrees, IntegerField()),
            Cast(F("lat") / cell_degrees, IntegerField()),
        )
        .annotate(
            listing_count=Count("*"),
            mean_lat=Avg("lat"),
            mean_lng=Avg("lng"),
            west=Min("lng"),
            south=Min("lat"),
            east=Max("lng"),
            north=Max("lat"),
        )
    )
    return [
        Cluster(f"{cell_degrees}:{column}:{row}", lat, lng, listing_count, BoundingBox(*bounds))
        for column, row, listing_count, lat, lng, *bounds in rows
    ]


def _fetch_pins(listings: ListingQuerySet, cells: list[Cluster]) -> list[Listing]:
    positions = {(cell.lat, cell.lng) for cell in cells}
    candidates = listings.order_by().filter(lat__in=[cell.lat for cell in cells])
    return [listing for listing in candidates if (listing.lat, listing.lng) in positions]
