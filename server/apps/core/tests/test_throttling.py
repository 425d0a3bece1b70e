import pytest
from rest_framework.exceptions import Throttled

from apps.core.tests.concurrency import run_concurrently
from apps.core.throttling import enforce_rate_limit


@pytest.fixture(autouse=True)
def _limit_example_scope(set_rate_limit):
    set_rate_limit("example", "5/minute")


def is_allowed(client_key="client", cost=1):
    try:
        enforce_rate_limit("example", client_key, cost)
    except Throttled:
        return False
    return True


def test_concurrent_calls_never_exceed_limit():
    assert sum(run_concurrently([is_allowed] * 40)) == 5


def test_cost_counts_towards_limit():
    assert [is_allowed(cost=3), is_allowed(cost=3)] == [True, False]


def test_clients_are_counted_separately():
    is_allowed("first", cost=5)

    assert is_allowed("second")


def test_calls_are_allowed_while_redis_is_down(settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    assert is_allowed(cost=6)


def test_forwarded_header_does_not_change_client_key(guest_client, set_rate_limit):
    set_rate_limit("code_request", "1/hour")
    guest_client.post("/auth/request-code")

    response = guest_client.post("/auth/request-code", headers={"X-Forwarded-For": "192.0.2.1"})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
