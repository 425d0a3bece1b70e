from functools import partial

import pytest

from apps.core.tests.concurrency import run_concurrently
from apps.listings.models import Listing
from apps.media.models import Media, MediaState
from apps.media.signals import media_processed
from apps.media.tests.factories import MediaFactory
from apps.notifications.models import Notification


def finish_processing(media, state=MediaState.READY):
    Media.objects.filter(id=media.id).update(state=state)
    media.state = state
    media_processed.send(Media, media=media)


def get_status():
    return Listing.objects.get().status


@pytest.fixture
def pending_photo(user):
    return MediaFactory(uploader=user, uploading=True)


@pytest.fixture
def pending_video(user):
    return MediaFactory(uploader=user, video=True, uploading=True)


def test_listing_with_ready_media_is_active_at_once(post_listing):
    assert post_listing().json()["status"] == "active"


def test_listing_is_processing_until_all_media_is_ready(post_listing, pending_photo, pending_video):
    post_listing([pending_photo, pending_video])

    finish_processing(pending_photo)
    assert get_status() == "processing"

    finish_processing(pending_video)
    assert get_status() == "active"


def test_removing_failed_media_activates_the_listing(
    post_listing, patch_listing, pending_video, user
):
    photo = MediaFactory(uploader=user)
    post_listing([photo, pending_video])
    finish_processing(pending_video, MediaState.FAILED)
    assert get_status() == "processing"

    patch_listing(Listing.objects.get(), mediaIds=[photo.id])

    assert get_status() == "active"


@pytest.mark.parametrize("status", ["paused", "removed"])
def test_processing_does_not_reactivate(post_listing, pending_photo, status):
    post_listing([pending_photo])
    Listing.objects.update(status=status)

    finish_processing(pending_photo)

    assert get_status() == status


def test_resume_waits_for_pending_media(post_listing, patch_listing, pending_photo):
    post_listing([pending_photo])
    patch_listing(Listing.objects.get(), status="paused")

    patch_listing(Listing.objects.get(), status="active")

    assert get_status() == "processing"


def test_edit_with_a_ready_photo_keeps_the_listing_active(
    own_listing, patch_listing, pending_video
):
    patch_listing(own_listing, mediaIds=[own_listing.media.get().id, pending_video.id])

    assert get_status() == "active"


def test_edit_without_a_ready_photo_hides_the_listing_until_one_is_ready(
    own_listing, patch_listing, pending_photo
):
    patch_listing(own_listing, mediaIds=[pending_photo.id])
    assert get_status() == "processing"

    finish_processing(pending_photo)
    assert get_status() == "active"


def test_owner_is_notified_once_when_the_listing_goes_live(post_listing, pending_photo, user):
    listing_id = post_listing([pending_photo]).json()["id"]

    finish_processing(pending_photo)
    finish_processing(pending_photo)

    assert Notification.objects.values_list("recipient", "kind", "body", "path").get() == (
        user.id,
        "listing_active",
        "شقة للبيع في العليا",
        f"/listings/{listing_id}",
    )


def test_owner_is_notified_once_about_failed_media(post_listing, pending_photo, pending_video):
    post_listing([pending_photo, pending_video])

    finish_processing(pending_photo, MediaState.FAILED)
    finish_processing(pending_video, MediaState.FAILED)

    assert Notification.objects.get().kind == "listing_media_failed"


def test_unattached_media_notifies_nobody(pending_photo):
    finish_processing(pending_photo, MediaState.FAILED)

    assert not Notification.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_publish_racing_the_media_workers_activates_once(post_listing, user):
    photos = MediaFactory.create_batch(8, uploader=user, uploading=True)
    workers = [partial(finish_processing, photo) for photo in photos]

    run_concurrently([partial(post_listing, photos), *workers])

    assert (get_status(), Notification.objects.count()) == ("active", 1)
