from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from apps.accounts.locking import lock_active_user
from apps.accounts.models import User
from apps.core.errors import ConflictError, NotFoundError
from apps.listings import rules
from apps.listings.models import Listing, ListingPurpose, ListingStatus
from apps.listings.services.activation import synchronize_status
from apps.listings.services.locking import lock_listing, lock_listings
from apps.listings.signals import listing_no_longer_for_sale
from apps.media.services.attachment import attach_media


@transaction.atomic
def create_listing(owner: User, fields: dict[str, Any], media_ids: list[UUID]) -> Listing:
    """Publish a listing. If the owner already has one with fields["id"], update that one."""
    lock_active_user(owner)
    listing = Listing(owner=owner, status=ListingStatus.PROCESSING, **fields)
    # ON CONFLICT DO NOTHING: of concurrent requests with one id, the first inserts the row.
    Listing.objects.bulk_create([listing], ignore_conflicts=True)
    if not Listing.objects.owned_by(owner).filter(id=listing.id).exists():
        raise ConflictError("id_conflict", f"id {listing.id} is already in use.")
    return update_listing(listing, media_ids=media_ids, **fields)


@transaction.atomic
def update_listing(
    listing: Listing,
    *,
    status: str | None = None,
    media_ids: list[UUID] | None = None,
    expected_updated_at: datetime | None = None,
    **fields: Any,
) -> Listing:
    """Apply an owner's edit. `status` is paused to pause and active to resume."""
    lock_active_user(listing.owner)
    lock_listing(listing)
    _ensure_editable(listing, expected_updated_at)
    was_for_sale = listing.purpose == ListingPurpose.SALE
    is_resuming = status == ListingStatus.ACTIVE and listing.status == ListingStatus.PAUSED

    for name, value in fields.items():
        setattr(listing, name, value)
    rules.clear_inapplicable_fields(listing)
    # Pausing must succeed even if a rule has changed since the listing was published.
    if fields or is_resuming:
        rules.validate_fields(listing)
    if is_resuming or rules.PLACEMENT_FIELDS.intersection(fields):
        rules.validate_placement(listing)
    if media_ids is not None:
        attach_media(listing_id=listing.id, uploader=listing.owner, media_ids=media_ids)

    if status == ListingStatus.PAUSED:
        listing.status = ListingStatus.PAUSED
    elif is_resuming:
        listing.status = ListingStatus.PROCESSING
    listing.updated_at = timezone.now()
    listing.save()
    synchronize_status(listing)
    if was_for_sale and listing.purpose != ListingPurpose.SALE:
        listing_no_longer_for_sale.send(Listing, listing=listing)
    return listing


@transaction.atomic
def pause_owner_listings(owner: User) -> None:
    listings = Listing.objects.owned_by(owner)
    lock_listings(listings)
    listings.update(status=ListingStatus.PAUSED, updated_at=timezone.now())


def _ensure_editable(listing: Listing, expected_updated_at: datetime | None) -> None:
    if listing.status == ListingStatus.REMOVED:
        raise NotFoundError("not_found", f"Listing {listing.id} has been removed.")
    if expected_updated_at not in {None, listing.updated_at}:
        raise ConflictError(
            "listing_modified",
            f"expected_updated_at {expected_updated_at} does not match {listing.updated_at}.",
        )
