from rest_framework import serializers

from apps.accounts.models import User


class PublicUserSerializer(serializers.ModelSerializer[User]):
    """What any user may see of another. A deleted user has an empty name."""

    class Meta:
        model = User
        fields = ["id", "display_name", "created_at"]
        read_only_fields = fields
