from uuid import uuid4

import pytest
from rest_framework.exceptions import ValidationError

from apps.listings.tests.factories import ListingFactory
from apps.media.models import Media
from apps.media.services.attachment import attach_media
from apps.media.services.deletion import delete_listing_media
from apps.media.services.processing import process_media
from apps.media.tests.factories import MediaFactory
from apps.media.tests.uploads import receive_sample


@pytest.fixture
def listing(user):
    return ListingFactory(owner=user)


def set_media(listing, media_items):
    media_ids = [media.id for media in media_items]
    attach_media(listing_id=listing.id, uploader=listing.owner, media_ids=media_ids)


def test_media_takes_the_order_of_its_ids(user, listing):
    first_photo, second_photo = MediaFactory.create_batch(2, uploader=user)
    set_media(listing, [first_photo, second_photo])

    set_media(listing, [second_photo, first_photo])

    assert list(listing.media.all()) == [second_photo, first_photo]


@pytest.mark.parametrize(
    ("photo_count", "video_count", "expected_code"),
    [(0, 1, "photo_required"), (16, 0, "too_many_photos"), (1, 2, "too_many_videos")],
)
def test_counts_are_limited(user, listing, photo_count, video_count, expected_code):
    photos = MediaFactory.create_batch(photo_count, uploader=user)
    videos = MediaFactory.create_batch(video_count, uploader=user, video=True)

    with pytest.raises(ValidationError) as error:
        set_media(listing, photos + videos)

    assert error.value.get_codes() == {"media_ids": [expected_code]}


@pytest.mark.parametrize(
    "build_media",
    [
        pytest.param(lambda user: Media(id=uuid4()), id="missing"),
        pytest.param(lambda user: MediaFactory(), id="another uploader"),
        pytest.param(
            lambda user: MediaFactory(uploader=user, listing=ListingFactory(owner=user)),
            id="another listing",
        ),
    ],
)
def test_unattachable_media_is_rejected(user, listing, build_media):
    with pytest.raises(ValidationError) as error:
        set_media(listing, [build_media(user)])

    assert error.value.get_codes() == {"media_ids": ["unknown_media"]}


def test_repeated_id_is_rejected(user, listing):
    with pytest.raises(ValidationError) as error:
        set_media(listing, [MediaFactory(uploader=user)] * 2)

    assert error.value.get_codes() == {"media_ids": ["duplicate_media"]}


def test_replaced_media_is_deleted_once_its_replacement_is_ready(user, listing):
    replaced_media = MediaFactory(uploader=user, listing=listing)
    replacement = receive_sample(user)

    set_media(listing, [replacement])
    assert Media.objects.contains(replaced_media)

    process_media(replacement.id)
    assert not Media.objects.contains(replaced_media)


def test_media_replaced_by_ready_media_is_deleted_at_once(user, listing):
    replaced_media = MediaFactory(uploader=user, listing=listing)

    set_media(listing, [MediaFactory(uploader=user)])

    assert not Media.objects.contains(replaced_media)


def test_delete_listing_media_includes_replaced_media(user, listing):
    MediaFactory(uploader=user, listing=listing)
    set_media(listing, [MediaFactory(uploader=user, uploading=True)])

    delete_listing_media(listing.id)

    assert not Media.objects.exists()
