from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.listings.models import Listing, ListingPurpose, ListingStatus, ListingViewRecord
from apps.listings.services.engagement import remove_favourite
from apps.listings.services.locking import lock_listing
from apps.listings.signals import listing_no_longer_for_sale
from apps.media.services.deletion import delete_listing_media


@transaction.atomic
def remove_listing(listing: Listing) -> None:
    """Mark the listing removed and delete its media. Favourites and chats keep the row."""
    lock_listing(listing)
    if listing.status == ListingStatus.REMOVED:
        return
    listing.status = ListingStatus.REMOVED
    listing.updated_at = timezone.now()
    listing.save(update_fields=["status", "updated_at"])
    delete_listing_media(listing.id)
    if listing.purpose == ListingPurpose.SALE:
        listing_no_longer_for_sale.send(Listing, listing=listing)


@transaction.atomic
def erase_user_listing_data(user: User) -> None:
    """Remove the user's listings, favourites and view records, and clear the texts they wrote."""
    listing_ids = user.listings.values("id").union(user.favourites.values("listing_id"))
    # One pass in id order: concurrent erasures then take their row locks without a deadlock.
    for listing in Listing.objects.filter(id__in=listing_ids).order_by("id"):
        if listing.owner_id == user.id:
            remove_listing(listing)
        else:
            remove_favourite(listing, user)
    user.listings.update(description="", ad_license_number=None, show_phone=False)
    ListingViewRecord.objects.filter(viewer_id=user.id).delete()
