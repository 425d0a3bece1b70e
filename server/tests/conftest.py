import pytest

from apps.accounts.tests.factories import CoordinatorFactory, UserFactory
from apps.chat.tests.factories import MessageFactory
from apps.inspections.tests.factories import InspectionRequestFactory
from apps.listings.tests.factories import ListingFactory
from apps.media.tests.factories import MediaFactory


@pytest.fixture(autouse=True)
def _configure_app_links(settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"
    settings.ANDROID_CERT_FINGERPRINTS = ["AA:01"]


@pytest.fixture
def users_by_role():
    return {
        "guest": None,
        "other_user": UserFactory(),
        "owner": UserFactory(),
        "coordinator": CoordinatorFactory(),
    }


@pytest.fixture
def resource_ids(users_by_role):
    owner = users_by_role["owner"]
    listing = ListingFactory(owner=owner, show_phone=True)
    resources = {
        "owner": owner,
        "listing": listing,
        "paused_listing": ListingFactory(owner=owner, show_phone=True, status="paused"),
        "photo": MediaFactory(uploader=owner),
        "upload": MediaFactory(uploader=owner, uploading=True),
        "failed_upload": MediaFactory(uploader=owner, failed=True),
        "conversation": MessageFactory(conversation__listing=listing).conversation,
        "inspection": InspectionRequestFactory(requester=owner),
        "finished_inspection": InspectionRequestFactory(requester=owner, status="inspected"),
    }
    return {name: resource.id for name, resource in resources.items()}
