"""Operations that end-to-end tests and benchmarks need and the API does not offer."""

import shutil
from uuid import UUID

from django.apps import apps
from django.conf import settings
from django.core.cache import cache
from django.core.management.color import no_style
from django.db import connection
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from apps.accounts.models import User, UserRole
from apps.core.redis import build_redis_key, get_redis_client
from apps.media.models import Media
from dev.seeding.media import copy_media


@csrf_exempt
@require_POST
def reset_data(request: HttpRequest) -> HttpResponse:
    """Delete every row except cities and districts, and every stored file and Redis key."""
    table_names = [
        model._meta.db_table
        for app in apps.get_app_configs()
        if app.name.startswith("apps.") and app.label != "geo"
        for model in app.get_models()
    ]
    statements = connection.ops.sql_flush(no_style(), table_names, allow_cascade=True)
    connection.ops.execute_sql_flush(statements)
    cache.clear()
    for key in get_redis_client().scan_iter(build_redis_key("*")):
        get_redis_client().delete(key)
    for directory in settings.DATA_DIRECTORY.glob("*/*"):
        shutil.rmtree(directory, ignore_errors=True)
    return HttpResponse(status=204)


@csrf_exempt
@require_POST
def appoint_coordinator(request: HttpRequest, user_id: UUID) -> HttpResponse:
    User.objects.filter(id=user_id).update(role=UserRole.COORDINATOR)
    return HttpResponse(status=204)


@csrf_exempt
@require_POST
def copy_listing_media(request: HttpRequest, listing_id: UUID) -> JsonResponse:
    """Return the ids of unattached copies of a listing's media, which need no transcoding."""
    source_media = Media.objects.filter(listing_id=listing_id)
    media_ids = [copy_media(media, media.uploader).id for media in source_media]
    return JsonResponse(media_ids, safe=False)
