"""Canonical forms of text as people type and paste it."""

import unicodedata

import phonenumbers

DEFAULT_PHONE_REGION = "SA"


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
        number = phonenumbers.parse(normalize_digits(text), DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_email(text: str) -> str:
    return normalize_digits(text).lower()
