from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from apps.accounts.models import User
from apps.core.errors import ConflictError, UnprocessableError
from apps.inspections import notifications
from apps.inspections.models import InspectionRequest
from apps.inspections.reports import save_report_file
from apps.inspections.services.changes import (
    StatusConflictError,
    apply_transition,
    detach_report,
    lock_inspection,
    save_with_history,
)
from apps.inspections.transitions import (
    REPORT_UPLOAD_STATUSES,
    SCHEDULED_STATUSES,
    InspectionActor,
    InspectionStatus,
)

MAX_APPOINTMENT_LEAD_TIME = timedelta(days=90)


@transaction.atomic
def update_inspection(
    inspection: InspectionRequest,
    coordinator: User,
    *,
    status: str | None = None,
    confirmed_at: datetime | None = None,
    engineer_name: str | None = None,
) -> None:
    """Move to the next `status`, or without one, change the appointment or the engineer."""
    lock_inspection(inspection)
    if status:
        apply_transition(inspection, InspectionActor.COORDINATOR, status)
    is_rescheduled = _update_appointment(inspection, confirmed_at)
    is_reassigned = _update_engineer(inspection, engineer_name)
    _validate_required_fields(inspection)

    if status:
        title = notifications.get_status_title(inspection)
    elif is_rescheduled:
        title = notifications.RESCHEDULED_TITLE
    elif is_reassigned:
        title = notifications.ENGINEER_CHANGED_TITLE
    else:
        return
    save_with_history(inspection, coordinator)
    notifications.notify_requester(inspection, title)


@transaction.atomic
def attach_report(inspection: InspectionRequest, coordinator: User, content: bytes) -> None:
    """Store the PDF `content` in place of any earlier report. The status does not change."""
    lock_inspection(inspection)
    if inspection.status not in REPORT_UPLOAD_STATUSES:
        raise StatusConflictError("attach a report", inspection.status)
    if inspection.requester.is_deleted:
        raise ConflictError("requester_deleted", f"User {inspection.requester_id} is deleted.")
    report_key = save_report_file(content)
    detach_report(inspection)
    inspection.report_key = report_key
    inspection.report_size_bytes = len(content)
    if inspection.status == InspectionStatus.REPORT_READY:
        save_with_history(inspection, coordinator)
        notifications.notify_requester(inspection, notifications.REPORT_REPLACED_TITLE)
    else:
        inspection.save()


def _update_appointment(inspection: InspectionRequest, confirmed_at: datetime | None) -> bool:
    """Return whether the appointment changed."""
    if confirmed_at is None or confirmed_at == inspection.confirmed_at:
        return False
    if inspection.status not in SCHEDULED_STATUSES:
        raise StatusConflictError("change confirmed_at", inspection.status)
    if not timedelta(0) < confirmed_at - timezone.now() <= MAX_APPOINTMENT_LEAD_TIME:
        message = f"{confirmed_at} is not within the next {MAX_APPOINTMENT_LEAD_TIME.days} days."
        raise ValidationError({"confirmed_at": message}, code="appointment_out_of_range")
    inspection.confirmed_at = confirmed_at
    return True


def _update_engineer(inspection: InspectionRequest, engineer_name: str | None) -> bool:
    """Return whether the engineer changed."""
    if engineer_name is None or engineer_name == inspection.engineer_name:
        return False
    if inspection.status not in SCHEDULED_STATUSES:
        raise StatusConflictError("change engineer_name", inspection.status)
    inspection.engineer_name = engineer_name
    return True


def _validate_required_fields(inspection: InspectionRequest) -> None:
    message = f"Required in status {inspection.status}."
    if inspection.status == InspectionStatus.CONFIRMED and inspection.confirmed_at is None:
        raise ValidationError({"confirmed_at": message}, code="required")
    if inspection.status == InspectionStatus.ASSIGNED and not inspection.engineer_name:
        raise ValidationError({"engineer_name": message}, code="required")
    if inspection.status == InspectionStatus.REPORT_READY and not inspection.report_key:
        raise UnprocessableError("report_required", "Status report_ready requires a report.")
