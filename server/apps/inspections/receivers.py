from typing import Any

from django.dispatch import receiver

from apps.inspections.services import cancel_listing_inspections
from apps.listings.models import Listing
from apps.listings.signals import listing_no_longer_for_sale


@receiver(listing_no_longer_for_sale)
def handle_listing_no_longer_for_sale(listing: Listing, **_kwargs: Any) -> None:
    cancel_listing_inspections(listing)
