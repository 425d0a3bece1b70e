from concurrent.futures import ThreadPoolExecutor
from typing import Any

from channels.db import database_sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

# Threads start on demand. The limit is high so that a request queues for a database connection,
# which has a timeout, and not for a thread, which has none.
MAX_THREAD_COUNT = 1_000


class ThreadPoolHandler(ASGIHandler):
    """Runs a request's middleware, view and renderer in one call on a reusable thread.

    All of them are synchronous. Django's own handler starts a thread for each request, builds a
    database wrapper in it, and switches between that thread and the event loop at every stage.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        self.executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="request")

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # The base method wraps this call in a ThreadSensitiveContext, which starts a thread.
        await self.handle(scope, receive, send)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        # database_sync_to_async returns the thread's connection to the pool after the call.
        get_response = database_sync_to_async(
            self.get_response, thread_sensitive=False, executor=self.executor
        )
        return await get_response(request)
