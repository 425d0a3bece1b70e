from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.listings.models import Listing, ListingPurpose, ListingStatus, ListingViewRecord
from apps.listings.services.engagement import remove_all_favourites
from apps.listings.services.locking import lock_listing, lock_listings
from apps.listings.signals import listing_no_longer_for_sale
from apps.media.services.deletion import delete_listing_media, delete_media


@transaction.atomic
def remove_listing(listing: Listing) -> None:
    """Mark the listing removed and delete its media. Favourites and chats keep the row."""
    lock_listing(listing)
    if listing.status != ListingStatus.REMOVED:
        delete_listing_media(listing.id)
        _mark_removed([listing])


@transaction.atomic
def erase_user_listing_data(user: User) -> None:
    """Remove the user's listings, media, favourites and view records, and the texts they wrote."""
    listing_ids = user.listings.values("id").union(user.favourites.values("listing_id"))
    lock_listings(Listing.objects.filter(id__in=listing_ids))

    delete_media(user.uploaded_media.all())
    _mark_removed(list(Listing.objects.owned_by(user)))
    user.listings.update(description="", ad_license_number=None, show_phone=False)
    remove_all_favourites(user)
    ListingViewRecord.objects.filter(viewer_id=user.id).delete()


def _mark_removed(listings: list[Listing]) -> None:
    for listing in listings:
        listing.status = ListingStatus.REMOVED
        listing.updated_at = timezone.now()
    Listing.objects.bulk_update(listings, ["status", "updated_at"])
    for listing in listings:
        if listing.purpose == ListingPurpose.SALE:
            listing_no_longer_for_sale.send(Listing, listing=listing)
