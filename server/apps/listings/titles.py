from apps.listings.models import Listing, ListingPurpose, ListingType
from apps.notifications.texts import LocalizedText

ARABIC_TYPE_NAMES: dict[str, str] = {
    ListingType.APARTMENT: "شقة",
    ListingType.VILLA: "فيلا",
    ListingType.DUPLEX: "دوبلكس",
    ListingType.LAND: "أرض",
    ListingType.SHOP: "محل",
}
ARABIC_PURPOSE_NAMES: dict[str, str] = {
    ListingPurpose.SALE: "للبيع",
    ListingPurpose.RENT: "للإيجار",
}


def build_listing_title(listing: Listing) -> LocalizedText:
    """Return a title such as "Villa for sale in Al Narjis"."""
    arabic_offer = f"{ARABIC_TYPE_NAMES[listing.type]} {ARABIC_PURPOSE_NAMES[listing.purpose]}"
    return LocalizedText(
        ar=f"{arabic_offer} في {listing.district.name_ar}",
        en=f"{listing.get_type_display()} for {listing.purpose} in {listing.district.name_en}",
    )
