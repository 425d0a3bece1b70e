import json
from contextlib import contextmanager
from itertools import cycle
from uuid import uuid4

import httpx
import pytest
from django.conf import settings
from websockets.sync.client import connect

from apps.accounts.tokens import issue_token
from apps.chat.tests.factories import ConversationFactory
from tests.deployment.cluster import CDN_DOMAIN, TIMEOUT_SECONDS, run_cluster, wait_until

# The other processes see only committed rows.
pytestmark = pytest.mark.django_db(transaction=True)

VIDEO_PATH = settings.BASE_DIR / "apps/media/tests/samples/portrait.mp4"
CHUNK_SIZE_BYTES = 3000


@pytest.fixture(scope="module")
def cluster(release):
    with run_cluster(release) as cluster:
        yield cluster


@pytest.fixture
def call_next_api(cluster, user):
    """Return a function that sends each request to the other API process, as a proxy would."""
    addresses = cycle(cluster.api_addresses)
    headers = {"Authorization": f"Bearer {issue_token(user)}", "X-Forwarded-Proto": "https"}
    with httpx.Client(headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False) as client:

        def call_next_api(method, path, **options):
            response = client.request(method, f"http://{next(addresses)}{path}", **options)
            return response.json() if response.raise_for_status().content else None

        yield call_next_api


def upload_video(call_next_api):
    content = VIDEO_PATH.read_bytes()
    media = call_next_api("POST", "/media", json={"kind": "video", "sizeBytes": len(content)})
    for offset in range(0, len(content), CHUNK_SIZE_BYTES):
        call_next_api(
            "POST",
            f"/media/{media['id']}/chunks?offset={offset}",
            content=content[offset : offset + CHUNK_SIZE_BYTES],
            headers={"Content-Type": "application/octet-stream"},
        )
    wait_until(lambda: call_next_api("GET", f"/media/{media['id']}")["state"] != "uploading")
    return call_next_api("GET", f"/media/{media['id']}")


def list_keys(bucket):
    return [stored_object.key for stored_object in bucket.objects.all()]


def get_object_key(cdn_url):
    return cdn_url.removeprefix(f"https://{CDN_DOMAIN}/")


@contextmanager
def open_socket(address, user):
    with connect(f"ws://{address}/ws", proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        socket.send(json.dumps({"type": "auth", "data": {"token": issue_token(user)}}))
        receive_frame(socket, "auth:ok")
        yield socket


def send_message(socket, conversation, text):
    data = {"id": str(uuid4()), "conversationId": str(conversation.id), "text": text}
    socket.send(json.dumps({"type": "message:send", "data": data}))
    receive_frame(socket, "message:new")


def receive_frame(socket, frame_type):
    while (frame := json.loads(socket.recv(TIMEOUT_SECONDS)))["type"] != frame_type:
        assert frame["type"] != "error", frame
    return frame["data"]


def test_upload_across_api_processes_is_served_from_the_bucket(cluster, call_next_api):
    media = upload_video(call_next_api)

    assert media["state"] == "ready"
    content_types = [
        cluster.public_bucket.Object(get_object_key(media[field_name])).content_type
        for field_name in ["url", "lowBitrateUrl", "thumbUrl"]
    ]
    assert content_types == ["video/mp4", "video/mp4", "image/jpeg"]


def test_account_deletion_deletes_the_stored_objects(cluster, call_next_api):
    video_key = get_object_key(upload_video(call_next_api)["url"])
    assert video_key in list_keys(cluster.public_bucket)

    call_next_api("DELETE", "/me")

    wait_until(lambda: video_key not in list_keys(cluster.public_bucket))
    wait_until(lambda: list_keys(cluster.private_bucket) == [])


def test_chat_crosses_api_processes(cluster):
    conversation = ConversationFactory()
    with (
        open_socket(cluster.api_addresses[0], conversation.seeker) as seeker_socket,
        open_socket(cluster.api_addresses[1], conversation.advertiser) as advertiser_socket,
    ):
        send_message(seeker_socket, conversation, "هل العقار متاح؟")
        assert receive_frame(advertiser_socket, "message:new")["text"] == "هل العقار متاح؟"

        send_message(advertiser_socket, conversation, "نعم")
        assert receive_frame(seeker_socket, "message:new")["text"] == "نعم"
