"""Checks that stop a development command with one line that names what is missing."""

import shutil
import subprocess

from django.core.management import CommandError
from redis import RedisError

from apps.core.redis import get_redis_client


def check_redis() -> None:
    try:
        get_redis_client().ping()
    except RedisError as error:
        raise CommandError(f"Redis is required at REDIS_URL: {error}") from error


def check_ffmpeg() -> None:
    ffmpeg_path = shutil.which("ffmpeg")
    if ffmpeg_path is None:
        raise CommandError("ffmpeg is required on PATH.")
    filters = subprocess.check_output([ffmpeg_path, "-hide_banner", "-filters"], text=True)  # noqa: S603
    if "zscale" not in filters:
        raise CommandError(f"ffmpeg with the zscale filter is required; {ffmpeg_path} lacks it.")
