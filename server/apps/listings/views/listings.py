from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import PermissionDenied
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny, IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_device_id, get_optional_user, get_user
from apps.core.errors import UnprocessableError
from apps.core.throttling import enforce_rate_limit
from apps.core.validation import validate_input
from apps.listings import services
from apps.listings.filters import DEFAULT_SORT, ORDERING_BY_SORT, SortedListingFilterSet
from apps.listings.models import Listing
from apps.listings.pagination import ListingPagination
from apps.listings.querysets import ListingQuerySet
from apps.listings.serializers.listing import ListingPhoneSerializer, ListingSerializer
from apps.listings.serializers.write import ListingCreateSerializer, ListingUpdateSerializer
from apps.listings.views.search import BaseSearchView


def get_owned_listing(request: Request, listing_id: UUID) -> Listing:
    """Raise 404 for a listing that the caller cannot see, and 403 for another owner's."""
    user = get_user(request)
    listing = get_object_or_404(Listing.objects.visible_to(user), id=listing_id)
    if listing.owner_id != user.id:
        raise PermissionDenied(f"Listing {listing_id} belongs to another user.")
    return listing


def build_listing_response(
    request: Request, listing_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    viewer = get_optional_user(request)
    listings = Listing.objects.visible_to(viewer).with_details().with_is_favourite(viewer)
    listing = get_object_or_404(listings, id=listing_id)
    return Response(ListingSerializer(listing, context={"request": request}).data, status_code)


class ListingListView(BaseSearchView, ListAPIView[Listing]):
    serializer_class = ListingSerializer
    filterset_class = SortedListingFilterSet
    pagination_class = ListingPagination

    def get_queryset(self) -> ListingQuerySet:
        return super().get_queryset().order_by(*ORDERING_BY_SORT[DEFAULT_SORT])

    @extend_schema(request=ListingCreateSerializer, responses={201: ListingSerializer})
    def post(self, request: Request) -> Response:
        owner = get_user(request)
        fields = validate_input(ListingCreateSerializer, request.data)
        enforce_rate_limit("listing_creation", owner.id)
        media_ids = fields.pop("media_ids")
        listing = services.create_listing(owner, fields, media_ids)
        return build_listing_response(request, listing.id, status.HTTP_201_CREATED)


class ListingDetailView(APIView):
    permission_classes = [IsAuthenticatedOrReadOnly]

    @extend_schema(responses=ListingSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        return build_listing_response(request, listing_id)

    @extend_schema(request=ListingUpdateSerializer, responses=ListingSerializer)
    def patch(self, request: Request, listing_id: UUID) -> Response:
        listing = get_owned_listing(request, listing_id)
        fields = validate_input(ListingUpdateSerializer, request.data, partial=True)
        services.update_listing(listing, **fields)
        return build_listing_response(request, listing_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        services.remove_listing(get_owned_listing(request, listing_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ListingPhoneView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "phone_lookup"

    @extend_schema(responses=ListingPhoneSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        listing = get_object_or_404(
            Listing.objects.discoverable_by(get_optional_user(request)).select_related("owner"),
            id=listing_id,
            show_phone=True,
            owner__phone__isnull=False,
        )
        return Response(ListingPhoneSerializer(listing.owner).data)


class ListingViewRecordView(APIView):
    permission_classes = [AllowAny]
    throttle_scope = "listing_view"

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, listing_id: UUID) -> Response:
        user, device_id = get_optional_user(request), get_device_id(request)
        if user is None and device_id is None:
            raise UnprocessableError("device_id_required", "X-Device-Id must be a UUID.")
        listing = get_object_or_404(Listing.objects.visible_to(user), id=listing_id)
        services.record_view(listing, user=user, device_id=device_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
