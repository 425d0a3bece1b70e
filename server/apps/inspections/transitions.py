"""The state machine of an inspection request."""

from django.db import models


class InspectionStatus(models.TextChoices):
    SUBMITTED = "submitted"
    CONFIRMED = "confirmed"
    ASSIGNED = "assigned"
    INSPECTED = "inspected"
    REPORT_READY = "report_ready"
    CANCELLED = "cancelled"


class InspectionActor(models.TextChoices):
    """The role, or the event elsewhere in the system, that causes a transition."""

    REQUESTER = "requester"
    COORDINATOR = "coordinator"
    LISTING_WITHDRAWAL = "listing_withdrawal"
    ACCOUNT_DELETION = "account_deletion"


# The appointment and the engineer can change in these statuses.
SCHEDULED_STATUSES = [InspectionStatus.CONFIRMED, InspectionStatus.ASSIGNED]
OPEN_STATUSES = [InspectionStatus.SUBMITTED, *SCHEDULED_STATUSES, InspectionStatus.INSPECTED]
REPORT_UPLOAD_STATUSES = [InspectionStatus.INSPECTED, InspectionStatus.REPORT_READY]

# Actor -> target status -> the statuses from which that actor may reach the target.
TRANSITIONS: dict[InspectionActor, dict[str, list[InspectionStatus]]] = {
    InspectionActor.COORDINATOR: {
        InspectionStatus.CONFIRMED: [InspectionStatus.SUBMITTED],
        InspectionStatus.ASSIGNED: [InspectionStatus.CONFIRMED],
        InspectionStatus.INSPECTED: [InspectionStatus.ASSIGNED],
        InspectionStatus.REPORT_READY: [InspectionStatus.INSPECTED],
        InspectionStatus.CANCELLED: OPEN_STATUSES,
    },
    InspectionActor.REQUESTER: {
        InspectionStatus.CANCELLED: [InspectionStatus.SUBMITTED, InspectionStatus.CONFIRMED],
    },
    InspectionActor.LISTING_WITHDRAWAL: {
        InspectionStatus.CANCELLED: [InspectionStatus.SUBMITTED, *SCHEDULED_STATUSES],
    },
    InspectionActor.ACCOUNT_DELETION: {InspectionStatus.CANCELLED: OPEN_STATUSES},
}


def can_transition(actor: InspectionActor, source_status: str, target_status: str) -> bool:
    return source_status in TRANSITIONS[actor].get(target_status, [])
