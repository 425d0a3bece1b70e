from functools import partial

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.accounts.tokens import find_token, issue_token
from apps.core.tests.concurrency import run_concurrently
from apps.notifications.models import DeviceToken
from apps.notifications.services import register_device_token


def register_token(client, token="installation", platform="ios"):
    return client.put("/me/device-token", {"token": token, "platform": platform})


def test_put_stores_device_token(user_client, user):
    response = register_token(user_client, "installation", "android")

    assert response.status_code == 204
    assert DeviceToken.objects.values_list("user", "token", "platform").get() == (
        user.id,
        "installation",
        "android",
    )


def test_put_replaces_token_of_same_device(user_client):
    register_token(user_client, "old")
    register_token(user_client, "new")

    assert DeviceToken.objects.get().token == "new"


def test_put_moves_token_to_next_user_of_device(user_client, create_client):
    next_user = UserFactory()
    register_token(user_client)

    register_token(create_client(next_user))

    assert DeviceToken.objects.get().user == next_user


def test_put_rejects_unknown_platform(user_client):
    response = register_token(user_client, platform="web")

    assert response.json()["fields"] == {"platform": ["invalid_choice"]}


def test_delete_keeps_tokens_of_other_devices(user_client, user, create_client):
    register_token(user_client, "phone")
    register_token(create_client(user), "tablet")

    user_client.delete("/me/device-token")

    assert DeviceToken.objects.get().token == "tablet"


def test_sign_out_deletes_device_token(user_client):
    register_token(user_client)

    user_client.post("/auth/sign-out")

    assert not DeviceToken.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_of_one_device_leave_one_token(user):
    register = partial(register_device_token, find_token(issue_token(user)), platform="ios")

    run_concurrently([partial(register, token=str(index)) for index in range(8)])

    assert DeviceToken.objects.count() == 1
