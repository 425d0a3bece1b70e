from datetime import datetime
from typing import Any

from rest_framework import serializers

from apps.core.normalization import normalize_phone


class PhoneField(serializers.CharField):
    """Accepts a phone number in any common notation and yields its E.164 form."""

    default_error_messages = {"invalid_phone": "Value is not a valid phone number."}

    def to_internal_value(self, data: Any) -> str:
        return normalize_phone(super().to_internal_value(data)) or self.fail("invalid_phone")


class InstantField(serializers.DateTimeField):
    """DRF's own field raises OverflowError for a value in year 1 that has no UTC offset."""

    def to_internal_value(self, value: Any) -> datetime:
        try:
            return super().to_internal_value(value)
        except OverflowError:
            self.fail("overflow")
