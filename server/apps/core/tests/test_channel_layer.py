import asyncio
from uuid import uuid4

import pytest

from apps.core.channel_layer import ShieldedRedisChannelLayer

TIMEOUT_SECONDS = 20


@pytest.fixture
async def layer(settings):
    host = {"address": settings.REDIS_URL, "socket_timeout": TIMEOUT_SECONDS}
    layer = ShieldedRedisChannelLayer(hosts=[host], prefix=uuid4().hex)
    yield layer
    await layer.flush()


async def test_event_survives_the_disconnection_of_the_reading_socket(layer):
    recipient_channel = await layer.new_channel()

    for index in range(20):
        other_socket = asyncio.create_task(layer.receive(await layer.new_channel()))
        await asyncio.sleep(0.01)
        await layer.send(recipient_channel, {"index": index})
        other_socket.cancel()

        event = await asyncio.wait_for(layer.receive(recipient_channel), TIMEOUT_SECONDS)
        assert event == {"index": index}
