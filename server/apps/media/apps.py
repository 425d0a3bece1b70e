from django.apps import AppConfig
from django.core import checks

from apps.media.checks import get_ffmpeg_errors


class MediaConfig(AppConfig):
    name = "apps.media"

    def ready(self) -> None:
        checks.register(get_ffmpeg_errors)
