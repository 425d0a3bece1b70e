import json
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path
from typing import Any

from apps.media.errors import InvalidMediaError, MediaErrorCode
from apps.media.renditions.ffmpeg import run_ffprobe

# An iPhone's default audio stream can be spatial audio, for which ffmpeg has no decoder.
AUDIO_CODEC_PREFIXES = ("aac", "opus", "vorbis", "mp3", "pcm_", "amr_", "ac3", "eac3", "alac")
HDR_TRANSFERS = ("arib-std-b67", "smpte2084")
WIDE_GAMUT_PRIMARIES = ("smpte431", "smpte432", "bt2020")


@dataclass(frozen=True)
class VideoProbe:
    """A video's properties. Width and height are as displayed: rotated, with square pixels."""

    video_stream_index: int
    audio_stream_index: int | None
    width: int
    height: int
    frame_rate: Fraction | None
    duration_seconds: float | None
    has_color_matrix: bool
    is_hdr: bool
    is_wide_gamut: bool


def probe_video(source_path: Path) -> VideoProbe:
    report = json.loads(run_ffprobe(source_path, ["-of", "json", "-show_format", "-show_streams"]))
    video_stream = next(filter(_is_video_stream, report["streams"]), None)
    if video_stream is None:
        raise InvalidMediaError(MediaErrorCode.UNREADABLE_FILE, "file has no video stream")
    audio_stream = next(filter(_is_decodable_audio_stream, report["streams"]), None)
    duration = report["format"].get("duration")
    width, height = _get_display_size(video_stream)
    return VideoProbe(
        video_stream_index=video_stream["index"],
        audio_stream_index=audio_stream["index"] if audio_stream else None,
        width=width,
        height=height,
        frame_rate=_parse_ratio(video_stream["r_frame_rate"]),
        duration_seconds=float(duration) if duration else None,
        has_color_matrix=_has_color_matrix(video_stream),
        is_hdr=video_stream.get("color_transfer") in HDR_TRANSFERS,
        is_wide_gamut=video_stream.get("color_primaries") in WIDE_GAMUT_PRIMARIES,
    )


def _is_video_stream(stream: dict[str, Any]) -> bool:
    return (
        stream.get("codec_type") == "video"
        and min(stream["width"], stream["height"]) > 0
        and not stream["disposition"]["attached_pic"]
    )


def _is_decodable_audio_stream(stream: dict[str, Any]) -> bool:
    return str(stream.get("codec_name")).startswith(AUDIO_CODEC_PREFIXES)


def _has_color_matrix(stream: dict[str, Any]) -> bool:
    matrix = stream.get("color_space")
    # An encoder that leaves the tag at zero declares the RGB matrix for YUV pixels.
    is_mistagged = matrix == "gbr" and stream.get("pix_fmt", "").startswith("yuv")
    return matrix not in (None, "reserved") and not is_mistagged


def _get_display_size(stream: dict[str, Any]) -> tuple[int, int]:
    sample_aspect_ratio = _parse_ratio(stream.get("sample_aspect_ratio", "1:1")) or 1
    width, height = max(1, round(stream["width"] * sample_aspect_ratio)), stream["height"]
    rotation = sum(entry.get("rotation", 0) for entry in stream.get("side_data_list", []))
    return (height, width) if rotation % 180 == 90 else (width, height)


def _parse_ratio(text: str) -> Fraction | None:
    """Parse "30000/1001" or "4:3". ffprobe writes a zero term for an unknown ratio."""
    numerator, denominator = map(int, text.replace(":", "/").split("/"))
    return Fraction(numerator, denominator) if numerator and denominator else None
