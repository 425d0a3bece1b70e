"""The development entry: production settings with local defaults and fake mail and SMS."""

from corsheaders.defaults import default_headers

from dev.environment import apply_default_environment

apply_default_environment()

from config.settings import *  # noqa: E402

# A phone on the LAN reaches the server by this machine's address, over plain HTTP.
ALLOWED_HOSTS = ["*"]
CSRF_COOKIE_SECURE = False
SESSION_COOKIE_SECURE = False
SECURE_SSL_REDIRECT = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
# gis.W001 asks for GDAL 3.9 to parse untrusted geometry. Development loads only the bundled files.
SILENCED_SYSTEM_CHECKS = ["gis.W001"]

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "x-device-id"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

EMAIL_BACKEND = "dev.outbox.OutboxEmailBackend"
SMS_BACKEND = "dev.outbox.OutboxSmsBackend"

CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "celerybeat-schedule")

# Every local client shares one IP address and signs in to the same few accounts.
RATE_LIMITS = RATE_LIMITS | {
    "code_request_identifier": None,
    "code_request": None,
    "code_verification": None,
    "phone_lookup": None,
    "listing_view": None,
}
