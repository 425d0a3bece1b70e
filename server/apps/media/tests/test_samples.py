"""Every sample, uploaded in chunks through the API, gives the result in its manifest."""

import json

import pytest

from apps.media.tests.decoding import read_first_frame
from apps.media.tests.uploads import list_stored_files, post_chunk, read_sample

CHUNK_BYTES = 16 * 1024
TOP_COLOR = (200, 40, 40)
BOTTOM_COLOR = (40, 40, 200)
CHANNEL_TOLERANCE = 8


def list_samples(expected_state):
    return [
        pytest.param(sample, id=sample["file"])
        for sample in json.loads(read_sample("manifest.json"))
        if sample["expectedState"] == expected_state
    ]


@pytest.fixture
def upload_sample(user_client, django_capture_on_commit_callbacks):
    def upload_sample(sample):
        content = read_sample(sample["file"])
        body = {"kind": sample["kind"], "sizeBytes": len(content)}
        with django_capture_on_commit_callbacks(execute=True):
            media_id = user_client.post("/media", body).json()["id"]
            for offset in range(0, len(content), CHUNK_BYTES):
                post_chunk(user_client, media_id, offset, content[offset : offset + CHUNK_BYTES])
        return user_client.get(f"/media/{media_id}").json()

    return upload_sample


@pytest.mark.parametrize("sample", list_samples("ready"))
def test_valid_sample_gives_upright_renditions_in_correct_colors(upload_sample, sample):
    media = upload_sample(sample)

    assert media["state"] == "ready"
    paths = list_stored_files("public")
    assert len(paths) == {"photo": 2, "video": 3}[sample["kind"]]
    for frame in map(read_first_frame, paths):
        width, height = frame.size
        top_color = frame.getpixel((width // 2, height // 4))
        bottom_color = frame.getpixel((width // 2, height * 3 // 4))
        assert ("portrait" if height > width else "landscape") == sample["expectedOrientation"]
        assert top_color == pytest.approx(TOP_COLOR, abs=CHANNEL_TOLERANCE)
        assert bottom_color == pytest.approx(BOTTOM_COLOR, abs=CHANNEL_TOLERANCE)


@pytest.mark.parametrize("sample", list_samples("failed"))
def test_invalid_sample_fails_and_leaves_no_files(upload_sample, sample):
    expected_code = "video_too_long" if sample["file"] == "duration_91s.mp4" else "unreadable_file"

    media = upload_sample(sample)

    assert (media["state"], media["errorCode"], media["url"]) == ("failed", expected_code, None)
    assert list_stored_files("public") + list_stored_files("private") == []
