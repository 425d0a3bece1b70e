from datetime import date, timedelta
from uuid import UUID, uuid4

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.accounts.locking import lock_active_user
from apps.accounts.models import User
from apps.core.errors import ConflictError, NotFoundError, UnprocessableError
from apps.inspections.models import InspectionRequest
from apps.inspections.notifications import notify_coordinators
from apps.inspections.services.changes import save_with_history
from apps.listings.models import Listing, ListingPurpose

MAX_BOOKING_DAYS_AHEAD = 30


@transaction.atomic
def create_inspection(
    requester: User,
    *,
    listing_id: UUID,
    preferred_date: date,
    slot: str,
    contact_phone: str,
    notes: str = "",
    inspection_id: UUID | None = None,
) -> InspectionRequest:
    """Submit a request, or return the one that `requester` created with `inspection_id`."""
    inspection_id = inspection_id or uuid4()
    lock_active_user(requester)
    # The lock orders this call with its own repeat, and with the removal of the listing.
    listings = Listing.objects.visible_to(requester).select_for_update(no_key=True)
    listing = listings.filter(id=listing_id).first()
    if existing_inspection := requester.inspections.filter(id=inspection_id).first():
        return existing_inspection

    if listing is None:
        raise NotFoundError("listing_unavailable", f"Listing {listing_id} is not active.")
    _validate_listing(listing, requester)
    _validate_preferred_date(preferred_date)
    inspection = InspectionRequest(
        id=inspection_id,
        listing=listing,
        requester=requester,
        preferred_date=preferred_date,
        slot=slot,
        contact_phone=contact_phone,
        notes=notes,
    )
    _insert_inspection(inspection)
    save_with_history(inspection, requester)
    notify_coordinators(inspection, acting_user=requester)
    return inspection


def _validate_listing(listing: Listing, requester: User) -> None:
    if listing.owner_id == requester.id:
        raise UnprocessableError(
            "inspection_own_listing", f"Listing {listing.id} belongs to the requester."
        )
    if listing.purpose != ListingPurpose.SALE:
        raise UnprocessableError(
            "inspection_not_for_sale", f"Listing {listing.id} has purpose {listing.purpose}."
        )


def _validate_preferred_date(preferred_date: date) -> None:
    today = timezone.localdate()
    last_date = today + timedelta(days=MAX_BOOKING_DAYS_AHEAD)
    if not today < preferred_date <= last_date:
        message = f"{preferred_date} must be after {today} and no later than {last_date}."
        raise ValidationError({"preferred_date": message}, code="inspection_date_out_of_range")


def _insert_inspection(inspection: InspectionRequest) -> None:
    try:
        with transaction.atomic():
            inspection.save(force_insert=True)
    except IntegrityError as error:
        if InspectionRequest.objects.filter(id=inspection.id).exists():
            raise ConflictError("id_conflict", f"id {inspection.id} is in use.") from error
        raise ConflictError(
            "inspection_already_open",
            f"The requester has an open request for listing {inspection.listing_id}.",
        ) from error
