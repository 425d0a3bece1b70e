from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from celery.exceptions import OperationalError
from django.db.models import F

from apps.accounts.models import OneTimeCode
from apps.accounts.tasks import delete_stale_codes, send_code
from apps.core.tests.concurrency import run_concurrently

EMAIL = "name@example.com"


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def backdate_codes(**duration):
    OneTimeCode.objects.update(
        expires_at=F("expires_at") - timedelta(**duration),
        request_window_ends_at=F("request_window_ends_at") - timedelta(**duration),
    )


@pytest.fixture
def post_concurrently(create_client):
    def post_concurrently(path, body, request_count):
        clients = [create_client() for _ in range(request_count)]
        return run_concurrently([partial(client.post, path, body) for client in clients])

    return post_concurrently


@pytest.mark.parametrize("typed_code", ["048217", "٠٤٨٢١٧", " 048 217 ", "\u202d048-217\u202c"])
def test_code_notations_match(monkeypatch, receive_code, verify_code, typed_code):
    monkeypatch.setattr("apps.accounts.tasks.get_random_string", lambda *_: "048217")
    receive_code(EMAIL)

    assert verify_code(EMAIL, typed_code).status_code == 200


def test_codes_are_random(receive_code):
    assert len({receive_code(EMAIL) for _ in range(4)}) > 1


def test_code_digest_depends_on_secret_key(receive_code, verify_code, settings):
    code = receive_code(EMAIL)
    settings.SECRET_KEY = "another-key"

    assert verify_code(EMAIL, code).json()["code"] == "invalid_code"


def test_code_is_single_use(receive_code, verify_code):
    code = receive_code(EMAIL)
    verify_code(EMAIL, code)

    assert verify_code(EMAIL, code).json()["code"] == "code_expired"


def test_code_expires_after_five_minutes(receive_code, verify_code):
    code = receive_code(EMAIL)
    backdate_codes(minutes=5)

    assert verify_code(EMAIL, code).json()["code"] == "code_expired"


def test_code_is_bound_to_its_identifier(receive_code, verify_code):
    assert verify_code("other@example.com", receive_code(EMAIL)).status_code == 422


def test_new_request_invalidates_previous_code(post_code_request, receive_code, verify_code):
    code = receive_code(EMAIL)
    with patch("apps.accounts.codes.send_code"):
        post_code_request(EMAIL)

    assert verify_code(EMAIL, code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(receive_code, verify_code, failure_count, expected_status):
    code = receive_code(EMAIL)
    for _ in range(failure_count):
        verify_code(EMAIL, build_wrong_code(code))

    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_get_five_attempts(receive_code, post_concurrently):
    body = {"identifier": EMAIL, "code": build_wrong_code(receive_code(EMAIL))}

    responses = post_concurrently("/auth/verify", body, request_count=16)

    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "code_attempts_exceeded": 11}


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_sign_in_once(receive_code, post_concurrently):
    body = {"identifier": EMAIL, "code": receive_code(EMAIL)}

    responses = post_concurrently("/auth/verify", body, request_count=8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_five_codes(post_concurrently):
    responses = post_concurrently("/auth/request-code", {"identifier": EMAIL}, request_count=12)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}


def test_sign_in_does_not_reset_request_limit(sign_in, post_code_request):
    for _ in range(5):
        sign_in(EMAIL)

    response = post_code_request(EMAIL)

    assert response.status_code == 429
    assert 0 < int(response["Retry-After"]) <= 3600


def test_request_limit_resets_after_an_hour(post_code_request):
    for _ in range(5):
        post_code_request(EMAIL)
    backdate_codes(hours=1)

    assert post_code_request(EMAIL).status_code == 204


def test_broker_failure_spends_no_request(post_code_request):
    with patch("apps.accounts.codes.send_code") as task:
        task.delay.side_effect = OperationalError
        response = post_code_request(EMAIL)

    assert (response.status_code, OneTimeCode.objects.get().request_count) == (503, 0)


def test_requests_are_limited_per_ip_address(post_code_request, set_rate_limit):
    set_rate_limit("code_request", "1/hour")
    post_code_request(EMAIL)

    assert post_code_request("other@example.com").status_code == 429


def test_redelivered_task_sends_nothing_after_sign_in(sign_in, mailoutbox):
    sign_in(EMAIL)

    send_code(EMAIL, "en")

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(("age_minutes", "expected_row_count"), [(30, 1), (61, 0)])
def test_stale_code_outlives_its_request_window(receive_code, age_minutes, expected_row_count):
    receive_code(EMAIL)
    backdate_codes(minutes=age_minutes)

    delete_stale_codes()

    assert OneTimeCode.objects.count() == expected_row_count
