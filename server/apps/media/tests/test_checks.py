from unittest.mock import patch

from apps.media.checks import get_ffmpeg_errors


def test_check_names_a_missing_ffmpeg(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert [error.msg for error in get_ffmpeg_errors()] == [
        "ffmpeg and ffprobe are required on PATH."
    ]


def test_check_names_a_missing_component():
    with patch("subprocess.check_output", return_value="scale libx264"):
        (error,) = get_ffmpeg_errors()

    assert error.msg.startswith("ffmpeg with zscale is required")
