import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from redis import RedisError

_active_timeouts: set[asyncio.Timeout] = set()


@asynccontextmanager
async def enforce_socket_timeout(delay_seconds: float) -> AsyncIterator[asyncio.Timeout]:
    """An `asyncio.timeout` that also expires when any socket of this process loses Redis.

    One socket at a time reads from Redis for all of them, so the others would not see the failure.
    """
    async with asyncio.timeout(delay_seconds) as timeout:
        _active_timeouts.add(timeout)
        try:
            yield timeout
        except RedisError:
            for other_timeout in _active_timeouts - {timeout}:
                if not other_timeout.expired():
                    other_timeout.reschedule(asyncio.get_running_loop().time())
            raise
        finally:
            _active_timeouts.remove(timeout)
