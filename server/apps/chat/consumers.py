import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Any, ParamSpec, TypeVar
from uuid import uuid4

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from apps.chat.frame_handlers import (
    authenticate_token,
    handle_frame,
    parse_token_key,
    render_opening_frames,
)
from apps.chat.socket_timeouts import enforce_socket_timeout
from apps.notifications.frames import get_user_group_name, render_frame

logger = logging.getLogger(__name__)

AUTH_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 20.0
HEARTBEAT_TIMEOUT_SECONDS = 30.0
CLOSE_CODE_TRY_AGAIN = 1013
CLOSE_CODE_UNAUTHORIZED = 4401

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class SocketConsumer(AsyncWebsocketConsumer):
    """One device's connection. It closes whenever it may have missed a frame.

    The client then reconnects, refetches and resends, which is the only recovery path. Heartbeats
    travel through a channel-layer group, so they stop if Redis has lost the group memberships.
    """

    def __init__(self) -> None:
        super().__init__()
        self.token_key: str | None = None
        self.group_names: list[str] = []
        self.heartbeat_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            async with enforce_socket_timeout(AUTH_TIMEOUT_SECONDS) as self.timeout:
                await super().__call__(scope, receive, send)
        except AuthenticationFailed:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
        except (OperationalError, RedisError, TimeoutError) as error:
            logger.warning("Closing a socket after %r", error)
            await self.close(CLOSE_CODE_TRY_AGAIN)
        finally:
            await self._release_resources()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token_key is None:
            await self._authenticate_socket(parse_token_key(text_data))
        elif reply := await run_in_thread(handle_frame, self.token_key, text_data):
            await self.send(reply)

    # Channels dispatches an event of type "a.b" to the method a_b.

    async def frame_published(self, event: dict[str, str]) -> None:
        await self.send(event["frame"])

    async def token_revoked(self, event: dict[str, str]) -> None:
        raise AuthenticationFailed

    async def heartbeat_published(self, event: dict[str, str]) -> None:
        self._reset_timeout()
        await self.send(render_frame("heartbeat", {}))

    async def _authenticate_socket(self, token_key: str) -> None:
        # After a restart all clients reconnect together, so the lookups below may be queued.
        self._reset_timeout()
        token = await run_in_thread(authenticate_token, token_key)
        heartbeat_group = f"heartbeat.{uuid4()}"
        self.group_names = [heartbeat_group, token.group_name, get_user_group_name(token.user_id)]
        for group_name in self.group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)

        # The database is read after the groups are joined, so no event falls between the two.
        for frame in await run_in_thread(render_opening_frames, token_key):
            await self.send(frame)
        self.token_key = token_key
        self.heartbeat_task = asyncio.create_task(self._publish_heartbeats(heartbeat_group))
        self._reset_timeout()

    async def _publish_heartbeats(self, group_name: str) -> None:
        # After a RedisError the timeout closes the socket.
        with suppress(RedisError):
            while True:
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
                await self.channel_layer.group_send(group_name, {"type": "heartbeat.published"})

    def _reset_timeout(self) -> None:
        self.timeout.reschedule(asyncio.get_running_loop().time() + HEARTBEAT_TIMEOUT_SECONDS)

    async def _release_resources(self) -> None:
        if self.heartbeat_task:
            self.heartbeat_task.cancel()
        # Memberships that cannot be removed now expire in Redis.
        with suppress(RedisError):
            for group_name in self.group_names:
                await self.channel_layer.group_discard(group_name, self.channel_name)


async def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    # With the default thread_sensitive=True, all sockets of a process would share one thread.
    return await database_sync_to_async(function, thread_sensitive=False)(*args, **kwargs)
