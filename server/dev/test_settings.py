"""Settings for pytest: production routes and limits, on a database and Redis index of its own."""

from dev.environment import apply_default_environment, offset_redis_database

apply_default_environment()

from config.settings import *  # noqa: E402

SECURE_SSL_REDIRECT = False
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

REDIS_URL = offset_redis_database(REDIS_URL, 1)
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

SMS_BACKEND = "apps.core.tests.fake_sms.FakeSmsBackend"
