from typing import Any

from rest_framework import serializers

from apps.core.serializers import ReadOnlyModelSerializer
from apps.geo.models import City, District


class CoordinatesSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)


class CitySummarySerializer(ReadOnlyModelSerializer[City]):
    class Meta:
        model = City
        fields = read_only_fields = ["id", "name_ar", "name_en"]


class CitySerializer(serializers.ModelSerializer[City]):
    class Meta:
        model = City
        fields = read_only_fields = ["id", "name_ar", "name_en", "enabled", "lat", "lng", "bbox"]


class DistrictSummarySerializer(ReadOnlyModelSerializer[District]):
    class Meta:
        model = District
        fields = read_only_fields = ["id", "name_ar", "name_en"]


class DistrictSerializer(serializers.ModelSerializer[District]):
    city_id = serializers.CharField(read_only=True)

    class Meta:
        model = District
        fields = read_only_fields = ["id", "city_id", "name_ar", "name_en", "bbox"]


class ResolvedLocationSerializer(serializers.Serializer[District]):
    city_id = serializers.CharField()
    district_id = serializers.CharField(source="id")
