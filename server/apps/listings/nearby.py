from apps.listings.geometry import Position, build_distance_expression, build_enclosing_box
from apps.listings.querysets import ListingQuerySet

NEARBY_RADII_KM = (10, 25, 50)
MIN_NEARBY_LISTING_COUNT = 5


def filter_nearest(
    listings: ListingQuerySet, origin: Position, radius_km: float
) -> ListingQuerySet:
    """Select the listings within `radius_km` of `origin`, nearest first."""
    return (
        listings.filter(build_enclosing_box(origin, radius_km).build_condition())
        .annotate(distance_km=build_distance_expression(origin))
        .filter(distance_km__lte=radius_km)
        .order_by("distance_km", "id")
    )


def select_radius_km(listings: ListingQuerySet, origin: Position) -> int:
    """Return the first of NEARBY_RADII_KM that holds enough listings, or else the widest."""
    *narrow_radii_km, widest_radius_km = NEARBY_RADII_KM
    for radius_km in narrow_radii_km:
        matches = filter_nearest(listings, origin, radius_km)
        if matches.count_up_to(MIN_NEARBY_LISTING_COUNT) == MIN_NEARBY_LISTING_COUNT:
            return radius_km
    return widest_radius_km
