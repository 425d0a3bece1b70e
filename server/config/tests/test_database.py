from contextlib import ExitStack

import pytest
from django.db import connection

from apps.accounts.models import User
from apps.core.tests.concurrency import run_concurrently

POOLED_CONNECTION_COUNT = 10


def break_pooled_connections():
    with ExitStack() as stack:
        for _ in range(POOLED_CONNECTION_COUNT):
            stack.enter_context(connection.pool.connection())
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
        )


@pytest.mark.django_db(transaction=True)
def test_first_query_succeeds_after_every_pooled_connection_breaks():
    break_pooled_connections()

    assert run_concurrently([User.objects.count]) == [0]
