from functools import partial
from unittest.mock import patch
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from kombu.exceptions import OperationalError

from apps.core.tests.concurrency import run_concurrently
from apps.media.limits import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES
from apps.media.models import Media
from apps.media.services.processing import process_media
from apps.media.storage import concatenate_chunks
from apps.media.tests.factories import MediaFactory
from apps.media.tests.uploads import list_stored_files, post_chunk, read_sample


@pytest.fixture
def media(user):
    return MediaFactory(uploader=user, uploading=True, size_bytes=10)


def test_repeated_create_returns_the_received_bytes(user_client):
    body = {"id": str(uuid4()), "kind": "video", "sizeBytes": 10}
    user_client.post("/media", body)
    post_chunk(user_client, body["id"], 0, b"1234")

    response = user_client.post("/media", body)

    assert response.json()["receivedBytes"] == 4
    assert Media.objects.count() == 1


def test_create_rejects_the_id_of_another_uploader(user_client):
    media = MediaFactory()

    body = {"id": media.id, "kind": media.kind, "sizeBytes": media.size_bytes}

    assert user_client.post("/media", body).status_code == 409


@pytest.mark.parametrize(
    ("kind", "size_bytes", "expected_status"),
    [
        ("photo", MAX_PHOTO_BYTES, 201),
        ("photo", MAX_PHOTO_BYTES + 1, 422),
        ("video", MAX_VIDEO_BYTES, 201),
        ("video", MAX_VIDEO_BYTES + 1, 422),
        ("video", -1, 422),
    ],
)
def test_create_limits_the_size(user_client, kind, size_bytes, expected_status):
    response = user_client.post("/media", {"kind": kind, "sizeBytes": size_bytes})

    assert response.status_code == expected_status


@settings(max_examples=15, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(chunks=st.lists(st.binary(min_size=1, max_size=200), min_size=1, max_size=6))
def test_chunks_concatenate_to_the_original(user, user_client, tmp_path, chunks):
    media = MediaFactory(uploader=user, uploading=True, size_bytes=sum(map(len, chunks)))
    offset = 0
    for chunk in chunks:
        offset = post_chunk(user_client, media.id, offset, chunk).json()["receivedBytes"]

    concatenate_chunks(media, tmp_path / "original")

    assert (tmp_path / "original").read_bytes() == b"".join(chunks)


def test_largest_chunk_is_stored_privately(user, user_client, settings):
    media = MediaFactory(uploader=user, uploading=True, size_bytes=MAX_PHOTO_BYTES)

    post_chunk(user_client, media.id, 0, bytes(settings.MAX_CHUNK_BYTES))

    stored_sizes = [path.stat().st_size for path in list_stored_files("private")]
    assert stored_sizes == [settings.MAX_CHUNK_BYTES]
    assert list_stored_files("public") == []


@pytest.mark.parametrize("offset", [0, 5])
def test_chunk_at_another_offset_conflicts(user_client, media, offset):
    post_chunk(user_client, media.id, 0, b"1234")

    response = post_chunk(user_client, media.id, offset, b"5678")

    assert (response.status_code, response.json()["code"]) == (409, "offset_mismatch")


@pytest.mark.parametrize("content", [b"", bytes(11)])
def test_empty_or_excess_chunk_is_rejected(user_client, media, content):
    response = post_chunk(user_client, media.id, 0, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_chunk_size")


def test_chunk_after_the_last_conflicts(user_client, media):
    post_chunk(user_client, media.id, 0, bytes(10))

    assert post_chunk(user_client, media.id, 10, b"1").status_code == 409


def test_restarted_media_accepts_a_new_upload(user, user_client):
    content = read_sample("portrait.jpg")
    media = MediaFactory(uploader=user, failed=True, size_bytes=len(content), attempt_count=3)

    user_client.post(f"/media/{media.id}/restart")
    post_chunk(user_client, media.id, 0, content)
    process_media(media.id)

    media.refresh_from_db()
    assert (media.state, media.error_code) == ("ready", "")


def test_restarted_empty_file_fails_again(user, user_client):
    media = MediaFactory(uploader=user, failed=True, size_bytes=0)

    user_client.post(f"/media/{media.id}/restart")
    process_media(media.id)

    media.refresh_from_db()
    assert media.state == "failed"


def test_restart_leaves_ready_media_unchanged(user, user_client):
    media = MediaFactory(uploader=user)

    assert user_client.post(f"/media/{media.id}/restart").json()["state"] == "ready"


def test_media_is_hidden_from_other_users(user_client):
    media = MediaFactory(uploading=True)

    assert user_client.get(f"/media/{media.id}").status_code == 404
    assert post_chunk(user_client, media.id, 0, b"1").status_code == 404


def test_uploaded_bytes_are_throttled(user, user_client, set_rate_limit):
    set_rate_limit("uploaded_bytes", "150000/day")
    media = MediaFactory(uploader=user, uploading=True, size_bytes=200_000)

    assert post_chunk(user_client, media.id, 0, bytes(100_000)).status_code == 200
    assert post_chunk(user_client, media.id, 100_000, bytes(100_000)).status_code == 429


def test_ready_video_has_urls_on_the_requested_host(user, user_client):
    media = MediaFactory(uploader=user, video=True)

    body = user_client.get(f"/media/{media.id}").json()

    assert [body["url"], body["lowBitrateUrl"], body["thumbUrl"]] == [
        f"http://testserver/files/renditions/{media.storage_id}/{filename}"
        for filename in ("720p.mp4", "480p.mp4", "poster.jpg")
    ]


@pytest.mark.django_db(transaction=True)
def test_concurrent_copies_of_a_chunk_are_stored_once(create_client, user, media):
    requests = [partial(post_chunk, create_client(user), media.id, 0, b"1234") for _ in range(4)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


@pytest.mark.django_db(transaction=True)
def test_last_chunk_is_accepted_while_the_broker_is_down(user_client, media):
    with patch.object(process_media, "apply_async", side_effect=OperationalError):
        response = post_chunk(user_client, media.id, 0, bytes(10))

    media.refresh_from_db()
    assert response.status_code == 200
    assert media.queued_at is not None
