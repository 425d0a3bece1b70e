"""Every write to a listing. Each one locks the listing's row first, so they run one at a time."""

from apps.listings.services.activation import apply_processed_media
from apps.listings.services.engagement import add_favourite, record_view, remove_favourite
from apps.listings.services.publishing import create_listing, pause_owner_listings, update_listing
from apps.listings.services.removal import erase_user_listing_data, remove_listing

__all__ = [
    "add_favourite",
    "apply_processed_media",
    "create_listing",
    "erase_user_listing_data",
    "pause_owner_listings",
    "record_view",
    "remove_favourite",
    "remove_listing",
    "update_listing",
]
