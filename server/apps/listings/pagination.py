from typing import Any
from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.authentication import get_optional_user
from apps.core.pagination import Keyset, KeysetPagination
from apps.core.validation import validate_input
from apps.geo.serializers import CoordinatesSerializer
from apps.listings.geometry import Position, build_distance_expression
from apps.listings.models import Listing
from apps.listings.nearby import filter_nearest, select_radius_km
from apps.listings.querysets import ListingQuerySet

LISTING_PAGE_SIZE = 10
PROBE_RADII_KM = (0.25, 1, 4)


class ListingPagination(KeysetPagination):
    """Finds a page's sort keys in a covering index, then loads only those listings."""

    page_size = LISTING_PAGE_SIZE

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        listing_ids = self.paginate_ids(queryset, request)
        return Listing.objects.fetch_in_order(listing_ids, get_optional_user(request))

    def paginate_ids(self, listings: ListingQuerySet, request: Request) -> list[UUID]:
        keys = listings.values_list(*Keyset(listings).field_names, named=True)
        page = super().paginate_queryset(keys, request)
        return [key.id for key in page]


class FavouritePagination(KeysetPagination):
    """Pages Favourite rows and yields their listings."""

    page_size = LISTING_PAGE_SIZE

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        listing_ids = [row.listing_id for row in super().paginate_queryset(queryset, request)]
        return Listing.objects.fetch_in_order(listing_ids, get_optional_user(request))


class NearbyPagination(ListingPagination):
    """Pages by distance from the request's lat and lng, and reports the radius that it used."""

    radius_km: int

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        coordinates = validate_input(CoordinatesSerializer, request.query_params)
        origin = Position(**coordinates)
        self.radius_km = select_radius_km(queryset, origin)

        # In a dense area a small circle fills the page, and few rows need their distance sorted.
        for probe_radius_km in (*PROBE_RADII_KM, self.radius_km):
            listing_ids = self.paginate_ids(
                filter_nearest(queryset, origin, probe_radius_km), request
            )
            if self.next_cursor:
                break
        listings = Listing.objects.annotate(distance_km=build_distance_expression(origin))
        return listings.fetch_in_order(listing_ids, get_optional_user(request))

    def get_paginated_response(self, data: Any) -> Response:
        response = super().get_paginated_response(data)
        response.data["radius_km"] = self.radius_km
        return response

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["properties"]["radius_km"] = {"type": "integer"}
        page_schema["required"].append("radius_km")
        return page_schema
