from django.db import transaction
from django.utils import timezone

from apps.listings.models import Listing, ListingStatus
from apps.listings.notifications import notify_listing_active, notify_media_failed
from apps.listings.services.locking import lock_listing
from apps.media.models import Media, MediaKind, MediaState


def synchronize_status(listing: Listing) -> None:
    """Choose between processing and active from the state of the media. Lock `listing` first."""
    if listing.status not in {ListingStatus.PROCESSING, ListingStatus.ACTIVE}:
        return
    is_active = _has_required_media(listing)
    listing.status = ListingStatus.ACTIVE if is_active else ListingStatus.PROCESSING
    if is_active and listing.activated_at is None:
        listing.activated_at = timezone.now()
        notify_listing_active(listing)
    listing.save(update_fields=["status", "activated_at"])


@transaction.atomic
def apply_processed_media(media: Media) -> None:
    """Update the listing of `media`, whose ready or failed state has been committed."""
    # media.listing_id may predate a concurrent Publish, so the relation is read again.
    listing = Listing.objects.filter(media=media).first()
    if listing is None:
        return
    lock_listing(listing)
    synchronize_status(listing)
    if media.state == MediaState.FAILED and listing.status != ListingStatus.REMOVED:
        notify_media_failed(listing)


def _has_required_media(listing: Listing) -> bool:
    """A new listing needs all of its media ready. One that has been active needs one photo."""
    attached_media = list(listing.media.all())
    ready_media = [media for media in attached_media if media.state == MediaState.READY]
    if listing.activated_at is None and len(ready_media) < len(attached_media):
        return False
    return any(media.kind == MediaKind.PHOTO for media in ready_media)
