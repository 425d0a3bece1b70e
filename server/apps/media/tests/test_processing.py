from datetime import timedelta
from functools import partial
from unittest.mock import Mock, patch

import pytest
from django.utils import timezone

from apps.core.tests.concurrency import run_concurrently
from apps.media.models import Media
from apps.media.renditions.photo import convert_photo
from apps.media.services import processing
from apps.media.services.deletion import delete_media
from apps.media.services.processing import MAX_ATTEMPT_COUNT, process_media, requeue_pending_media
from apps.media.signals import media_processed
from apps.media.tests.factories import MediaFactory
from apps.media.tests.uploads import list_stored_files, receive_sample


@pytest.fixture
def media(user):
    return receive_sample(user)


@pytest.fixture
def receiver():
    receiver = Mock()
    media_processed.connect(receiver)
    yield receiver
    media_processed.disconnect(receiver)


def test_chunks_are_deleted_after_processing(media):
    process_media(media.id)

    assert list_stored_files("private") == []


@pytest.mark.parametrize(
    ("filename", "expected_state"), [("portrait.jpg", "ready"), ("text.jpg", "failed")]
)
def test_signal_carries_the_final_state(user, receiver, filename, expected_state):
    process_media(receive_sample(user, filename).id)

    assert receiver.call_args.kwargs["media"].state == expected_state


def test_repeated_task_does_nothing(media, receiver):
    process_media(media.id)
    process_media(media.id)

    media.refresh_from_db()
    assert (media.state, media.attempt_count, receiver.call_count) == ("ready", 1, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_convert_once(user):
    with patch.object(process_media, "apply_async"):
        media = receive_sample(user)

    with patch.object(processing, "convert_photo", wraps=convert_photo) as convert:
        run_concurrently([partial(process_media, media.id)] * 4)

    assert convert.call_count == 1


def test_nothing_is_written_for_media_deleted_during_conversion(media, receiver):
    def convert_after_deletion(*arguments):
        delete_media(Media.objects.all())
        return convert_photo(*arguments)

    with patch.object(processing, "convert_photo", convert_after_deletion):
        process_media(media.id)

    assert list_stored_files("public") == []
    receiver.assert_not_called()


@pytest.mark.parametrize(
    ("crash_count", "expected_result"),
    [(MAX_ATTEMPT_COUNT - 1, ("ready", "")), (MAX_ATTEMPT_COUNT, ("failed", "processing_failed"))],
)
def test_crashed_conversion_is_retried_up_to_the_limit(media, crash_count, expected_result):
    for _ in range(crash_count):
        crash = patch.object(processing, "convert_photo", side_effect=MemoryError)
        with crash, pytest.raises(MemoryError):
            process_media(media.id)

    process_media(media.id)

    media.refresh_from_db()
    assert (media.state, media.error_code) == expected_result


def test_signal_is_sent_again_after_a_receiver_fails(media, receiver):
    receiver.side_effect = [ConnectionError, None]
    with pytest.raises(ConnectionError):
        process_media(media.id)

    process_media(media.id)

    assert receiver.call_count == 2


def test_requeue_recovers_a_lost_task(media, django_capture_on_commit_callbacks):
    Media.objects.update(queued_at=timezone.now() - timedelta(minutes=1))

    with django_capture_on_commit_callbacks(execute=True):
        requeue_pending_media()

    media.refresh_from_db()
    assert media.state == "ready"


def test_requeue_skips_recent_and_incomplete_uploads(user, django_capture_on_commit_callbacks):
    receive_sample(user)
    MediaFactory(uploading=True)

    with django_capture_on_commit_callbacks() as callbacks:
        requeue_pending_media()

    assert callbacks == []


@pytest.mark.parametrize(("kind", "expected_queue"), [("video", "video"), ("photo", "default")])
def test_only_videos_use_the_video_queue(
    user, django_capture_on_commit_callbacks, kind, expected_queue
):
    with (
        patch.object(process_media, "apply_async") as apply_async,
        django_capture_on_commit_callbacks(execute=True),
    ):
        receive_sample(user, kind=kind)

    assert apply_async.call_args.kwargs["queue"] == expected_queue
