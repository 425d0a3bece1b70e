import json
from unittest.mock import AsyncMock, Mock

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from django.db import OperationalError
from redis import RedisError
from rest_framework.test import APIClient

from apps.chat import consumers
from apps.chat.tests.socket_client import TIMEOUT_SECONDS, SocketClient

pytestmark = pytest.mark.django_db(transaction=True)


@database_sync_to_async
def sign_out(socket):
    APIClient(headers={"Authorization": f"Bearer {socket.token_key}"}).post("/auth/sign-out")


@pytest.mark.parametrize(
    "first_frame",
    [
        json.dumps({"type": "auth", "data": {"token": "unknown"}}),
        json.dumps({"type": "auth", "data": {}}),
        json.dumps({"type": "message:send", "data": {"text": "Hello"}}),
        "not JSON",
    ],
)
async def test_first_frame_must_authenticate(open_socket, first_frame):
    socket = await open_socket()

    await socket.send_to(first_frame)

    assert await socket.receive_close_code() == 4401


async def test_socket_without_auth_frame_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTH_TIMEOUT_SECONDS", 0.2)

    socket = await open_socket()

    assert await socket.receive_close_code() == 1013


async def test_sign_out_closes_socket(open_socket, user):
    socket = await open_socket(user)

    await sign_out(socket)

    assert await socket.receive_close_code() == 4401


async def test_sign_out_keeps_other_devices_connected(open_socket, user, conversation):
    other_socket = await open_socket(user)
    await sign_out(await open_socket(user))

    await other_socket.send_message(conversation, "Still here")

    assert (await other_socket.receive_data("message:new"))["text"] == "Still here"


async def test_revoked_token_cannot_send_if_revocation_event_is_lost(open_socket, conversation):
    socket = await open_socket(conversation.seeker)
    await database_sync_to_async(conversation.seeker.auth_tokens.all().delete)()

    await socket.send_message(conversation)

    assert await socket.receive_close_code() == 4401


async def test_idle_socket_receives_heartbeats(open_socket, user, monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    socket = await open_socket(user)

    assert await socket.receive_frame() == {"type": "heartbeat", "data": {}}


async def test_redis_failure_closes_socket(open_socket, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "receive", AsyncMock(side_effect=RedisError))

    socket = await open_socket()

    assert await socket.receive_close_code() == 1013


async def test_database_failure_closes_socket_unacknowledged(
    open_socket, conversation, monkeypatch
):
    socket = await open_socket(conversation.seeker)
    monkeypatch.setattr(
        "apps.chat.services.create_notification", Mock(side_effect=OperationalError)
    )

    await socket.send_message(conversation)

    assert await socket.receive_output(TIMEOUT_SECONDS) == {"type": "websocket.close", "code": 1013}


async def test_unknown_path_is_refused():
    socket = SocketClient("/unknown")

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.close()

    assert not is_connected
