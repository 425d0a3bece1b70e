import pytest
from django.core.management import call_command

from apps.accounts.models import User
from apps.accounts.services import deactivate_user


def test_created_superuser_signs_in_with_password(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", "correct horse")
    call_command("createsuperuser", "--no-input", email="Staff@Example.com", verbosity=0)

    client.post("/admin/login/", {"username": "STAFF@example.com", "password": "correct horse"})

    assert client.get("/admin/").status_code == 200


@pytest.mark.parametrize("path", ["", "{id}/change/", "{id}/password/"])
def test_user_pages_render(admin_client, user, path):
    response = admin_client.get(f"/admin/accounts/user/{path.format(id=user.id)}")

    assert response.status_code == 200


def test_staff_appoints_coordinator(admin_client, user, user_client):
    admin_client.post(f"/admin/accounts/user/{user.id}/change/", {"role": "coordinator"})

    assert user_client.get("/me").json()["role"] == "coordinator"


def test_staff_lifts_suspension(admin_client, user, sign_in):
    deactivate_user(user)

    admin_client.post(
        "/admin/accounts/user/", {"action": "lift_suspension", "_selected_action": [user.id]}
    )

    assert sign_in(user.email).status_code == 200


def test_correct_password_is_refused_past_the_attempt_limit(client, set_rate_limit):
    set_rate_limit("admin_sign_in", "1/hour")
    staff = User.objects.create_superuser("staff@example.com", "correct")
    client.post("/admin/login/", {"username": staff.email, "password": "wrong"})

    response = client.post("/admin/login/", {"username": staff.email, "password": "correct"})

    assert "Too many attempts" in response.text


def test_staff_cannot_delete_a_user_row(admin_client, user):
    assert admin_client.get(f"/admin/accounts/user/{user.id}/delete/").status_code == 403
