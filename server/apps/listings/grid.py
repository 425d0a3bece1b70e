"""The grid on which the map clusters listings.

Each zoom level halves the cells of the level before. A grid position packs the column and the
row of the finest level into one integer, so one bit mask turns it into the cell of any level.
"""

from django.db.models import BigIntegerField, Expression, F
from django.db.models.functions import Cast, Floor

MAX_GRID_ZOOM = 22
ROW_BIT_COUNT = 32


def get_cell_degrees(zoom: int) -> float:
    """Return the cell size that is 64 px wide on a map with 512 px tiles."""
    return 45 / (1 << zoom)


def build_position_expression() -> Expression:
    cell_degrees = get_cell_degrees(MAX_GRID_ZOOM)
    column = Cast(Floor((F("lng") + 180) / cell_degrees), BigIntegerField())
    row = Cast(Floor((F("lat") + 90) / cell_degrees), BigIntegerField())
    return column.bitleftshift(ROW_BIT_COUNT) + row


def build_cell_expression(zoom: int) -> Expression:
    finer_bits = (1 << (MAX_GRID_ZOOM - zoom)) - 1
    return F("grid_position").bitand(~(finer_bits << ROW_BIT_COUNT | finer_bits))
