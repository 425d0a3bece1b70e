import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import httpx
from websockets.sync.client import ClientConnection, connect

from dev.deployment.processes import TIMEOUT_SECONDS

# httpx would otherwise load the certificate store again for each of hundreds of clients.
SSL_CONTEXT = httpx.create_ssl_context()


def create_http_client(address: str, token_key: str) -> httpx.Client:
    """Return a client whose requests look as they do behind a proxy that terminates TLS."""
    return httpx.Client(
        base_url=f"http://{address}",
        headers={"Authorization": f"Bearer {token_key}", "X-Forwarded-Proto": "https"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
        verify=SSL_CONTEXT,
    )


def post_chunk(client: httpx.Client, media_id: str, offset: int, chunk: bytes) -> httpx.Response:
    return client.post(
        f"/media/{media_id}/chunks",
        params={"offset": offset},
        headers={"Content-Type": "application/octet-stream"},
        content=chunk,
    )


@contextmanager
def open_socket(address: str, token_key: str) -> Iterator[ClientConnection]:
    with connect(
        f"ws://{address}/ws", proxy=None, open_timeout=TIMEOUT_SECONDS, ping_interval=None
    ) as socket:
        send_frame(socket, "auth", {"token": token_key})
        receive_data(socket, "auth:ok")
        yield socket


def send_frame(socket: ClientConnection, frame_type: str, data: dict[str, Any]) -> None:
    socket.send(json.dumps({"type": frame_type, "data": data}, default=str))


def receive_frame(socket: ClientConnection, timeout_seconds: float) -> tuple[str, Any]:
    """Return the type and data of the next frame. Raise for an error frame."""
    frame = json.loads(socket.recv(timeout_seconds))
    if frame["type"] == "error":
        raise RuntimeError(f"The server refused a frame: {frame['data']}")
    return frame["type"], frame["data"]


def receive_data(socket: ClientConnection, expected_type: str) -> Any:
    """Return the data of the next frame of `expected_type`, skipping frames of other types."""
    while True:
        frame_type, data = receive_frame(socket, TIMEOUT_SECONDS)
        if frame_type == expected_type:
            return data
