from datetime import UTC, datetime
from uuid import uuid4

from django.utils.translation import gettext_lazy
from rest_framework import serializers
from rest_framework.renderers import JSONRenderer

from apps.accounts.models import User
from apps.core.renderers import CamelCaseJSONRenderer, camelize_keys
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


def test_renderer_encodes_values_like_the_standard_renderer():
    values = ['فيلا "1"', 46.5, uuid4(), datetime(2027, 1, 1, tzinfo=UTC), gettext_lazy("Villa")]

    assert CamelCaseJSONRenderer().render(values) == JSONRenderer().render(values)
