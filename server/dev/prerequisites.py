"""Checks that stop a development command with one line that names what is missing."""

from django.core.management import CommandError
from redis import RedisError

from apps.core.redis import get_redis_client
from apps.media.checks import get_ffmpeg_errors


def check_redis() -> None:
    try:
        get_redis_client().ping()
    except RedisError as error:
        raise CommandError(f"Redis is required at REDIS_URL: {error}") from error


def check_ffmpeg() -> None:
    if errors := get_ffmpeg_errors():
        raise CommandError(errors[0].msg)
