from hypothesis import given
from hypothesis import strategies as st

from apps.core.normalization import normalize_digits, normalize_phone

ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


@given(st.integers(min_value=0))
def test_normalize_digits_restores_latin_digits(number):
    assert normalize_digits(str(number).translate(ARABIC_DIGITS)) == str(number)


@given(
    prefix=st.sampled_from(["", "0", "966", "+966", "00966"]),
    digits=st.from_regex(r"5[0345][0-9]{7}", fullmatch=True),
    separator=st.sampled_from(["", " ", "-", "\u00a0", "\u202f", "\u200e"]),
)
def test_normalize_phone_ignores_notation(prefix, digits, separator):
    text = separator.join([prefix, digits[:2], digits[2:5], digits[5:]])

    assert normalize_phone(text.translate(ARABIC_DIGITS)) == f"+966{digits}"


@given(st.text())
def test_normalize_phone_returns_e164_or_none(text):
    phone = normalize_phone(text)

    assert phone is None or normalize_phone(phone) == phone
