"""Production settings, read from the environment. docs/deployment.md lists the variables."""

import os
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
from django.core.exceptions import ImproperlyConfigured

from config.environment import env, require_variables

# Makes Django's generic classes, such as ModelAdmin[User], subscriptable at run time.
django_stubs_ext.monkeypatch()

require_variables(
    "SECRET_KEY", "PUBLIC_URL", "DATABASE_URL", "REDIS_URL", "EMAIL_URL", "DEFAULT_FROM_EMAIL"
)

BASE_DIR = Path(__file__).resolve().parent.parent

# Security

# env.str would read a key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])
CSRF_COOKIE_SECURE = True
SESSION_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# At 0 the X-Forwarded-* headers are ignored, so a client cannot choose its own throttle key.
NUM_PROXIES: int = env.int("NUM_PROXIES", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if NUM_PROXIES else None

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# Application

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.gis",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "apps.core",
    "apps.accounts",
    "apps.geo",
    "apps.media",
    "apps.notifications",
    "apps.listings",
    "apps.chat",
    "apps.inspections",
    "apps.moderation",
    "apps.account_deletion",
    "apps.share_links",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]
TIME_ZONE = "Asia/Riyadh"
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}},
}

# PostgreSQL and Redis

DATABASES: dict[str, dict[str, Any]] = {
    "default": env.db_url("DATABASE_URL", engine="django.contrib.gis.db.backends.postgis"),
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    # ASGI runs each request in its own thread, so only a pool bounds the connection count.
    pool={"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=20)},
    # JIT compilation takes longer than any of this API's queries. The default
    # random_page_cost models a spinning disk, and prefers a table scan to a covering index.
    options="-c jit=off -c random_page_cost=1.1",
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
GDAL_LIBRARY_PATH: str | None = env.str("GDAL_LIBRARY_PATH", default=None)
GEOS_LIBRARY_PATH: str | None = env.str("GEOS_LIBRARY_PATH", default=None)

REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX = "laqta"
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # socket_timeout must exceed the layer's 5 s blocking read, or idle sockets disconnect.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_timeout": 15, "max_connections": 2000}],
            # All sockets of a process share one queue, which drops events past its capacity.
            "capacity": 20_000,
        },
    },
}

# Celery

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
# With these two, the task of a killed worker is delivered again. Tasks must be idempotent.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "delete-stale-codes": {"task": "apps.accounts.tasks.delete_stale_codes", "schedule": 3600},
    "delete_expired_view_records": {
        "task": "apps.listings.tasks.delete_expired_view_records",
        "schedule": timedelta(hours=1),
    },
    "requeue_unpublished_notifications": {
        "task": "apps.notifications.tasks.requeue_unpublished_notifications",
        "schedule": timedelta(seconds=30),
    },
    "queue_due_reminders": {
        "task": "apps.notifications.tasks.queue_due_reminders",
        "schedule": timedelta(minutes=1),
    },
    "delete_expired_notifications": {
        "task": "apps.notifications.tasks.delete_expired_notifications",
        "schedule": timedelta(hours=1),
    },
    "requeue_pending_media": {
        "task": "apps.media.services.processing.requeue_pending_media",
        "schedule": timedelta(seconds=20),
    },
    "delete_tombstoned_files": {
        "task": "apps.media.services.deletion.delete_tombstoned_files",
        "schedule": timedelta(minutes=5),
    },
    "expire_media": {
        "task": "apps.media.services.expiry.expire_media",
        "schedule": timedelta(hours=1),
    },
}

# Files: "public" holds renditions; "private" holds chunks, originals and reports.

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

# Mail and SMS

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

SMPP_URL: str = env.str("SMPP_URL", default="")
SMS_BACKEND = "apps.core.smpp.SmppBackend" if SMPP_URL else ""
SMS_SENDER_ID: str = env.str("SMS_SENDER_ID", default="Laqta")
# Anyone can request a code, so SMS to further countries is opt-in: it invites toll fraud.
SMS_PHONE_PREFIXES: list[str] = env.list("SMS_PHONE_PREFIXES", default=["+966"])

# Shared links

APP_ID: str = env.str("APP_ID", default="sa.laqta.app")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])
APP_STORE_URL: str = env.str("APP_STORE_URL", default="")
PLAY_STORE_URL: str = env.str("PLAY_STORE_URL", default="")

# API

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024
MAX_CHUNK_BYTES = 4 * 1024 * 1024
MAX_REPORT_BYTES = 20 * 1000 * 1000

REQUIRE_AD_LICENSE: bool = env.bool("REQUIRE_AD_LICENSE", default=False)

# Scope -> "<count>/<minute|hour|day>", or None for no limit.
RATE_LIMITS: dict[str, str | None] = {
    "code_request_identifier": "5/hour",
    "code_request": "120/hour",
    "code_verification": "600/hour",
    "phone_lookup": "120/hour",
    "listing_view": "3000/hour",
    "uploaded_bytes": "20_000_000_000/day",
    "listing_creation": "200/day",
    "message": "300/minute",
    "abuse_report": "30/day",
    "inspection_request": "30/day",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["apps.core.throttling.ScopedThrottle"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsers.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "apps.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "apps.core.exception_handler.handle_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}
SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Laqta API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "DEFAULT_GENERATOR_CLASS": "apps.chat.schema.SocketSchemaGenerator",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "AbuseReason": "apps.moderation.models.AbuseReason",
        "DevicePlatform": "apps.notifications.models.DevicePlatform",
        "InspectionActor": "apps.inspections.transitions.InspectionActor",
        "InspectionSlot": "apps.inspections.models.InspectionSlot",
        "InspectionStatus": "apps.inspections.transitions.InspectionStatus",
        "NotificationKind": "apps.notifications.models.NotificationKind",
        "ListingPurpose": "apps.listings.choices.ListingPurpose",
        "ListingStatus": "apps.listings.choices.ListingStatus",
        "ListingType": "apps.listings.choices.ListingType",
        "OwnerSettableStatus": "apps.listings.serializers.write.OWNER_SETTABLE_STATUSES",
        "RentPeriod": "apps.listings.choices.RentPeriod",
        "UserRole": "apps.accounts.models.UserRole",
        "MediaErrorCode": "apps.media.errors.MediaErrorCode",
        "MediaKind": "apps.media.models.MediaKind",
        "MediaState": "apps.media.models.MediaState",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "apps.core.schema.add_error_responses",
    ],
}
