import httpx
import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import storages
from starlette.requests import Request
from starlette.responses import Response

from config.http import build_http_application


async def consume_body(scope, receive, send):
    await Request(scope, receive).body()
    await Response(status_code=204)(scope, receive, send)


@pytest.fixture
def http_client():
    transport = httpx.ASGITransport(build_http_application(consume_body))
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


async def test_public_file_supports_range_requests(http_client):
    name = storages["public"].save("video.mp4", ContentFile(b"0123456789"))

    response = await http_client.get(storages["public"].url(name), headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")
    assert response.headers["Content-Type"] == "video/mp4"


@pytest.mark.parametrize("path", ["/files/report.pdf", "/files/%2e%2e/private/report.pdf"])
async def test_private_file_is_not_served(http_client, path):
    storages["private"].save("report.pdf", ContentFile(b"%PDF"))

    assert (await http_client.get(path)).status_code == 404


async def test_admin_stylesheet_is_served(http_client):
    assert (await http_client.get("/static/admin/css/base.css")).status_code == 200


@pytest.mark.parametrize(
    ("path", "size_bytes", "expected_status"),
    [
        ("/listings", 64 * 1024, 204),
        ("/listings", 64 * 1024 + 1, 413),
        ("/media/1/chunks", 4 * 1024 * 1024, 204),
        ("/media/1/chunks", 4 * 1024 * 1024 + 1, 413),
        ("/inspections/1/report", 20_000_000, 204),
        ("/inspections/1/report", 20_100_000, 413),
    ],
)
async def test_body_limit_depends_on_route(http_client, path, size_bytes, expected_status):
    response = await http_client.post(path, content=bytes(size_bytes))

    assert response.status_code == expected_status


async def test_endless_body_is_refused_with_api_error(http_client):
    async def generate_body():
        while True:
            yield bytes(1024)

    response = await http_client.post("/listings", content=generate_body())

    assert response.json()["code"] == "payload_too_large"


async def test_declared_oversized_body_is_refused_unread(http_client):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"{")
        yield b"{"

    headers = {"Content-Length": "200000000"}
    response = await http_client.post("/listings", content=generate_body(), headers=headers)

    assert (response.status_code, read_chunks) == (413, [])


@pytest.mark.parametrize("path", ["/files/%00", f"/files/{'x' * 5000}"], ids=["nul", "long"])
async def test_impossible_file_name_is_not_found(http_client, path):
    assert (await http_client.get(path)).status_code == 404
