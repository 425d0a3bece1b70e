from dataclasses import dataclass
from typing import Any

from django.http import HttpRequest

from apps.accounts.models import Locale
from apps.geo.models import City, District
from apps.listings.models import Listing
from apps.listings.titles import build_listing_title
from apps.media.models import MediaKind, MediaState
from apps.media.serializers import MediaSerializer
from apps.share_links.texts import TEXTS


@dataclass(frozen=True, kw_only=True)
class ListingPage:
    """All that the template receives. It omits the description, which may hold a phone number."""

    title: str
    purpose: str
    price: str
    rent_period: str
    location: str
    facts: list[tuple[str, str]]
    ad_license_number: str | None
    video: dict[str, Any] | None
    photos: list[dict[str, Any]]

    @property
    def summary(self) -> str:
        price = f"{self.price} {self.rent_period}".strip()
        return " · ".join([price, *(f"{label}: {value}" for label, value in self.facts)])


def build_listing_page(request: HttpRequest, listing: Listing, locale: Locale) -> ListingPage:
    texts = TEXTS[locale]
    district = _get_name(listing.district, locale)
    ready_media = listing.media.filter(state=MediaState.READY)
    media = MediaSerializer(ready_media, many=True, context={"request": request}).data
    return ListingPage(
        title=build_listing_title(listing).translate(locale),
        purpose=texts[listing.purpose],
        price=texts["price"].format(amount=listing.price_sar),
        rent_period=texts[listing.rent_period] if listing.rent_period else "",
        location=texts["location"].format(district=district, city=_get_name(listing.city, locale)),
        facts=_list_facts(listing, texts),
        ad_license_number=listing.ad_license_number,
        video=next((item for item in media if item["kind"] == MediaKind.VIDEO), None),
        photos=[item for item in media if item["kind"] == MediaKind.PHOTO],
    )


def _get_name(area: City | District, locale: Locale) -> str:
    return area.name_en if locale == Locale.ENGLISH else area.name_ar


def _list_facts(listing: Listing, texts: dict[str, str]) -> list[tuple[str, str]]:
    facts = [(texts["area"], texts["area_value"].format(area=listing.area_m2))]
    if listing.bedrooms is not None:
        facts.append((texts["bedrooms"], str(listing.bedrooms or texts["studio"])))
    if listing.bathrooms:
        facts.append((texts["bathrooms"], str(listing.bathrooms)))
    return facts
