from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import ParamSpec, TypeVar

from channels.db import database_sync_to_async

# Frames wait for a database connection in one queue with HTTP requests, which have a thread each.
# With the few threads of asyncio's default executor, a busy API would starve its sockets.
MAX_THREAD_COUNT = 200

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

_executor = ThreadPoolExecutor(MAX_THREAD_COUNT, thread_name_prefix="frame")


async def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    async_function = database_sync_to_async(function, thread_sensitive=False, executor=_executor)
    return await async_function(*args, **kwargs)
