from rest_framework import serializers

from apps.accounts.models import User
from apps.core.renderers import camelize_keys
from apps.core.serializers import ReadOnlyModelSerializer


class StandardUserSerializer(serializers.ModelSerializer):
    name = serializers.CharField(source="display_name")
    deletion_time = serializers.DateTimeField(source="deleted_at")

    class Meta:
        model = User
        fields = ["id", "name", "role", "is_active", "created_at", "deleted_at", "deletion_time"]


class ReadOnlyUserSerializer(ReadOnlyModelSerializer, StandardUserSerializer):
    pass


def test_read_only_model_serializer_matches_model_serializer(user):
    assert ReadOnlyUserSerializer(user).data == StandardUserSerializer(user).data


def test_camelize_keys_converts_nested_keys_and_no_values():
    data = {"next_cursor": "a_b", "results": [{"area_m2": 1, "duration_s": (2, {"is_ok": None})}]}

    assert camelize_keys(data) == {
        "nextCursor": "a_b",
        "results": [{"areaM2": 1, "durationS": [2, {"isOk": None}]}],
    }
