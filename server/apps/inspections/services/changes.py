"""The steps that every change to a request shares. Call them inside a transaction."""

from django.utils import timezone

from apps.accounts.models import User
from apps.core.errors import ConflictError
from apps.core.queueing import enqueue_on_commit
from apps.inspections.models import InspectionRequest
from apps.inspections.tasks import delete_report_file
from apps.inspections.transitions import InspectionActor, can_transition


class StatusConflictError(ConflictError):
    def __init__(self, action: str, status: str) -> None:
        super().__init__("inspection_status_conflict", f"Cannot {action} in status {status}.")


def lock_inspection(inspection: InspectionRequest) -> None:
    """Lock the row until the transaction ends, and reload `inspection` from it."""
    inspection.refresh_from_db(from_queryset=InspectionRequest.objects.select_for_update())


def apply_transition(
    inspection: InspectionRequest, actor: InspectionActor, target_status: str
) -> None:
    if not can_transition(actor, inspection.status, target_status):
        raise StatusConflictError(f"set status {target_status} as {actor}", inspection.status)
    inspection.status = target_status


def save_with_history(inspection: InspectionRequest, acting_user: User | None) -> None:
    inspection.updated_at = timezone.now()
    inspection.history.append(
        {
            "status": inspection.status,
            "at": timezone.localtime(inspection.updated_at),
            "by_id": acting_user.id if acting_user else None,
            "confirmed_at": inspection.confirmed_at and timezone.localtime(inspection.confirmed_at),
        }
    )
    inspection.save()


def detach_report(inspection: InspectionRequest) -> None:
    """Clear the report fields, and delete the file after the commit."""
    if report_key := inspection.report_key:
        enqueue_on_commit(delete_report_file, report_key)
    inspection.report_key = ""
    inspection.report_size_bytes = None
