import shutil
import subprocess
from typing import Any

from django.core.checks import CheckMessage, Error

# Component -> the ffmpeg option that lists it.
REQUIRED_FFMPEG_COMPONENTS = {"zscale": "-filters", "libx264": "-encoders"}


def get_ffmpeg_errors(**_kwargs: Any) -> list[CheckMessage]:
    ffmpeg_path = shutil.which("ffmpeg")
    if ffmpeg_path is None or shutil.which("ffprobe") is None:
        return [Error("ffmpeg and ffprobe are required on PATH.", id="media.E001")]
    return [
        Error(f"ffmpeg with {component} is required; {ffmpeg_path} lacks it.", id="media.E002")
        for component, list_option in REQUIRED_FFMPEG_COMPONENTS.items()
        if component not in _list_components(ffmpeg_path, list_option)
    ]


def _list_components(ffmpeg_path: str, list_option: str) -> list[str]:
    command = [ffmpeg_path, "-hide_banner", list_option]
    return subprocess.check_output(command, text=True).split()  # noqa: S603 (fixed arguments)
