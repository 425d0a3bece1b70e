"""District names: the form that is stored, and the form in which two spellings compare equal."""

import re
import unicodedata

from apps.core.normalization import normalize_digits

MAX_NAME_LENGTH = 100

TATWEEL = "\N{ARABIC TATWEEL}"
DISTRICT_AFFIX_PATTERN = re.compile(r"^ح[يىی] | (Dist\.?|District)$", re.IGNORECASE)
LETTER_VARIANTS = str.maketrans(
    {
        "\N{ARABIC LETTER ALEF WASLA}": "\N{ARABIC LETTER ALEF}",
        "\N{ARABIC LETTER TEH MARBUTA}": "\N{ARABIC LETTER HEH}",
        "\N{ARABIC LETTER ALEF MAKSURA}": "\N{ARABIC LETTER YEH}",
        "\N{ARABIC LETTER FARSI YEH}": "\N{ARABIC LETTER YEH}",
        "\N{ARABIC LETTER KEHEH}": "\N{ARABIC LETTER KAF}",
    }
)


def remove_marks(text: str) -> str:
    """Remove tatweel, combining marks and invisible formatting characters from `text`."""
    return "".join(
        character
        for character in text
        if character != TATWEEL and unicodedata.category(character) not in {"Mn", "Cf"}
    )


def clean_district_name(name: str) -> str:
    """Return `name` as it is displayed: plain letters, single spaces and no "district" affix."""
    words = remove_marks(unicodedata.normalize("NFKC", name)).split()
    return DISTRICT_AFFIX_PATTERN.sub("", " ".join(words))


def normalize_district_name(name: str) -> str:
    """Return the key that all spellings of the Arabic `name` share."""
    # Decomposition turns a hamza or a madda on a letter into a combining mark.
    letters = remove_marks(unicodedata.normalize("NFKD", clean_district_name(name)))
    return normalize_digits(letters).translate(LETTER_VARIANTS).replace(" ", "")
