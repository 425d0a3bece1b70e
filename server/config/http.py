"""The ASGI layer in front of Django, which serves no Range requests and buffers whole bodies."""

from pathlib import Path
from typing import cast

from django.apps import apps
from django.conf import settings
from django.core.handlers.asgi import ASGIHandler
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.routing import Mount, Route, Router
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from apps.core.body_limit import BodyLimitMiddleware

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def build_http_application(django_application: ASGIHandler) -> ASGIApp:
    def limit_body(max_bytes: int) -> ASGIApp:
        return BodyLimitMiddleware(cast(ASGIApp, django_application), max_bytes)

    router = Router(
        routes=[
            *_build_file_mounts(),
            Route("/media/{id}/chunks", limit_body(settings.MAX_CHUNK_BYTES)),
            Route(
                "/inspections/{id}/report",
                limit_body(settings.MAX_REPORT_BYTES + MULTIPART_OVERHEAD_BYTES),
            ),
        ],
        default=limit_body(settings.DATA_UPLOAD_MAX_MEMORY_SIZE),
        redirect_slashes=False,
    )
    return ExceptionMiddleware(router)


def _build_file_mounts() -> list[Mount]:
    static_packages: list[str | tuple[str, str]] = [
        (app.name, "static") for app in apps.get_app_configs() if Path(app.path, "static").is_dir()
    ]
    mounts = [Mount(settings.STATIC_URL, StaticFiles(packages=static_packages))]
    if not settings.USE_S3:
        Path(settings.MEDIA_ROOT).mkdir(parents=True, exist_ok=True)
        mounts.append(Mount(settings.MEDIA_URL, StaticFiles(directory=settings.MEDIA_ROOT)))
    return mounts
