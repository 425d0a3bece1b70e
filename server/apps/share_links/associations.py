"""The files that iOS and Android fetch before they let the app open this host's /l/ links."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_TEAM_ID:
        raise Http404("APPLE_TEAM_ID is not set.")
    app = {"appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_ID}"], "components": [{"/": "/l/*"}]}
    return JsonResponse({"applinks": {"details": [app]}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERT_FINGERPRINTS:
        raise Http404("ANDROID_CERT_FINGERPRINTS is not set.")
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
