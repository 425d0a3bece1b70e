import pytest
from rest_framework import serializers

from apps.core.exception_handler import serialize_validation_error


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        (b"{", 422, "parse_error"),
        (b"\xff", 422, "parse_error"),
        (b'{"theme": NaN}', 422, "parse_error"),
        (b"[" * 5000, 422, "parse_error"),
        (b"[]", 422, "validation_error"),
        (b"null", 422, "validation_error"),
        (b" " * 70_000, 413, "payload_too_large"),
    ],
    ids=["truncated", "binary", "nan", "nested", "array", "null", "oversized"],
)
def test_bad_body_gets_coded_error(user_client, body, expected_status, expected_code):
    response = user_client.patch("/me", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_item_errors_are_listed_under_their_field():
    class ExampleSerializer(serializers.Serializer):
        ids = serializers.ListField(child=serializers.UUIDField())

    with pytest.raises(serializers.ValidationError) as raised:
        ExampleSerializer(data={"ids": ["x", None]}).is_valid(raise_exception=True)

    assert serialize_validation_error(raised.value)["fields"] == {"ids": ["invalid", "null"]}
