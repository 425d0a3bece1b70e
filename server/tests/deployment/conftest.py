import pytest

from dev.deployment.release import build_release


@pytest.fixture(scope="session")
def release(tmp_path_factory, django_db_setup):
    return build_release(tmp_path_factory.mktemp("release"))
