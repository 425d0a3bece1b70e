import pytest

from apps.accounts.tests.factories import UserFactory

PHONE = "+966501234567"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "نورة القحطاني"),
        ("locale", "en"),
        ("theme", "dark"),
        ("digits", "arabic"),
        ("fallbackNotificationsEnabled", False),
    ],
)
def test_patch_saves_editable_field(user_client, field, value):
    user_client.patch("/me", {field: value})

    assert user_client.get("/me").json()[field] == value


def test_patch_ignores_read_only_fields(user_client):
    expected_user = user_client.get("/me").json()

    response = user_client.patch(
        "/me", {"role": "coordinator", "phone": PHONE, "email": "other@example.com"}
    )

    assert response.json() == expected_user


def test_name_becomes_one_line_of_visible_text(user_client):
    response = user_client.patch("/me", {"displayName": " \u202eSara\r\n  Ali "})

    assert response.json()["displayName"] == "Sara Ali"


@pytest.mark.parametrize(
    ("name", "expected_code"), [("  ", "blank"), ("\u200f", "blank"), ("a" * 61, "max_length")]
)
def test_invalid_name_is_refused(user_client, name, expected_code):
    response = user_client.patch("/me", {"displayName": name})

    assert response.json()["fields"] == {"displayName": [expected_code]}


def test_phone_changes_with_its_code(user_client, receive_code):
    response = user_client.put("/me/phone", {"phone": "٠٥٠١٢٣٤٥٦٧", "code": receive_code(PHONE)})

    assert response.json()["phone"] == PHONE


def test_phone_of_another_account_is_refused(user_client, receive_code):
    UserFactory(phone=PHONE)

    response = user_client.put("/me/phone", {"phone": PHONE, "code": receive_code(PHONE)})

    assert (response.status_code, response.json()["code"]) == (409, "phone_in_use")


def test_phone_change_without_code_reveals_no_account(user_client):
    UserFactory(phone=PHONE)

    response = user_client.put("/me/phone", {"phone": PHONE, "code": "123456"})

    assert response.json()["code"] == "code_expired"
