from typing import Any
from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_user
from apps.listings import services
from apps.listings.models import Favourite, Listing
from apps.listings.pagination import FavouritePagination
from apps.listings.serializers.listing import FavouriteListingSerializer, ListingSerializer


class FavouriteListView(GenericAPIView[Any]):
    serializer_class = FavouriteListingSerializer
    pagination_class = FavouritePagination
    filter_backends = []

    @extend_schema(responses=ListingSerializer(many=True))
    def get(self, request: Request) -> Response:
        user = get_user(request)
        favourites = (
            Favourite.objects.filter(user=user, listing__city__enabled=True)
            .exclude(listing__owner__in=user.blocks_created.values("blocked"))
            .order_by("-created_at", "-id")
        )
        page = self.paginate_queryset(favourites)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)


class FavouriteDetailView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, listing_id: UUID) -> Response:
        user = get_user(request)
        listing = get_object_or_404(Listing.objects.visible_to(user), id=listing_id)
        services.add_favourite(listing, user)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, listing_id: UUID) -> Response:
        user = get_user(request)
        if listing := Listing.objects.filter(id=listing_id).first():
            services.remove_favourite(listing, user)
        return Response(status=status.HTTP_204_NO_CONTENT)
