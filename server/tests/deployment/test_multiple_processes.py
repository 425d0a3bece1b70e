from itertools import cycle

import pytest
from django.conf import settings

from apps.accounts.tokens import issue_token
from apps.chat.tests.factories import ConversationFactory
from dev.deployment.clients import (
    create_http_client,
    open_socket,
    post_chunk,
    receive_data,
    send_frame,
)
from dev.deployment.processes import wait_until
from tests.deployment.cluster import CDN_DOMAIN, run_cluster

# The other processes see only committed rows.
pytestmark = pytest.mark.django_db(transaction=True)

VIDEO_PATH = settings.BASE_DIR / "apps/media/tests/samples/portrait.mp4"
CHUNK_SIZE_BYTES = 3000


@pytest.fixture(scope="module")
def cluster(release):
    with run_cluster(release) as cluster:
        yield cluster


@pytest.fixture
def clients(cluster, user):
    """An endless iterator that alternates between the API processes, as a proxy would."""
    first_address, second_address = cluster.api_addresses
    with (
        create_http_client(first_address, issue_token(user)) as first_client,
        create_http_client(second_address, issue_token(user)) as second_client,
    ):
        yield cycle([first_client, second_client])


def upload_video(clients):
    content = VIDEO_PATH.read_bytes()
    response = next(clients).post("/media", json={"kind": "video", "sizeBytes": len(content)})
    media_id = response.json()["id"]
    for offset in range(0, len(content), CHUNK_SIZE_BYTES):
        chunk = content[offset : offset + CHUNK_SIZE_BYTES]
        post_chunk(next(clients), media_id, offset, chunk).raise_for_status()
    wait_until(lambda: next(clients).get(f"/media/{media_id}").json()["state"] != "uploading")
    return next(clients).get(f"/media/{media_id}").json()


def list_keys(bucket):
    return [stored_object.key for stored_object in bucket.objects.all()]


def get_object_key(cdn_url):
    return cdn_url.removeprefix(f"https://{CDN_DOMAIN}/")


def send_message(socket, conversation, text):
    send_frame(socket, "message:send", {"conversationId": conversation.id, "text": text})
    receive_data(socket, "message:new")


def test_upload_across_api_processes_is_served_from_the_bucket(cluster, clients):
    media = upload_video(clients)

    assert media["state"] == "ready"
    content_types = [
        cluster.public_bucket.Object(get_object_key(media[field_name])).content_type
        for field_name in ["url", "lowBitrateUrl", "thumbUrl"]
    ]
    assert content_types == ["video/mp4", "video/mp4", "image/jpeg"]


def test_account_deletion_deletes_the_stored_objects(cluster, clients):
    video_key = get_object_key(upload_video(clients)["url"])
    assert video_key in list_keys(cluster.public_bucket)

    next(clients).delete("/me").raise_for_status()

    wait_until(lambda: video_key not in list_keys(cluster.public_bucket))
    wait_until(lambda: list_keys(cluster.private_bucket) == [])


def test_chat_crosses_api_processes(cluster):
    conversation = ConversationFactory()
    first_address, second_address = cluster.api_addresses
    with (
        open_socket(first_address, issue_token(conversation.seeker)) as seeker_socket,
        open_socket(second_address, issue_token(conversation.advertiser)) as advertiser_socket,
    ):
        send_message(seeker_socket, conversation, "هل العقار متاح؟")
        assert receive_data(advertiser_socket, "message:new")["text"] == "هل العقار متاح؟"

        send_message(advertiser_socket, conversation, "نعم")
        assert receive_data(seeker_socket, "message:new")["text"] == "نعم"
