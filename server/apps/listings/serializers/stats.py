from typing import Any

from rest_framework import serializers

from apps.listings.models import ListingStatDay


class ListingStatDaySerializer(serializers.ModelSerializer[ListingStatDay]):
    class Meta:
        model = ListingStatDay
        fields = ["day", "views", "likes"]
        read_only_fields = fields


class ListingStatsSerializer(serializers.Serializer[Any]):
    view_count = serializers.IntegerField()
    like_count = serializers.IntegerField()
    days = ListingStatDaySerializer(many=True)


class OwnerTotalsSerializer(serializers.Serializer[Any]):
    listing_count = serializers.IntegerField()
    active_count = serializers.IntegerField()
    processing_count = serializers.IntegerField()
    paused_count = serializers.IntegerField()
    view_count = serializers.IntegerField()
    like_count = serializers.IntegerField()
