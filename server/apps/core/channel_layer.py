"""A channel layer for groups, on one Redis Pub/Sub subscription for each API process.

channels-redis fits in neither form. Its queue layer takes four round trips for each event, one
event at a time, and falls behind in a busy process. Its Pub/Sub layer reconnects silently, so a
socket cannot tell that it missed events.
"""

import asyncio
import json
from typing import Any
from uuid import uuid4
from weakref import WeakValueDictionary

from channels.layers import BaseChannelLayer
from django.conf import settings
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from apps.core.redis import build_redis_key, get_redis_client

REPLY_TIMEOUT_SECONDS = 15.0

EventQueue = asyncio.Queue[dict[str, Any] | RedisError]


class RedisGroupLayer(BaseChannelLayer):
    """`receive` raises RedisError in every group member once the subscription is lost."""

    extensions = ["groups"]

    def __init__(self) -> None:
        super().__init__()
        self.topic = build_redis_key("events")
        # A queue exists while its channel is in a group or waits in `receive`.
        self.queue_by_channel: WeakValueDictionary[str, EventQueue] = WeakValueDictionary()
        self.queues_by_group: dict[str, set[EventQueue]] = {}
        self.subscription_lock = asyncio.Lock()
        self.listener: asyncio.Task[None] | None = None

    async def new_channel(self, prefix: str = "specific") -> str:
        return f"{prefix}.{uuid4()}"

    async def receive(self, channel: str) -> dict[str, Any]:
        event = await self._get_queue(channel).get()
        if isinstance(event, RedisError):
            raise RedisError(f"The subscription was lost: {event}")
        return event

    async def group_add(self, group: str, channel: str) -> None:
        async with self.subscription_lock:
            if self.listener is None:
                self.listener = asyncio.create_task(self._dispatch_events(await self._subscribe()))
        self.queues_by_group.setdefault(group, set()).add(self._get_queue(channel))

    async def group_discard(self, group: str, channel: str) -> None:
        if queues := self.queues_by_group.pop(group, set()) - {self._get_queue(channel)}:
            self.queues_by_group[group] = queues

    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        await asyncio.to_thread(
            get_redis_client().publish, self.topic, json.dumps([group, message])
        )

    def _get_queue(self, channel: str) -> EventQueue:
        return self.queue_by_channel.setdefault(channel, asyncio.Queue())

    async def _subscribe(self) -> PubSub:
        # A retry would resubscribe without reporting the gap.
        client = Redis.from_url(
            settings.REDIS_URL, socket_timeout=REPLY_TIMEOUT_SECONDS, retry=Retry(NoBackoff(), 0)
        )
        subscription: PubSub = client.pubsub()
        await subscription.subscribe(self.topic)
        # The first reply confirms the subscription.
        await _read_reply(subscription)
        return subscription

    async def _dispatch_events(self, subscription: PubSub) -> None:
        async with subscription:
            try:
                while True:
                    if (reply := await _read_reply(subscription))["type"] == "message":
                        group, event = json.loads(reply["data"])
                        for queue in self.queues_by_group.get(group, ()):
                            queue.put_nowait(event)
            except RedisError as error:
                self.listener = None
                for queue in self.queue_by_channel.values():
                    queue.put_nowait(error)


async def _read_reply(subscription: PubSub) -> Any:
    """Return the next reply. A ping tells an idle connection from a dead one."""
    if reply := await subscription.get_message(timeout=REPLY_TIMEOUT_SECONDS):
        return reply
    await subscription.ping()
    if reply := await subscription.get_message(timeout=REPLY_TIMEOUT_SECONDS):
        return reply
    raise RedisError(f"Redis did not answer a ping within {REPLY_TIMEOUT_SECONDS} s.")
