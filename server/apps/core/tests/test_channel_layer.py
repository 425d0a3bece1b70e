import asyncio
from contextlib import suppress
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from redis import RedisError

from apps.core import channel_layer
from apps.core.redis import get_redis_client

TIMEOUT_SECONDS = 20
CLIENT_NAME = uuid4().hex


@pytest.fixture
async def layer(settings):
    settings.REDIS_URL += f"{'&' if '?' in settings.REDIS_URL else '?'}client_name={CLIENT_NAME}"
    layer = channel_layer.RedisGroupLayer()
    yield layer
    if layer.listener:
        layer.listener.cancel()
        with suppress(asyncio.CancelledError):
            await layer.listener


def receive_event(layer, channel):
    return asyncio.wait_for(layer.receive(channel), TIMEOUT_SECONDS)


def disconnect_subscription():
    for client in get_redis_client().client_list("pubsub"):
        if client["name"] == CLIENT_NAME:
            get_redis_client().client_kill_filter(client["id"])


async def test_event_reaches_only_the_members_of_its_group(layer):
    await layer.group_add("own", "channel")

    await layer.group_send("other", {"type": "other"})
    await layer.group_send("own", {"type": "own"})

    assert await receive_event(layer, "channel") == {"type": "own"}


async def test_discarded_channel_leaves_no_state(layer):
    await layer.group_add("group", "channel")

    await layer.group_discard("group", "channel")

    assert (layer.queues_by_group, dict(layer.queue_by_channel)) == ({}, {})


async def test_lost_subscription_fails_every_member(layer):
    for name in ["first", "second"]:
        await layer.group_add(name, name)

    disconnect_subscription()

    for name in ["first", "second"]:
        with pytest.raises(RedisError):
            await receive_event(layer, name)


async def test_idle_subscription_stays_open(layer, monkeypatch):
    await layer.group_add("group", "channel")
    monkeypatch.setattr(channel_layer, "REPLY_TIMEOUT_SECONDS", 1)
    await asyncio.sleep(2.5)

    await layer.group_send("group", {"type": "example"})

    assert await receive_event(layer, "channel") == {"type": "example"}


async def test_unanswered_ping_fails_the_members(layer, monkeypatch):
    await layer.group_add("group", "channel")
    monkeypatch.setattr(channel_layer, "REPLY_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(channel_layer.PubSub, "ping", AsyncMock())

    with pytest.raises(RedisError):
        await receive_event(layer, "channel")
