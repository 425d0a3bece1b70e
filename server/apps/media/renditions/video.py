from pathlib import Path

from PIL import Image

from apps.media.errors import InvalidMediaError, MediaErrorCode
from apps.media.limits import MAX_VIDEO_DURATION_SECONDS, MAX_VIDEO_PIXELS
from apps.media.renditions.ffmpeg import run_ffmpeg
from apps.media.renditions.output import POSTER_FILENAME, VIDEO_FILENAME, RenditionMetadata
from apps.media.renditions.placeholder import encode_blurhash
from apps.media.renditions.video_encoding import build_encoding_arguments
from apps.media.renditions.video_probe import VideoProbe, probe_video


def transcode_video(source_path: Path, output_directory: Path) -> RenditionMetadata:
    """Write a 720p and a 480p fast-start MP4 and a first-frame poster to output_directory."""
    source_probe = probe_video(source_path)
    _check_limits(source_probe)
    run_ffmpeg(source_path, build_encoding_arguments(source_probe, output_directory))

    # The source may declare a wrong duration or none, as WebM recordings do.
    output_probe = probe_video(output_directory / VIDEO_FILENAME)
    _check_limits(output_probe)
    with Image.open(output_directory / POSTER_FILENAME) as poster:
        return RenditionMetadata(
            width=output_probe.width,
            height=output_probe.height,
            blurhash=encode_blurhash(poster),
            duration_s=max(1, round(output_probe.duration_seconds or 0)),
        )


def _check_limits(probe: VideoProbe) -> None:
    if probe.duration_seconds and probe.duration_seconds > MAX_VIDEO_DURATION_SECONDS:
        raise InvalidMediaError(
            MediaErrorCode.VIDEO_TOO_LONG,
            f"duration_seconds {probe.duration_seconds} exceeds {MAX_VIDEO_DURATION_SECONDS}",
        )
    if probe.width * probe.height > MAX_VIDEO_PIXELS:
        raise InvalidMediaError(
            MediaErrorCode.RESOLUTION_TOO_HIGH,
            f"size {probe.width}x{probe.height} exceeds MAX_VIDEO_PIXELS {MAX_VIDEO_PIXELS}",
        )
