"""Canonical forms of text as people type and paste it."""

import unicodedata

import phonenumbers

DEFAULT_PHONE_REGION = "SA"
MOBILE_PHONE_TYPES = {
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
}


def remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the direction marks around a pasted number."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_digits(text: str) -> str:
    """Return `text` trimmed, with Latin digits and without invisible characters."""
    visible_text = remove_format_characters(text).strip()
    return "".join(str(unicodedata.decimal(character, character)) for character in visible_text)


def normalize_phone(text: str) -> str | None:
    """Return `text` in E.164 form, or None unless it is a valid phone number."""
    # phonenumbers would read letters as keypad digits or as an extension.
    if any(character.isalpha() for character in text):
        return None
    try:
        number = phonenumbers.parse("".join(normalize_digits(text).split()), DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def is_mobile_phone(phone: str) -> bool:
    return phonenumbers.number_type(phonenumbers.parse(phone)) in MOBILE_PHONE_TYPES


def normalize_email(text: str) -> str:
    return normalize_digits(text).lower()
