"""Settings for Playwright: development settings on a separate database, Redis index and disk."""

import os
from pathlib import Path

from dev.environment import offset_redis_database

os.environ["DATA_DIRECTORY"] = str(Path(__file__).resolve().parent.parent / ".data" / "e2e")

from dev.settings import *

ROOT_URLCONF = "dev.e2e_urls"
DATABASES["default"]["NAME"] += "_e2e"
RATE_LIMITS["listing_creation"] = None

REDIS_URL = offset_redis_database(REDIS_URL, 2)
CELERY_BROKER_URL = REDIS_URL
