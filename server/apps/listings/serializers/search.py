from typing import Any

from rest_framework import serializers

from apps.listings.models import Listing


class ListingCountSerializer(serializers.Serializer[Any]):
    listing_count = serializers.IntegerField()
    is_capped = serializers.BooleanField()


class MapClusterSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    lat = serializers.FloatField(source="bbox.centre.lat")
    lng = serializers.FloatField(source="bbox.centre.lng")
    listing_count = serializers.IntegerField()
    bbox = serializers.ListField(
        child=serializers.FloatField(),
        min_length=4,
        max_length=4,
        help_text="West, south, east and north bounds of the cluster's listings.",
    )
    is_single_point = serializers.BooleanField(
        help_text="Zooming in cannot split the cluster. List it with GET /listings?bbox=."
    )


class MapPinSerializer(serializers.ModelSerializer[Listing]):
    class Meta:
        model = Listing
        fields = ["id", "lat", "lng", "price_sar", "purpose", "rent_period"]
        read_only_fields = fields


class MapMarkersSerializer(serializers.Serializer[Any]):
    clusters = MapClusterSerializer(many=True)
    pins = MapPinSerializer(many=True)


class MapZoomSerializer(serializers.Serializer[Any]):
    zoom = serializers.FloatField(min_value=0, max_value=24)
