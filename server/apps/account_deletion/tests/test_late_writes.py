"""A request may pass authentication just before its account is deleted or suspended."""

import pytest
from rest_framework.exceptions import AuthenticationFailed

from apps.account_deletion.services import delete_account
from apps.accounts.models import User
from apps.accounts.services import deactivate_user
from apps.inspections.services import create_inspection
from apps.inspections.tests.factories import build_date
from apps.listings.services import add_favourite, update_listing
from apps.listings.tests.factories import ListingFactory
from apps.media.services.upload import create_media


@pytest.fixture
def stale_user(user):
    """An instance that was loaded before the deletion of its account."""
    delete_account(User.objects.get(id=user.id))
    return user


def test_late_favourite_is_refused(stale_user):
    with pytest.raises(AuthenticationFailed):
        add_favourite(ListingFactory(), stale_user)


def test_late_upload_is_refused(stale_user):
    with pytest.raises(AuthenticationFailed):
        create_media(uploader=stale_user, kind="photo", size_bytes=1)


def test_late_inspection_request_is_refused(stale_user):
    with pytest.raises(AuthenticationFailed):
        create_inspection(
            stale_user,
            listing_id=ListingFactory().id,
            preferred_date=build_date(1),
            slot="morning",
            contact_phone=stale_user.phone,
        )


def test_suspended_owner_cannot_resume_a_listing(user):
    listing = ListingFactory(owner=user, status="paused")
    deactivate_user(User.objects.get(id=user.id))

    with pytest.raises(AuthenticationFailed):
        update_listing(listing, status="active")
