"""The PostGIS backend, with a health check that recovers from a PostgreSQL restart at once.

With CONN_HEALTH_CHECKS the pool discards one broken connection at a time and sleeps 1, 2, 4, 8 s
in between, so the first requests after a restart time out although PostgreSQL is up.
"""

from typing import Any

from django.contrib.gis.db.backends.postgis import base
from psycopg import OperationalError
from psycopg_pool import ConnectionPool


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: Any) -> Any:
        connection = super().get_new_connection(conn_params)
        # Django opens its maintenance connections without a pool.
        if self.pool is None:
            return connection
        try:
            ConnectionPool.check_connection(connection)
        except OperationalError:
            self.pool.drain()
            self.pool.putconn(connection)
            return super().get_new_connection(conn_params)
        return connection
