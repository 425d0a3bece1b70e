from http import HTTPStatus
from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

from apps.accounts.models import Locale
from apps.listings.models import Listing
from apps.share_links.listing_page import build_listing_page
from apps.share_links.texts import TEXTS


@require_safe
@gzip_page
@cache_control(public=True, max_age=60)
def render_listing_page(request: HttpRequest, listing_id: UUID) -> HttpResponse:
    # The URL selects the language, so that a link preview matches the sender's message.
    locale = Locale.ENGLISH if request.GET.get("lang") == Locale.ENGLISH else Locale.ARABIC
    context: dict[str, object] = {
        "locale": locale.value,
        "texts": TEXTS[locale],
        "app_store_url": settings.APP_STORE_URL,
        "play_store_url": settings.PLAY_STORE_URL,
    }
    listings = Listing.objects.active().select_related("city", "district")
    listing = listings.filter(id=listing_id).first()
    if listing is None:
        return render(request, "share_links/unavailable.html", context, status=HTTPStatus.NOT_FOUND)

    context |= {
        "listing_id": listing_id,
        "page": build_listing_page(request, listing, locale),
        "page_url": f"{settings.PUBLIC_URL}{request.path}?lang={locale}",
    }
    return render(request, "share_links/listing.html", context)
