"""Rate limits on atomic Redis counters. DRF's own throttles read and then write, so they race."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import TYPE_CHECKING

from django.conf import settings
from redis import RedisError
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from apps.core.redis import build_redis_key, get_redis_client

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)

WINDOWS = {"minute": timedelta(minutes=1), "hour": timedelta(hours=1), "day": timedelta(days=1)}


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


def get_rate_limit(scope: str) -> RateLimit | None:
    rate = settings.RATE_LIMITS[scope]
    if rate is None:
        return None
    max_count, window_name = rate.split("/")
    return RateLimit(int(max_count), WINDOWS[window_name])


def enforce_rate_limit(scope: str, client_key: object, cost: int = 1) -> None:
    """Add `cost` to the client's count, and raise Throttled past settings.RATE_LIMITS[scope].

    While Redis is unreachable every call is allowed, so that its outage does not stop the API.
    """
    limit = get_rate_limit(scope)
    if limit is None:
        return

    key = build_redis_key("rate_limit", scope, client_key)
    pipeline = get_redis_client().pipeline(transaction=True)
    pipeline.set(key, 0, ex=limit.window, nx=True)
    pipeline.incrby(key, cost)
    pipeline.ttl(key)
    try:
        _, count, remaining_seconds = pipeline.execute()
    except RedisError as error:
        logger.warning("Rate limit %s was not enforced: %s", scope, error)
        return
    if count > limit.max_count:
        raise Throttled(wait=max(remaining_seconds, 1))


class ScopedThrottle(BaseThrottle):
    """Limits a view that sets `throttle_scope`, for each user or each guest's IP address."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if scope := getattr(view, "throttle_scope", None):
            enforce_rate_limit(scope, request.user.pk or self.get_ident(request))
        return True
