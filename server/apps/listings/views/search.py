from typing import Any

from django_filters.utils import translate_validation
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import GenericAPIView, ListAPIView
from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.authentication import get_optional_user
from apps.core.validation import validate_input
from apps.geo.serializers import CoordinatesSerializer
from apps.listings.clustering import build_map_markers
from apps.listings.filters import ListingFilterSet, MapFilterSet
from apps.listings.models import Listing
from apps.listings.pagination import NearbyPagination
from apps.listings.querysets import ListingQuerySet
from apps.listings.serializers.listing import NearbyListingSerializer
from apps.listings.serializers.search import (
    ListingCountSerializer,
    MapMarkersSerializer,
    MapZoomSerializer,
)

MAX_LISTING_COUNT = 1_000


class BaseSearchView(GenericAPIView[Listing]):
    permission_classes = [IsAuthenticatedOrReadOnly]
    filterset_class = ListingFilterSet

    def get_queryset(self) -> ListingQuerySet:
        # discoverable_by runs queries, and the schema generator may have no database.
        if getattr(self, "swagger_fake_view", False):
            return Listing.objects.none()
        return Listing.objects.discoverable_by(get_optional_user(self.request))

    def build_filterset(self) -> Any:
        filterset = self.filterset_class(self.request.query_params, self.get_queryset())
        if not filterset.is_valid():
            raise translate_validation(filterset.errors)
        return filterset


class ListingCountView(BaseSearchView):
    serializer_class = ListingCountSerializer

    @extend_schema(filters=True)
    def get(self, request: Request) -> Response:
        match_count = self.build_filterset().qs.count_up_to(MAX_LISTING_COUNT + 1)
        result = {
            "listing_count": min(match_count, MAX_LISTING_COUNT),
            "is_capped": match_count > MAX_LISTING_COUNT,
        }
        return Response(self.get_serializer(result).data)


class ListingMapView(BaseSearchView):
    serializer_class = MapMarkersSerializer
    filterset_class = MapFilterSet

    @extend_schema(filters=True, parameters=[MapZoomSerializer])
    def get(self, request: Request) -> Response:
        filterset = self.build_filterset()
        camera = validate_input(MapZoomSerializer, request.query_params)
        viewport = filterset.form.cleaned_data["bbox"]
        markers = build_map_markers(filterset.qs, viewport, camera["zoom"])
        return Response(self.get_serializer(markers).data)


@extend_schema_view(get=extend_schema(parameters=[CoordinatesSerializer]))
class NearbyListingListView(BaseSearchView, ListAPIView[Listing]):
    serializer_class = NearbyListingSerializer
    pagination_class = NearbyPagination
