from typing import Any

from rest_framework import serializers

from apps.accounts.serializers import PublicUserSerializer
from apps.core.serializers import ReadOnlyModelSerializer
from apps.geo.serializers import CitySummarySerializer, DistrictSummarySerializer
from apps.listings.models import Listing, ListingStatus
from apps.media.models import Media
from apps.media.serializers import MediaCoverSerializer, MediaSerializer


class VisibleMediaSerializer(serializers.ListSerializer[Media]):
    """All media for the owner. Others get the ready media, or the cover of a hidden listing."""

    def get_attribute(self, instance: Any) -> Any:
        if instance.owner_id == self.context["request"].user.pk:
            return instance.media_rows
        is_active = instance.status == ListingStatus.ACTIVE
        return instance.get_ready_media() if is_active else instance.cover_photos


class BaseListingSerializer(ReadOnlyModelSerializer[Listing]):
    owner_id = serializers.UUIDField(read_only=True)
    city = CitySummarySerializer(read_only=True)
    district = DistrictSummarySerializer(read_only=True)

    class Meta:
        model = Listing
        fields = [
            "id",
            "owner_id",
            "type",
            "purpose",
            "rent_period",
            "price_sar",
            "city",
            "district",
            "status",
            "show_phone",
        ]


class ListingSummarySerializer(BaseListingSerializer):
    cover = MediaCoverSerializer(read_only=True, allow_null=True)

    class Meta(BaseListingSerializer.Meta):
        fields = [*BaseListingSerializer.Meta.fields, "cover"]
        read_only_fields = fields


class ListingSerializer(BaseListingSerializer):
    owner = PublicUserSerializer(read_only=True)
    city_id = serializers.CharField(read_only=True)
    district_id = serializers.CharField(read_only=True)
    media = VisibleMediaSerializer(child=MediaSerializer(), read_only=True)
    is_favourite = serializers.BooleanField(read_only=True)

    class Meta(BaseListingSerializer.Meta):
        fields = [
            *BaseListingSerializer.Meta.fields,
            "area_m2",
            "bedrooms",
            "bathrooms",
            "city_id",
            "district_id",
            "lat",
            "lng",
            "description",
            "ad_license_number",
            "owner",
            "media",
            "view_count",
            "like_count",
            "is_favourite",
            "created_at",
            "updated_at",
            "activated_at",
        ]
        read_only_fields = fields


class NearbyListingSerializer(ListingSerializer):
    distance_km = serializers.FloatField(read_only=True)

    class Meta(ListingSerializer.Meta):
        fields = [*ListingSerializer.Meta.fields, "distance_km"]


class FavouriteListingSerializer(ListingSerializer):
    """Withholds the description and the pin of a listing whose details no longer open."""

    def to_representation(self, instance: Listing) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.status != ListingStatus.ACTIVE:
            data.update(description="", lat=instance.city.lat, lng=instance.city.lng)
        return data


class ListingPhoneSerializer(serializers.Serializer[Any]):
    phone = serializers.CharField()
