from django.db import transaction
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.inspections.models import InspectionRequest
from apps.inspections.notifications import get_status_title, notify_coordinators, notify_requester
from apps.inspections.services.changes import (
    apply_transition,
    detach_report,
    lock_inspection,
    save_with_history,
)
from apps.inspections.transitions import InspectionActor, InspectionStatus, can_transition
from apps.listings.models import Listing

# The requester caused these cancellations, and needs no notification of them.
SELF_CANCELLING_ACTORS = {InspectionActor.REQUESTER, InspectionActor.ACCOUNT_DELETION}


@transaction.atomic
def cancel_inspection(
    inspection: InspectionRequest, user: User, cancellation_reason: str = ""
) -> None:
    """Cancel as `user`, who is the requester or a coordinator.

    A coordinator who gives no reason for cancelling their own request acts as its requester.
    """
    if user.is_coordinator and cancellation_reason:
        actor = InspectionActor.COORDINATOR
    elif user.id == inspection.requester_id:
        actor = InspectionActor.REQUESTER
    else:
        raise ValidationError({"cancellation_reason": "Required of coordinators."}, code="required")
    lock_inspection(inspection)
    inspection.cancellation_reason = cancellation_reason
    _apply_cancellation(inspection, actor, user)


@transaction.atomic
def cancel_listing_inspections(listing: Listing) -> None:
    """Cancel the requests of a listing that is no longer for sale, unless already inspected."""
    actor = InspectionActor.LISTING_WITHDRAWAL
    for inspection in listing.inspections.select_for_update().order_by("id"):
        if can_transition(actor, inspection.status, InspectionStatus.CANCELLED):
            _apply_cancellation(inspection, actor, acting_user=None)


@transaction.atomic
def erase_user_inspections(user: User) -> None:
    """Cancel the user's open requests, and erase the phone, texts and report of every request."""
    for inspection in user.inspections.select_for_update().order_by("id"):
        inspection.contact_phone = inspection.notes = inspection.cancellation_reason = ""
        detach_report(inspection)
        inspection.save()
        if inspection.is_open:
            _apply_cancellation(inspection, InspectionActor.ACCOUNT_DELETION, user)


def _apply_cancellation(
    inspection: InspectionRequest, actor: InspectionActor, acting_user: User | None
) -> None:
    apply_transition(inspection, actor, InspectionStatus.CANCELLED)
    inspection.cancelled_by = actor
    save_with_history(inspection, acting_user)
    notify_coordinators(inspection, acting_user=acting_user)
    if actor not in SELF_CANCELLING_ACTORS:
        notify_requester(inspection, get_status_title(inspection))
