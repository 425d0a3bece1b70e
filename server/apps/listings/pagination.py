from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.authentication import get_optional_user
from apps.core.pagination import Keyset, KeysetPagination
from apps.geo.serializers import CoordinatesSerializer
from apps.listings.geometry import Position
from apps.listings.models import Listing
from apps.listings.nearby import filter_within_radius, select_radius_km
from apps.listings.querysets import ListingQuerySet

LISTING_PAGE_SIZE = 10
PROBE_RADII_KM = (0.25, 1, 4)


class ListingPagination(KeysetPagination):
    """Finds a page's sort keys in a covering index, then loads only those listings."""

    page_size = LISTING_PAGE_SIZE

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        keys = self.paginate_keys(queryset, request)
        return Listing.objects.fetch_in_order([key.id for key in keys], get_optional_user(request))

    def paginate_keys(self, listings: ListingQuerySet, request: Request) -> list[Any]:
        keys = listings.values_list(*Keyset(listings).field_names, named=True)
        return super().paginate_queryset(keys, request)


class FavouritePagination(KeysetPagination):
    """Pages Favourite rows and yields their listings."""

    page_size = LISTING_PAGE_SIZE

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        listing_ids = [row.listing_id for row in super().paginate_queryset(queryset, request)]
        return Listing.objects.fetch_in_order(listing_ids, get_optional_user(request))


class NearbyPagination(ListingPagination):
    """Pages by distance from the request's lat and lng, and reports the radius that it used."""

    radius_km: int
    distance_km_by_id: dict[Any, float]

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        page = super().paginate_queryset(queryset, request)
        for listing in page:
            listing.distance_km = self.distance_km_by_id[listing.id]
        return page

    def paginate_keys(self, listings: ListingQuerySet, request: Request) -> list[Any]:
        coordinates = CoordinatesSerializer(data=request.query_params)
        coordinates.is_valid(raise_exception=True)
        origin = Position(**coordinates.validated_data)
        self.radius_km = select_radius_km(listings, origin)

        # In a dense area a small circle fills the page, and few rows need their distance sorted.
        for probe_radius_km in (*PROBE_RADII_KM, self.radius_km):
            matches = filter_within_radius(listings, origin, probe_radius_km)
            keys = super().paginate_keys(matches.order_by("distance_km", "id"), request)
            if self.next_cursor:
                break
        self.distance_km_by_id = {key.id: key.distance_km for key in keys}
        return keys

    def get_paginated_response(self, data: Any) -> Response:
        response = super().get_paginated_response(data)
        response.data["radius_km"] = self.radius_km
        return response

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["properties"]["radius_km"] = {"type": "integer"}
        page_schema["required"].append("radius_km")
        return page_schema
