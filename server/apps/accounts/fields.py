import re
from typing import Any

from django.core.validators import EmailValidator
from rest_framework import serializers

from apps.accounts.models import CODE_LENGTH
from apps.core.fields import PhoneField
from apps.core.messaging import is_email
from apps.core.normalization import (
    is_mobile_phone,
    normalize_digits,
    normalize_email,
    remove_format_characters,
)

validate_email = EmailValidator(code="invalid_email", allowlist=[])


class MobilePhoneField(PhoneField):
    default_error_messages = {"not_mobile": "Value is not a mobile number, so it receives no SMS."}

    def to_internal_value(self, data: Any) -> str:
        phone = super().to_internal_value(data)
        return phone if is_mobile_phone(phone) else self.fail("not_mobile")


class IdentifierField(serializers.CharField):
    """Yields a lower-case email address or an E.164 mobile number."""

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        if not is_email(text):
            return MobilePhoneField().to_internal_value(text)
        email = normalize_email(text)
        validate_email(email)
        return email


class CodeField(serializers.CharField):
    default_error_messages = {"invalid_code": f"Value is not {CODE_LENGTH} digits."}

    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", normalize_digits(super().to_internal_value(data)))
        return code if len(code) == CODE_LENGTH and code.isdecimal() else self.fail("invalid_code")


class DisplayNameField(serializers.CharField):
    """Yields one line of visible text: a name appears in mail subjects and inside other text."""

    def to_internal_value(self, data: Any) -> str:
        words = remove_format_characters(super().to_internal_value(data)).split()
        return " ".join(words) or self.fail("blank")
