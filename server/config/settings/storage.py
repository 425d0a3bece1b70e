"""The "public" storage holds renditions; the "private" one holds chunks and reports."""

from pathlib import Path
from typing import Any

from django.core.exceptions import ImproperlyConfigured

from config.settings.application import BASE_DIR
from config.settings.environment import env, require_variables

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(BASE_DIR / ".data")))
MEDIA_ROOT = DATA_DIRECTORY / "public"
MEDIA_URL = "/files/"
STATIC_URL = "/static/"
STORAGES: dict[str, dict[str, Any]] = {
    # allow_overwrite makes a repeated save replace the file, as it does on S3.
    "public": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True},
    },
    "private": {
        "BACKEND": "django.core.files.storage.FileSystemStorage",
        "OPTIONS": {"allow_overwrite": True, "location": DATA_DIRECTORY / "private"},
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
USE_S3 = "S3_PUBLIC_BUCKET" in env or "S3_PRIVATE_BUCKET" in env
if USE_S3:
    require_variables("S3_PUBLIC_BUCKET", "S3_PRIVATE_BUCKET")
    if env.str("S3_PUBLIC_BUCKET") == env.str("S3_PRIVATE_BUCKET"):
        raise ImproperlyConfigured("S3_PRIVATE_BUCKET must differ from S3_PUBLIC_BUCKET.")
    # boto3 reads the endpoint, region and credentials from its own AWS_* variables.
    STORAGES["public"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_PUBLIC_BUCKET"),
            "custom_domain": env.str("CDN_DOMAIN", default=None),
            # A signed URL would expire inside a cached feed.
            "querystring_auth": False,
            # s-maxage bounds how long the CDN serves a rendition after its deletion.
            "object_parameters": {"CacheControl": "max-age=31536000, s-maxage=86400, immutable"},
        },
    }
    STORAGES["private"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {"bucket_name": env.str("S3_PRIVATE_BUCKET")},
    }
