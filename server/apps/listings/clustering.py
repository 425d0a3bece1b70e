"""Groups the listings of a map viewport on a grid that is anchored to the globe.

A cell therefore keeps its listings and its id while the map is panned.
"""

from dataclasses import dataclass

from django.db.models import Count, Max, Min

from apps.listings.geometry import BoundingBox
from apps.listings.grid import MAX_GRID_ZOOM, build_cell_expression, get_cell_degrees
from apps.listings.models import Listing
from apps.listings.querysets import ListingQuerySet

MAX_CELL_COUNT = 400
# About 20 m: one building.
SINGLE_POINT_DEGREES = 0.0002


@dataclass(frozen=True)
class Cluster:
    id: str
    listing_count: int
    bbox: BoundingBox

    @property
    def is_single_point(self) -> bool:
        return max(self.bbox.width, self.bbox.height) <= SINGLE_POINT_DEGREES


@dataclass(frozen=True)
class MapMarkers:
    clusters: list[Cluster]
    pins: list[Listing]


def build_map_markers(listings: ListingQuerySet, viewport: BoundingBox, zoom: float) -> MapMarkers:
    """Return a marker for each occupied cell. `listings` must be filtered to `viewport`."""
    cells = _group_by_cell(listings, _select_grid_zoom(viewport, zoom))
    return MapMarkers(
        clusters=[cell for cell in cells if cell.listing_count > 1],
        pins=_fetch_pins(listings, [cell for cell in cells if cell.listing_count == 1]),
    )


def _select_grid_zoom(viewport: BoundingBox, zoom: float) -> int:
    grid_zoom = min(int(zoom), MAX_GRID_ZOOM)
    while _count_cells(viewport, get_cell_degrees(grid_zoom)) > MAX_CELL_COUNT:
        grid_zoom -= 1
    return grid_zoom


def _count_cells(viewport: BoundingBox, cell_degrees: float) -> float:
    """Return an upper bound: each axis may end in a partial cell on both sides."""
    return (viewport.width / cell_degrees + 2) * (viewport.height / cell_degrees + 2)


def _group_by_cell(listings: ListingQuerySet, grid_zoom: int) -> list[Cluster]:
    rows = listings.values_list(build_cell_expression(grid_zoom)).annotate(
        listing_count=Count("*"),
        west=Min("lng"),
        south=Min("lat"),
        east=Max("lng"),
        north=Max("lat"),
    )
    return [
        Cluster(f"{grid_zoom}:{cell:x}", listing_count, BoundingBox(*bounds))
        for cell, listing_count, *bounds in rows
    ]


def _fetch_pins(listings: ListingQuerySet, cells: list[Cluster]) -> list[Listing]:
    positions = {cell.bbox.centre for cell in cells}
    candidates = listings.filter(lat__in=[position.lat for position in positions])
    return [listing for listing in candidates if (listing.lat, listing.lng) in positions]
