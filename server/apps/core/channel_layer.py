import asyncio
from typing import Any

from channels_redis.core import RedisChannelLayer


class ShieldedRedisChannelLayer(RedisChannelLayer):  # type: ignore[misc]
    """Completes a read from Redis even if the socket that started it disconnects.

    One socket at a time reads for all sockets of a process. Cancelling its read would drop the
    event that Redis has just popped, although that event's recipient is still connected.
    """

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.reads_by_channel: dict[str, asyncio.Task[Any]] = {}

    async def receive_single(self, channel: str) -> Any:
        if channel not in self.reads_by_channel:
            self.reads_by_channel[channel] = asyncio.create_task(super().receive_single(channel))
        # Cancelling asyncio.wait leaves the read running, for the next socket to take over.
        await asyncio.wait([self.reads_by_channel[channel]])
        return self.reads_by_channel.pop(channel).result()
