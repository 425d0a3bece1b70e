from copy import deepcopy
from uuid import uuid4

import hypothesis
import pytest
from django.apps import apps
from rest_framework.test import APIClient

from apps.accounts.tests.factories import UserFactory
from apps.accounts.tokens import issue_token
from apps.core.tests.fake_sms import FakeSmsBackend
from apps.geo.bundled_cities import create_bundled_cities
from apps.geo.models import City

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_state(db, settings, tmp_path):
    """Give each test the database, empty storages and Redis keys of its own."""
    storages = deepcopy(settings.STORAGES)
    storages["private"]["OPTIONS"]["location"] = tmp_path / "private"
    settings.STORAGES = storages
    settings.MEDIA_ROOT = tmp_path / "public"
    settings.REDIS_KEY_PREFIX = f"test:{uuid4()}"


@pytest.fixture(autouse=True)
def _restore_bundled_cities(db):
    """A transactional test flushes every table, including the rows that migrations created."""
    if not City.objects.exists():
        create_bundled_cities(apps)


@pytest.fixture
def create_client():
    """Return a function that builds the API client of one device, signed in if given a user."""

    def create_client(user=None):
        device_id = uuid4()
        headers = {"X-Device-Id": str(device_id)}
        if user:
            headers["Authorization"] = f"Bearer {issue_token(user, device_id)}"
        return APIClient(headers=headers)

    return create_client


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def guest_client(create_client):
    return create_client()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def sms_outbox():
    FakeSmsBackend.outbox.clear()
    return FakeSmsBackend.outbox


@pytest.fixture
def set_rate_limit(settings):
    def set_rate_limit(scope, rate):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {scope: rate}

    return set_rate_limit
