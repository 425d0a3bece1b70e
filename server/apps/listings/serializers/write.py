from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

from apps.core.fields import InstantField
from apps.core.normalization import normalize_digits
from apps.geo.models import MAX_CITY_ID_LENGTH, MAX_DISTRICT_ID_LENGTH
from apps.listings import limits
from apps.listings.models import Listing, ListingStatus

OWNER_SETTABLE_STATUSES = [ListingStatus.ACTIVE.value, ListingStatus.PAUSED.value]


class AdLicenseNumberField(serializers.CharField):
    """Accepts either kind of digits, and yields None for blank input."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        if isinstance(data, str):
            data = "".join(normalize_digits(data).split()) or None
        return super().run_validation(data)


class ListingFieldsSerializer(serializers.ModelSerializer[Listing]):
    """Checks each field alone. apps.listings.rules checks the fields against each other."""

    city_id = serializers.CharField(max_length=MAX_CITY_ID_LENGTH)
    district_id = serializers.CharField(max_length=MAX_DISTRICT_ID_LENGTH)
    ad_license_number = AdLicenseNumberField(
        max_length=limits.MAX_AD_LICENSE_NUMBER_LENGTH,
        validators=[RegexValidator(r"^[0-9A-Za-z/-]*$")],
        allow_blank=True,
        allow_null=True,
        required=False,
    )
    media_ids = serializers.ListField(child=serializers.UUIDField())

    class Meta:
        model = Listing
        fields = [
            "type",
            "purpose",
            "rent_period",
            "price_sar",
            "area_m2",
            "bedrooms",
            "bathrooms",
            "city_id",
            "district_id",
            "lat",
            "lng",
            "description",
            "ad_license_number",
            "show_phone",
            "media_ids",
        ]
        extra_kwargs = {
            "price_sar": {"min_value": limits.MIN_PRICE_SAR, "max_value": limits.MAX_PRICE_SAR},
            "area_m2": {"min_value": limits.MIN_AREA_M2, "max_value": limits.MAX_AREA_M2},
            "bedrooms": {"max_value": limits.MAX_ROOM_COUNT},
            "bathrooms": {"max_value": limits.MAX_ROOM_COUNT},
            "lat": {"min_value": -90, "max_value": 90},
            "lng": {"min_value": -180, "max_value": 180},
        }


class ListingCreateSerializer(ListingFieldsSerializer):
    id = serializers.UUIDField(required=False)

    class Meta(ListingFieldsSerializer.Meta):
        fields = ["id", *ListingFieldsSerializer.Meta.fields]


class ListingUpdateSerializer(ListingFieldsSerializer):
    status = serializers.ChoiceField(OWNER_SETTABLE_STATUSES)
    expected_updated_at = InstantField()

    class Meta(ListingFieldsSerializer.Meta):
        fields = [*ListingFieldsSerializer.Meta.fields, "status", "expected_updated_at"]
