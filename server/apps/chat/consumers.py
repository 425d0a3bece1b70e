import asyncio
import logging
from contextlib import suppress
from typing import Any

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
from apps.chat.frame_threads import run_in_thread
from apps.notifications.frames import get_user_group_name, render_frame

logger = logging.getLogger(__name__)

AUTH_TIMEOUT_SECONDS = 10.0
HEARTBEAT_INTERVAL_SECONDS = 20.0
CLOSE_CODE_TRY_AGAIN = 1013
CLOSE_CODE_UNAUTHORIZED = 4401


class SocketConsumer(AsyncWebsocketConsumer):
    """One device's connection. It closes whenever it may have missed a frame.

    The client then reconnects, refetches and resends, which is the only recovery path.
    """

    def __init__(self) -> None:
        super().__init__()
        self.token_key: str | None = None
        self.group_names: list[str] = []
        self.heartbeat_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            async with asyncio.timeout(AUTH_TIMEOUT_SECONDS) as self.auth_timeout:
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

    async def _authenticate_socket(self, token_key: str) -> None:
        # After a restart all clients reconnect together, so the lookups below may be queued.
        self.auth_timeout.reschedule(None)
        token = await run_in_thread(authenticate_token, token_key)
        self.group_names = [token.group_name, get_user_group_name(token.user_id)]
        for group_name in self.group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)

        # The database is read after the groups are joined, so no event falls between the two.
        for frame in await run_in_thread(render_opening_frames, token_key):
            await self.send(frame)
        self.token_key = token_key
        self.heartbeat_task = asyncio.create_task(self._send_heartbeats())

    async def _send_heartbeats(self) -> None:
        """The app cannot see protocol pings, so it detects a dead connection by these frames."""
        # An ASGI server raises OSError for a send that races the client's disconnection.
        with suppress(OSError):
            while True:
                await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
                await self.send(render_frame("heartbeat", {}))

    async def _release_resources(self) -> None:
        if self.heartbeat_task:
            self.heartbeat_task.cancel()
        for group_name in self.group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)
