import subprocess
from collections.abc import Sequence
from pathlib import Path

from apps.media.errors import InvalidMediaError, MediaErrorCode

FFPROBE_TIMEOUT_SECONDS = 30
FFMPEG_TIMEOUT_SECONDS = 900
MAX_ERROR_DETAIL_LENGTH = 500
# ffmpeg exits with this status after it handles SIGINT or SIGTERM.
INTERRUPTED_EXIT_STATUS = 255

# Without the allowlists, an uploaded playlist could make ffmpeg read other files or URLs.
INPUT_ARGUMENTS = ("-protocol_whitelist", "file", "-format_whitelist", "mov,matroska")


def run_ffprobe(source_path: Path, arguments: Sequence[str]) -> str:
    command = ["ffprobe", "-v", "error", *INPUT_ARGUMENTS, *arguments, str(source_path)]
    return _run_command(command, FFPROBE_TIMEOUT_SECONDS)


def run_ffmpeg(source_path: Path, arguments: Sequence[str]) -> None:
    # Without -xerror, a truncated input exits with status 0.
    global_arguments = ("-v", "error", "-nostdin", "-xerror", "-y")
    command = ["ffmpeg", *global_arguments, *INPUT_ARGUMENTS, "-i", str(source_path), *arguments]
    _run_command(command, FFMPEG_TIMEOUT_SECONDS)


def _run_command(command: list[str], timeout_seconds: int) -> str:
    """Return stdout. A process ended by a signal raises CalledProcessError, to be retried."""
    try:
        return subprocess.run(  # noqa: S603 (no argument comes from the uploader)
            command, capture_output=True, errors="replace", timeout=timeout_seconds, check=True
        ).stdout
    except subprocess.CalledProcessError as error:
        if error.returncode < 0 or error.returncode == INTERRUPTED_EXIT_STATUS:
            raise
        detail = f"{command[0]} exited with status {error.returncode}: {error.stderr}"
        raise InvalidMediaError(
            MediaErrorCode.UNREADABLE_FILE, detail[:MAX_ERROR_DETAIL_LENGTH]
        ) from error
