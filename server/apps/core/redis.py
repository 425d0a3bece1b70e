from functools import cache

from django.conf import settings
from redis import Redis

REDIS_TIMEOUT_SECONDS = 1


def get_redis_client() -> Redis:
    return _create_client(settings.REDIS_URL)


def build_redis_key(*parts: object) -> str:
    return ":".join(map(str, (settings.REDIS_KEY_PREFIX, *parts)))


@cache
def _create_client(url: str) -> Redis:
    return Redis.from_url(
        url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
    )
