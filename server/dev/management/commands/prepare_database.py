from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from apps.core.redis import get_redis_client
from dev.prerequisites import check_ffmpeg, check_redis


class Command(BaseCommand):
    help = "Check the prerequisites, create the database unless it exists, and migrate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--reset", action="store_true", help="First drop the database and flush Redis."
        )

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        check_redis()
        check_ffmpeg()
        database_name = connection.settings_dict["NAME"]
        try:
            if reset:
                drop_database(database_name)
                get_redis_client().flushdb()
            create_database(database_name)
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f"PostgreSQL with PostGIS is required at DATABASE_URL: {reason}"
            ) from error
        call_command("migrate", verbosity=0)
        settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
        self.stdout.write(f"Database {database_name} is ready.")


def open_connection(database_name: str) -> psycopg.Connection[Any]:
    parameters: dict[str, Any] = connection.get_connection_params() | {"dbname": database_name}
    return psycopg.connect(**parameters, autocommit=True)


def drop_database(name: str) -> None:
    with open_connection("postgres") as server:
        server.execute(
            sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
        )


def create_database(name: str) -> None:
    with open_connection("postgres") as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            # template0 accepts UTF8 even where the cluster's default encoding cannot hold Arabic.
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))
    with open_connection(name) as database:
        database.execute("CREATE EXTENSION IF NOT EXISTS postgis")
