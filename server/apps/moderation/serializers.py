from typing import Any

from rest_framework import serializers

from apps.accounts.authentication import get_optional_user
from apps.accounts.models import User, UserBlock
from apps.accounts.serializers import PublicUserSerializer
from apps.listings.models import Listing
from apps.moderation.models import AbuseReason, AbuseReport


class AbuseReportSerializer(serializers.ModelSerializer[AbuseReport]):
    """Names exactly one of listingId and userId. The reason "other" requires notes."""

    listing_id = serializers.PrimaryKeyRelatedField(
        source="listing",
        queryset=Listing.objects.select_related("owner"),
        pk_field=serializers.UUIDField(),
        required=False,
        write_only=True,
    )
    user_id = serializers.PrimaryKeyRelatedField(
        source="reported_user",
        queryset=User.objects.all(),
        pk_field=serializers.UUIDField(),
        required=False,
        write_only=True,
    )

    class Meta:
        model = AbuseReport
        fields = ["id", "listing_id", "user_id", "reason", "notes", "created_at"]
        read_only_fields = ["created_at"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("listing" in attrs) == ("reported_user" in attrs):
            message = "Exactly one of listingId and userId is required."
            raise serializers.ValidationError({"listing_id": message}, code="invalid")
        if attrs["reason"] == AbuseReason.OTHER and not attrs.get("notes"):
            message = 'notes is required when reason is "other".'
            raise serializers.ValidationError({"notes": message}, code="required")
        if "listing" in attrs:
            attrs["reported_user"] = attrs["listing"].owner
        return attrs


class UserBlockSerializer(serializers.ModelSerializer[UserBlock]):
    id = serializers.CharField(read_only=True)
    user = PublicUserSerializer(source="blocked", read_only=True)

    class Meta:
        model = UserBlock
        fields = ["id", "user", "created_at"]
        read_only_fields = fields


class PublicProfileSerializer(PublicUserSerializer):
    """A user's public page. isBlocked is true when the caller has blocked that user."""

    active_listing_count = serializers.SerializerMethodField()
    is_blocked = serializers.SerializerMethodField()

    class Meta(PublicUserSerializer.Meta):
        fields = [*PublicUserSerializer.Meta.fields, "active_listing_count", "is_blocked"]

    def get_active_listing_count(self, user: User) -> int:
        return Listing.objects.active().filter(owner=user).count()

    def get_is_blocked(self, user: User) -> bool:
        caller = get_optional_user(self.context["request"])
        return caller is not None and caller.blocks_created.filter(blocked=user).exists()
