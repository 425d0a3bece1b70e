from uuid import uuid4

import pytest

from apps.accounts.models import AuthToken
from apps.accounts.tokens import find_token, issue_token


def test_token_key_is_not_stored(user):
    key = issue_token(user)

    assert key not in str(AuthToken.objects.values().get())


def test_new_token_replaces_that_of_same_device(user):
    device_id = uuid4()
    previous_key = issue_token(user, device_id)

    issue_token(user, device_id)

    assert find_token(previous_key) is None


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Token abc"])
def test_invalid_authorization_gets_401(guest_client, header):
    assert guest_client.get("/me", headers={"Authorization": header}).status_code == 401


def test_admin_session_does_not_authenticate_api(guest_client, user):
    guest_client.force_login(user)

    assert guest_client.get("/me").status_code == 401


def test_sign_out_revokes_token(user_client):
    assert user_client.post("/auth/sign-out").status_code == 204
    assert user_client.get("/me").status_code == 401


def test_sign_out_keeps_other_devices(user, user_client, create_client):
    other_client = create_client(user)

    user_client.post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200
