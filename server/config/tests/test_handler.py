import asyncio
from threading import Barrier

import httpx
import pytest
from django.db import connection
from rest_framework.response import Response

from apps.core.views import HealthView
from config.handler import ThreadPoolHandler


@pytest.fixture
def http_client():
    transport = httpx.ASGITransport(ThreadPoolHandler())
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


async def test_response_passes_through_middleware(http_client):
    response = await http_client.get("/health")

    assert (response.status_code, response.headers["X-Frame-Options"]) == (204, "DENY")


async def test_requests_run_concurrently(http_client, monkeypatch):
    barrier = Barrier(2, timeout=10)
    monkeypatch.setattr(HealthView, "get", lambda view, request: Response(barrier.wait()))

    responses = await asyncio.gather(http_client.get("/health"), http_client.get("/health"))

    assert {response.text for response in responses} == {"0", "1"}


@pytest.mark.django_db(transaction=True)
async def test_failed_request_releases_its_connection(http_client, monkeypatch):
    database_wrappers = []

    def connect_and_raise(view, request):
        database_wrappers.append(connection.cursor().db)
        raise RuntimeError

    monkeypatch.setattr(HealthView, "get", connect_and_raise)

    response = await http_client.get("/health")

    assert response.status_code == 500
    assert [wrapper.connection for wrapper in database_wrappers] == [None]
