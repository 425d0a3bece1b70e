import pytest

from apps.accounts.tests.factories import CoordinatorFactory


@pytest.fixture
def coordinator():
    return CoordinatorFactory()


@pytest.fixture
def coordinator_client(create_client, coordinator):
    return create_client(coordinator)
