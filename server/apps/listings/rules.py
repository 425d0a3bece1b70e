"""The rules that relate a listing's fields to each other, to its owner and to the map."""

from django.conf import settings
from rest_framework.exceptions import ErrorDetail, ValidationError

from apps.geo.models import City, District
from apps.geo.resolution import resolve_district
from apps.listings.choices import TYPES_WITHOUT_BEDROOMS, ListingPurpose
from apps.listings.models import Listing

PLACEMENT_FIELDS = frozenset({"lat", "lng", "city_id", "district_id"})


def clear_inapplicable_fields(listing: Listing) -> None:
    if listing.purpose != ListingPurpose.RENT:
        listing.rent_period = None
    if listing.type in TYPES_WITHOUT_BEDROOMS:
        listing.bedrooms = None


def validate_fields(listing: Listing) -> None:
    errors = {
        name: ErrorDetail(f"{name} is required for this listing.", "required")
        for name in _list_required_fields(listing)
        if getattr(listing, name) is None
    }
    if listing.bathrooms == 0 and listing.type not in TYPES_WITHOUT_BEDROOMS:
        errors["bathrooms"] = ErrorDetail(
            f"bathrooms must be at least 1 for type {listing.type}.", "min_value"
        )
    if listing.show_phone and not listing.owner.phone:
        errors["show_phone"] = ErrorDetail("The owner has no verified phone.", "phone_required")
    if errors:
        raise ValidationError(errors)


def validate_placement(listing: Listing) -> None:
    # Raises AreaNotCoveredError for exactly the pins that GET /geo/resolve refuses.
    resolve_district(lat=listing.lat, lng=listing.lng)
    cities = City.objects.enabled().covering(lat=listing.lat, lng=listing.lng)
    if not cities.filter(id=listing.city_id).exists():
        message = f"lat {listing.lat}, lng {listing.lng} is outside city {listing.city_id}."
        raise ValidationError({"city_id": message}, "pin_outside_city")
    if not District.objects.filter(id=listing.district_id, city_id=listing.city_id).exists():
        message = f"District {listing.district_id} is not in city {listing.city_id}."
        raise ValidationError({"district_id": message}, "district_outside_city")


def _list_required_fields(listing: Listing) -> list[str]:
    names = []
    if listing.purpose == ListingPurpose.RENT:
        names.append("rent_period")
    if listing.type not in TYPES_WITHOUT_BEDROOMS:
        names += ["bedrooms", "bathrooms"]
    if settings.REQUIRE_AD_LICENSE:
        names.append("ad_license_number")
    return names
