import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_guests(guest_client, method):
    assert guest_client.generic(method, "/health").status_code == 204


def test_unknown_route_returns_json_error(guest_client):
    response = guest_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_excessive_query_returns_json_error(guest_client):
    response = guest_client.get("/listings", {"type": ["villa"] * 1001})

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")
