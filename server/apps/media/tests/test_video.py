import shutil
import subprocess

import pytest

from apps.media.errors import InvalidMediaError
from apps.media.renditions.video import transcode_video
from apps.media.tests.decoding import read_first_frame, read_streams
from apps.media.tests.uploads import SAMPLE_DIRECTORY, read_sample

MP4_FILENAMES = ("720p.mp4", "480p.mp4")


def generate_matroska(path, source_filter, *encoder_arguments):
    """Write through a pipe, so that the file declares no duration."""
    output_arguments = [*encoder_arguments, "-f", "matroska", "-live", "1", "-"]
    command = ["ffmpeg", "-v", "error", "-f", "lavfi", "-i", source_filter, *output_arguments]
    path.write_bytes(subprocess.check_output(command))
    return path


def read_sizes(output_directory):
    streams = [read_streams(output_directory / filename)["video"] for filename in MP4_FILENAMES]
    return [(stream["width"], stream["height"]) for stream in streams]


@pytest.mark.parametrize(
    ("filename", "expected_sizes"),
    [("portrait.mp4", [(720, 1280), (480, 852)]), ("landscape.mp4", [(640, 360), (640, 360)])],
)
def test_video_is_downscaled_but_never_upscaled(tmp_path, filename, expected_sizes):
    transcode_video(SAMPLE_DIRECTORY / filename, tmp_path)

    assert read_sizes(tmp_path) == expected_sizes


def test_anamorphic_video_keeps_its_display_aspect_ratio(tmp_path):
    source_path = generate_matroska(tmp_path / "source", "color=s=120x120:d=0.2,setsar=2")

    metadata = transcode_video(source_path, tmp_path)

    assert (metadata.width, metadata.height) == (240, 120)


def test_display_p3_video_keeps_its_saturation(tmp_path):
    conversion = "zscale=min=170m:pin=709:tin=709:m=709:t=709:p=smpte432"
    source_filter = f"color=0xC82828:s=64x96:d=0.2,{conversion}"
    tags = ["-color_primaries", "smpte432", "-color_trc", "bt709", "-colorspace", "bt709"]

    transcode_video(generate_matroska(tmp_path / "source", source_filter, *tags), tmp_path)

    color = read_first_frame(tmp_path / "720p.mp4").getpixel((8, 8))
    assert color == pytest.approx((200, 40, 40), abs=8)


@pytest.mark.parametrize(
    "tags",
    [
        pytest.param(["-color_trc", "smpte2084"], id="HDR without a matrix"),
        pytest.param(["-bsf:v", "h264_metadata=matrix_coefficients=0"], id="YUV tagged as RGB"),
    ],
)
def test_video_with_inconsistent_color_tags_is_accepted(tmp_path, tags):
    source_path = generate_matroska(tmp_path / "source", "color=s=64x96:d=0.2", *tags)

    assert transcode_video(source_path, tmp_path).width == 64


def test_moov_box_precedes_the_media_data(tmp_path):
    transcode_video(SAMPLE_DIRECTORY / "moov_at_end.mp4", tmp_path)

    for filename in MP4_FILENAMES:
        content = (tmp_path / filename).read_bytes()
        assert content.index(b"moov") < content.index(b"mdat")


def test_frame_rate_is_capped(tmp_path):
    transcode_video(SAMPLE_DIRECTORY / "variable_frame_rate.mp4", tmp_path)

    assert read_streams(tmp_path / "720p.mp4")["video"]["avg_frame_rate"] == "30/1"


def test_decodable_audio_stream_becomes_stereo_aac(tmp_path):
    transcode_video(SAMPLE_DIRECTORY / "spatial_audio.mov", tmp_path)

    audio_stream = read_streams(tmp_path / "720p.mp4")["audio"]
    assert (audio_stream["codec_name"], audio_stream["channels"]) == ("aac", 2)


def test_renditions_hold_no_location(tmp_path):
    def has_location(content):
        return any(marker in content for marker in (b"loci", b"\xa9xyz", b"location"))

    transcode_video(SAMPLE_DIRECTORY / "gps.mp4", tmp_path)

    assert has_location(read_sample("gps.mp4"))
    assert not any(has_location(path.read_bytes()) for path in tmp_path.iterdir())


def test_long_video_without_a_declared_duration_is_rejected(tmp_path):
    source_path = generate_matroska(tmp_path / "source", "color=s=32x32:r=2:d=120")

    with pytest.raises(InvalidMediaError) as error:
        transcode_video(source_path, tmp_path)

    assert error.value.error_code == "video_too_long"


def test_playlist_that_names_another_file_is_rejected(tmp_path):
    shutil.copy(SAMPLE_DIRECTORY / "landscape.mp4", tmp_path)
    (tmp_path / "source").write_text("ffconcat version 1.0\nfile landscape.mp4\n")

    with pytest.raises(InvalidMediaError) as error:
        transcode_video(tmp_path / "source", tmp_path)

    assert error.value.error_code == "unreadable_file"
