"""A copy of the server without its development tooling, run on production settings."""

import os
import secrets
import shutil
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path
from typing import IO
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from dev.deployment.processes import HOST, Process

INHERITED_VARIABLES = ["PATH", "HOME", "GDAL_LIBRARY_PATH", "GEOS_LIBRARY_PATH"]


@dataclass(frozen=True)
class Release:
    directory: Path
    environment: dict[str, str]
    log_file: IO[str] | None = None

    def run_command(self, *arguments: str, **variables: str) -> subprocess.CompletedProcess[str]:
        return subprocess.run(  # noqa: S603
            [sys.executable, "manage.py", *arguments],
            cwd=self.directory,
            env=self.environment | variables,
            capture_output=True,
            text=True,
            timeout=120,
            check=False,
        )

    def build_process(self, module: str, *arguments: str, port: int | None = None) -> Process:
        return Process(
            [sys.executable, "-m", module, *arguments],
            port=port,
            cwd=self.directory,
            env=self.environment,
            stdout=self.log_file,
            stderr=self.log_file,
        )

    def build_api_process(self, port: int) -> Process:
        options = [f"--host={HOST}", f"--port={port}", "--lifespan=off", "--no-access-log"]
        return self.build_process("uvicorn", "config.asgi:application", *options, port=port)

    def build_worker_process(self, queue: str, concurrency: int = 1) -> Process:
        options = [f"--queues={queue}", f"--hostname={queue}", f"--concurrency={concurrency}"]
        return self.build_process("celery", "--app=config", "worker", "--pool=threads", *options)


def build_release(directory: Path) -> Release:
    for package in ["apps", "config"]:
        ignore_tests = shutil.ignore_patterns("tests")
        shutil.copytree(settings.BASE_DIR / package, directory / package, ignore=ignore_tests)
    shutil.copy(settings.BASE_DIR / "manage.py", directory)
    environment = {name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ} | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": "https://127.0.0.1",
        "DATABASE_URL": _get_database_url(),
        "REDIS_URL": settings.REDIS_URL,
        "EMAIL_URL": "dummymail://",
        "DEFAULT_FROM_EMAIL": "no-reply@laqta.example",
        "NUM_PROXIES": "1",
    }
    return Release(directory, environment)


def _get_database_url() -> str:
    """Return the URL of the database that this process uses, which pytest renames."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"
