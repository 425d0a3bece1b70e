from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_user
from apps.listings.models import Listing
from apps.listings.pagination import ListingPagination
from apps.listings.querysets import ListingQuerySet
from apps.listings.serializers.listing import ListingSerializer
from apps.listings.serializers.stats import ListingStatsSerializer, OwnerTotalsSerializer
from apps.listings.stats import compute_owner_totals, list_recent_stat_days
from apps.listings.views.listings import get_owned_listing


class OwnedListingListView(ListAPIView[Listing]):
    serializer_class = ListingSerializer
    pagination_class = ListingPagination
    filterset_fields = ["status"]
    queryset = Listing.objects.none()

    def get_queryset(self) -> ListingQuerySet:
        return Listing.objects.owned_by(get_user(self.request)).order_by("-created_at", "-id")


class OwnerTotalsView(APIView):
    @extend_schema(responses=OwnerTotalsSerializer)
    def get(self, request: Request) -> Response:
        return Response(OwnerTotalsSerializer(compute_owner_totals(get_user(request))).data)


class ListingStatsView(APIView):
    @extend_schema(responses=ListingStatsSerializer)
    def get(self, request: Request, listing_id: UUID) -> Response:
        listing = get_owned_listing(request, listing_id)
        stats = {
            "view_count": listing.view_count,
            "like_count": listing.like_count,
            "days": list_recent_stat_days(listing),
        }
        return Response(ListingStatsSerializer(stats).data)
