from datetime import timedelta

import pytest
from django.core.files.base import ContentFile
from django.utils import timezone

from apps.listings.tests.factories import ListingFactory
from apps.media.models import Media, MediaTombstone
from apps.media.services.deletion import delete_media, delete_tombstoned_files
from apps.media.services.expiry import expire_media
from apps.media.services.processing import process_media
from apps.media.services.upload import append_chunk
from apps.media.tests.factories import MediaFactory
from apps.media.tests.uploads import list_stored_files, receive_sample


def create_partial_upload(**fields):
    media = MediaFactory(uploading=True, **fields)
    return append_chunk(media, offset=0, content=ContentFile(b"1234"))


def set_media_age(days):
    Media.objects.update(updated_at=timezone.now() - timedelta(days=days))


def test_delete_media_deletes_chunks_and_renditions(user, django_capture_on_commit_callbacks):
    process_media(receive_sample(user).id)
    create_partial_upload()

    with django_capture_on_commit_callbacks(execute=True):
        delete_media(Media.objects.all())

    assert list_stored_files("public") + list_stored_files("private") == []


def test_periodic_task_deletes_files_whose_task_was_lost():
    create_partial_upload()
    delete_media(Media.objects.all())

    delete_tombstoned_files()

    assert list_stored_files("private") == []
    assert not MediaTombstone.objects.exists()


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_unattached_media_expires_after_seven_days(age_days, expected_count):
    MediaFactory()
    set_media_age(age_days)

    expire_media()

    assert Media.objects.count() == expected_count


def test_attached_ready_media_never_expires():
    media = MediaFactory(listing=ListingFactory())
    set_media_age(days=400)

    expire_media()

    media.refresh_from_db()
    assert media.state == "ready"


def test_abandoned_upload_of_a_listing_fails_and_loses_its_chunks():
    media = create_partial_upload(listing=ListingFactory())
    set_media_age(days=8)

    expire_media()
    process_media(media.id)

    media.refresh_from_db()
    assert (media.state, media.error_code) == ("failed", "upload_expired")
    assert list_stored_files("private") == []
