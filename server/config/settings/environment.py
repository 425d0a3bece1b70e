import os

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def require_variables(*names: str) -> None:
    """Stop start-up if any of `names` is unset or empty; django-environ accepts an empty value."""
    if missing_names := [name for name in names if not os.environ.get(name, "").strip()]:
        raise ImproperlyConfigured(f"Set the environment variables: {', '.join(missing_names)}.")


require_variables(
    "SECRET_KEY", "PUBLIC_URL", "DATABASE_URL", "REDIS_URL", "EMAIL_URL", "DEFAULT_FROM_EMAIL"
)
