"""Development values for the environment variables that config.settings reads."""

import os
from urllib.parse import urlsplit

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "insecure-development-key",
    "PUBLIC_URL": f"http://localhost:{os.environ.get('API_PORT', '8000')}",
    "DATABASE_URL": "postgres:///laqta",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Laqta <no-reply@laqta.example>",
}
REDIS_DATABASE_COUNT = 16


def apply_default_environment() -> None:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)


def offset_redis_database(redis_url: str, offset: int) -> str:
    """Return the URL of the database `offset` indexes after that of `redis_url`."""
    url = urlsplit(redis_url)
    database_index = (int(url.path.strip("/") or 0) + offset) % REDIS_DATABASE_COUNT
    return url._replace(path=f"/{database_index}").geturl()
