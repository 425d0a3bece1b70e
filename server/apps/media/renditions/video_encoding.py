"""The ffmpeg arguments that produce both video renditions and the poster from one decode."""

from dataclasses import dataclass
from pathlib import Path

from apps.media.limits import MAX_VIDEO_DURATION_SECONDS
from apps.media.renditions.output import (
    LOW_BITRATE_VIDEO_FILENAME,
    POSTER_FILENAME,
    VIDEO_FILENAME,
)
from apps.media.renditions.video_probe import VideoProbe


@dataclass(frozen=True, kw_only=True)
class VideoRendition:
    filename: str
    short_edge: int
    crf: int
    max_bitrate: str
    audio_bitrate: str


STANDARD_RENDITION = VideoRendition(
    filename=VIDEO_FILENAME, short_edge=720, crf=21, max_bitrate="3100k", audio_bitrate="96k"
)
LOW_BITRATE_RENDITION = VideoRendition(
    filename=LOW_BITRATE_VIDEO_FILENAME,
    short_edge=480,
    crf=23,
    max_bitrate="900k",
    audio_bitrate="64k",
)

MAX_FRAME_RATE = 30
MAX_ASPECT_RATIO = 21 / 9
HD_SHORT_EDGE = 720
# Without tone mapping, HDR footage (the iPhone default) turns grey.
TONE_MAPPING_FILTERS = (
    "zscale=t=linear:p=bt709:npl=203:agamma=0,format=gbrpf32le,"
    "tonemap=mobius:param=0.5:peak=4.93:desat=0,zscale=t=iec61966-2-1:m=bt709:r=tv"
)
# zscale rejects subsampled frames with an odd dimension.
EVEN_SIZE_FILTER = "crop=trunc(iw/2)*2:trunc(ih/2)*2:0:0"
# JPEG decoders assume the BT.601 matrix at full range.
JPEG_COLOR_FILTERS = (
    "scale=in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc,format=yuvj420p"
)
MP4_OPTIONS = {
    "-c:v": "libx264",
    "-preset": "superfast",
    # The preset disables MB-tree, which recovers most of a slower preset's quality at little cost.
    "-mbtree": "1",
    "-rc-lookahead": "20",
    "-g": "60",
    "-color_range": "tv",
    "-colorspace": "bt709",
    "-color_primaries": "bt709",
    "-color_trc": "bt709",
    "-c:a": "aac",
    "-ac": "2",
    "-map_metadata": "-1",
    "-map_chapters": "-1",
    "-chunk_duration": "500000",
    "-movflags": "+faststart",
    # Bounds the work for an input that declares no duration, and still exceeds the limit.
    "-t": str(MAX_VIDEO_DURATION_SECONDS + 1),
}


def build_encoding_arguments(probe: VideoProbe, output_directory: Path) -> list[str]:
    return [
        *("-filter_complex", _build_filter_graph(probe)),
        *("-map", "[standard]", *_build_mp4_output(STANDARD_RENDITION, probe, output_directory)),
        *("-map", "[low]", *_build_mp4_output(LOW_BITRATE_RENDITION, probe, output_directory)),
        *("-map", "[poster]", "-frames:v", "1", "-q:v", "5", "-update", "1"),
        str(output_directory / POSTER_FILENAME),
    ]


def _build_filter_graph(probe: VideoProbe) -> str:
    # Frames are dropped and scaled first, so that the later filters process fewer pixels.
    shared_filters = [
        f"fps={min(probe.frame_rate or MAX_FRAME_RATE, MAX_FRAME_RATE)}",
        EVEN_SIZE_FILTER,
        _build_missing_color_tags(probe),
        _build_bt709_scaling(probe),
        "format=yuv420p,setsar=1,sidedata=delete",
        "split=3[standard][low_source][poster_source]",
    ]
    return (
        f"[0:{probe.video_stream_index}]{','.join(shared_filters)};"
        f"[low_source]{_build_scaling(LOW_BITRATE_RENDITION, probe)},setsar=1[low];"
        f"[poster_source]trim=end_frame=1,{JPEG_COLOR_FILTERS}[poster]"
    )


def _build_missing_color_tags(probe: VideoProbe) -> str:
    """Return a filter that tags untagged video as players interpret it."""
    if probe.has_color_matrix:
        return "null"
    if probe.is_hdr:
        return "setparams=colorspace=bt2020nc:color_primaries=bt2020"
    matrix = "bt709" if min(probe.width, probe.height) >= HD_SHORT_EDGE else "smpte170m"
    return f"setparams=colorspace={matrix}"


def _build_bt709_scaling(probe: VideoProbe) -> str:
    scaling = _build_scaling(STANDARD_RENDITION, probe)
    if probe.is_hdr:
        return f"{scaling},{TONE_MAPPING_FILTERS}"
    # Converting primaries is slow, and those of BT.601 barely differ from those of BT.709.
    gamut_conversion = ":tin=bt709:t=bt709:p=bt709" if probe.is_wide_gamut else ""
    return f"{scaling}:m=bt709:r=tv{gamut_conversion}"


def _build_scaling(rendition: VideoRendition, probe: VideoProbe) -> str:
    """Return a filter that never upscales and gives the even dimensions of yuv420p."""
    short_edge, long_edge = sorted((probe.width, probe.height))
    factor = min(1, rendition.short_edge / max(short_edge, long_edge / MAX_ASPECT_RATIO))
    width, height = (max(2, round(edge * factor) // 2 * 2) for edge in (probe.width, probe.height))
    # The scale filter converts matrices through RGB, which costs more than both encodes.
    return f"zscale={width}:{height}:f=bicubic"


def _build_mp4_output(
    rendition: VideoRendition, probe: VideoProbe, output_directory: Path
) -> list[str]:
    options = MP4_OPTIONS | {
        "-crf": str(rendition.crf),
        "-maxrate": rendition.max_bitrate,
        "-bufsize": rendition.max_bitrate,
        "-b:a": rendition.audio_bitrate,
    }
    if probe.audio_stream_index is not None:
        options["-map"] = f"0:{probe.audio_stream_index}"
    arguments = [argument for option in options.items() for argument in option]
    return [*arguments, str(output_directory / rendition.filename)]
