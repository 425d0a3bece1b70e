import pytest

from apps.accounts.models import User
from apps.accounts.tests.factories import UserFactory

PHONE = "+966501234567"
EMAIL = "name@example.com"


@pytest.mark.parametrize(("field", "identifier"), [("phone", PHONE), ("email", EMAIL)])
def test_first_sign_in_creates_unnamed_user(sign_in, field, identifier):
    user = sign_in(identifier).json()["user"]

    assert (user[field], user["displayName"], user["role"]) == (identifier, "", "user")


def test_new_user_has_no_password(sign_in):
    sign_in(EMAIL)

    assert not User.objects.get().has_usable_password()


def test_new_user_takes_requested_locale(sign_in):
    assert sign_in(EMAIL, locale="en").json()["user"]["locale"] == "en"


def test_existing_user_keeps_locale(sign_in):
    UserFactory(email=EMAIL, locale="ar")

    assert sign_in(EMAIL, locale="en").json()["user"]["locale"] == "ar"


def test_issued_token_authenticates(sign_in, guest_client):
    token = sign_in(EMAIL).json()["token"]

    response = guest_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


@pytest.mark.parametrize(
    "identifier",
    [
        "0501234567",
        "501234567",
        "٠٥٠١٢٣٤٥٦٧",
        "۰۵۰۱۲۳۴۵۶۷",
        "+966 50 123 4567",
        "+966 (0) 50-123-4567",
        "00966501234567",
        "966501234567",
        "\u202d+966\u00a050\u00a0123\u00a04567\u202c",
        " Name@Example.com ",
        "\u200fname@example.com",
    ],
)
def test_identifier_notations_reach_one_account(sign_in, identifier):
    user = UserFactory(phone=PHONE, email=EMAIL)

    assert sign_in(identifier).json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [
        ("", "blank"),
        ("05012", "invalid_phone"),
        ("0501234567 ext 2", "invalid_phone"),
        ("0112345678", "not_mobile"),
        ("name@example", "invalid_email"),
        ("name@localhost", "invalid_email"),
        ("name@example.com\nBcc: other@example.com", "invalid_email"),
        (f"{'a' * 250}@example.com", "max_length"),
    ],
)
def test_invalid_identifier_names_its_cause(post_code_request, identifier, expected_code):
    response = post_code_request(identifier)

    assert response.status_code == 422
    assert response.json()["fields"] == {"identifier": [expected_code]}


def test_phone_needs_sms_backend(post_code_request, settings):
    settings.SMS_BACKEND = ""

    assert post_code_request(PHONE).json()["code"] == "sms_unavailable"


def test_foreign_phone_gets_no_sms_by_default(post_code_request):
    assert post_code_request("+971501234567").json()["code"] == "sms_unavailable"


def test_suspended_user_cannot_sign_in(sign_in):
    UserFactory(email=EMAIL, is_active=False)

    response = sign_in(EMAIL)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")
