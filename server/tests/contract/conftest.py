from uuid import uuid4

import pytest
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction

from apps.accounts.tests.factories import UserBlockFactory
from apps.accounts.tokens import issue_token
from apps.listings.services import add_favourite
from apps.listings.tests.factories import ListingFactory
from apps.media.tests.factories import MediaFactory
from tests.contract.valid_requests import select_roles


@pytest.fixture(autouse=True)
def _keep_connection_open():
    """As Django's test client does: a closed connection would end the test's transaction."""
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.fixture(autouse=True)
def _lift_rate_limits(settings):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS)


@pytest.fixture(autouse=True)
def _fill_lists(users_by_role, resource_ids):
    """An empty list conforms to any item schema."""
    owner = users_by_role["owner"]
    for traits in [{}, {"video": True}, {"uploading": True}, {"failed": True}]:
        MediaFactory(uploader=owner, listing_id=resource_ids["listing"], **traits)
    add_favourite(ListingFactory(type="shop", purpose="rent", lat=24.9), owner)
    UserBlockFactory(blocker=owner)


@pytest.fixture
def check_case(users_by_role):
    """Return a function that sends a case in its roles, validates it and returns the statuses."""
    headers_by_role = {role: {"X-Device-Id": str(uuid4())} for role in users_by_role}
    for role, user in users_by_role.items():
        if user:
            headers_by_role[role]["Authorization"] = f"Bearer {issue_token(user)}"

    def send_and_roll_back(case, role):
        savepoint_id = transaction.savepoint()
        try:
            response = case.call_and_validate(headers=headers_by_role[role])
            connection.check_constraints()
            return response.status_code
        finally:
            transaction.savepoint_rollback(savepoint_id)

    def check_case(case, roles=None):
        return [send_and_roll_back(case, role) for role in roles or select_roles(case.operation)]

    return check_case
