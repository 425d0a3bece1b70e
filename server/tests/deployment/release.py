"""A copy of the server without its development tooling, run on production settings."""

import os
import secrets
import shutil
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

INHERITED_VARIABLES = ["PATH", "HOME", "GDAL_LIBRARY_PATH", "GEOS_LIBRARY_PATH"]


@dataclass(frozen=True)
class Release:
    directory: Path
    environment: dict[str, str]

    def run_command(self, *arguments, **variables):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=self.directory,
            env=self.environment | variables,
            capture_output=True,
            text=True,
            timeout=120,
            check=False,
        )


def build_release(directory):
    for package in ["apps", "config"]:
        ignore_tests = shutil.ignore_patterns("tests")
        shutil.copytree(settings.BASE_DIR / package, directory / package, ignore=ignore_tests)
    shutil.copy(settings.BASE_DIR / "manage.py", directory)
    environment = {name: os.environ[name] for name in INHERITED_VARIABLES if name in os.environ} | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": "https://127.0.0.1",
        "DATABASE_URL": get_test_database_url(),
        "REDIS_URL": settings.REDIS_URL,
        "EMAIL_URL": "dummymail://",
        "DEFAULT_FROM_EMAIL": "no-reply@laqta.example",
        "NUM_PROXIES": "1",
    }
    return Release(directory, environment)


def get_test_database_url():
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"
