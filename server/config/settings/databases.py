from typing import Any

from config.settings.environment import env

DATABASES: dict[str, dict[str, Any]] = {
    "default": env.db_url("DATABASE_URL", engine="config.database"),
}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    # ASGI runs each request in its own thread, so only a pool bounds the connection count.
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=20),
        # The app abandons a request after 15 s.
        "timeout": 15,
        # Restarts the pool's exponential backoff, which would otherwise double a long outage.
        "reconnect_timeout": 5,
    },
    # JIT compilation takes longer than any of this API's queries. The default
    # random_page_cost models a spinning disk, and prefers a table scan to a covering index.
    options="-c jit=off -c random_page_cost=1.1",
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
GDAL_LIBRARY_PATH: str | None = env.str("GDAL_LIBRARY_PATH", default=None)
GEOS_LIBRARY_PATH: str | None = env.str("GEOS_LIBRARY_PATH", default=None)

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX = "laqta"
CHANNEL_LAYERS = {"default": {"BACKEND": "apps.core.channel_layer.RedisGroupLayer"}}
