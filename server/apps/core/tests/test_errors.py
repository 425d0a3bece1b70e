from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework import serializers

from apps.core.exception_handler import serialize_error


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        (b"{", 422, "parse_error"),
        (b"\xff", 422, "parse_error"),
        (b'{"theme": NaN}', 422, "parse_error"),
        (b"[" * 5000, 422, "parse_error"),
        (b"[]", 422, "validation_error"),
        (b"null", 422, "validation_error"),
        (rb'{"theme": "\ud83d"}', 422, "validation_error"),
        (b" " * 70_000, 413, "payload_too_large"),
    ],
    ids=["truncated", "binary", "nan", "nested", "array", "null", "surrogate", "oversized"],
)
def test_bad_body_gets_coded_error(user_client, body, expected_status, expected_code):
    response = user_client.patch("/me", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_item_errors_are_listed_under_their_field():
    class ExampleSerializer(serializers.Serializer):
        ids = serializers.ListField(child=serializers.UUIDField())

    with pytest.raises(serializers.ValidationError) as raised:
        ExampleSerializer(data={"ids": ["x", None]}).is_valid(raise_exception=True)

    assert serialize_error(raised.value)["fields"] == {"ids": ["invalid", "null"]}


def test_database_outage_asks_for_a_retry(user_client):
    with patch("apps.accounts.authentication.find_token", side_effect=OperationalError):
        response = user_client.get("/me")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")
