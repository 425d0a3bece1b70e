from datetime import datetime, time, timedelta
from functools import partial
from typing import Any

from django.utils import timezone

from apps.inspections import services
from apps.inspections.models import InspectionRequest, InspectionSlot
from apps.inspections.transitions import InspectionStatus
from apps.listings.models import Listing, ListingPurpose, ListingType
from apps.notifications.models import Notification, NotificationKind
from dev.seeding.demo_data import DemoData

APPOINTMENT_TIMES = {InspectionSlot.MORNING: time(9, 30), InspectionSlot.EVENING: time(16, 30)}
SUBMISSION_TIME = time(10, 12)


def seed_inspections(demo_data: DemoData) -> None:
    """Create a request in each status. The newest listings stay free for a new request."""
    listings = (
        Listing.objects.active()
        .filter(purpose=ListingPurpose.SALE)
        .exclude(type=ListingType.LAND)
        .order_by("activated_at")
    )
    for record, listing in zip(demo_data.read_json("inspections.json"), listings, strict=False):
        requester = demo_data.get_user(record["requester"])
        inspection = services.create_inspection(
            requester,
            listing_id=listing.id,
            preferred_date=timezone.localdate() + timedelta(days=record["preferred_days_ahead"]),
            slot=record["slot"],
            contact_phone=str(requester.phone),
            notes=record.get("notes", ""),
        )
        while inspection.status != record["status"]:
            _apply_next_step(inspection, record, demo_data)
        _backdate_inspection(inspection, record["age_days"])
    Notification.objects.filter(
        kind__in=[NotificationKind.INSPECTION_UPDATED, NotificationKind.INSPECTION_DESK]
    ).delete()


def _apply_next_step(
    inspection: InspectionRequest, record: dict[str, Any], demo_data: DemoData
) -> None:
    coordinator = demo_data.get_user("coordinator")
    update_inspection = partial(services.update_inspection, inspection, coordinator)
    if record["status"] == InspectionStatus.CANCELLED:
        services.cancel_inspection(inspection, coordinator, record["cancellation_reason"])
    elif inspection.status == InspectionStatus.SUBMITTED:
        days_ahead = record.get("appointment_days_ahead", record["preferred_days_ahead"])
        appointment = _build_datetime(days_ahead, APPOINTMENT_TIMES[record["slot"]])
        update_inspection(status=InspectionStatus.CONFIRMED, confirmed_at=appointment)
    elif inspection.status == InspectionStatus.CONFIRMED:
        update_inspection(status=InspectionStatus.ASSIGNED, engineer_name=record["engineer_name"])
    elif inspection.status == InspectionStatus.ASSIGNED:
        update_inspection(status=InspectionStatus.INSPECTED)
    else:
        report_path = demo_data.directory / "inspection-report.pdf"
        services.attach_report(inspection, coordinator, report_path.read_bytes())
        update_inspection(status=InspectionStatus.REPORT_READY)


def _backdate_inspection(inspection: InspectionRequest, age_days: int) -> None:
    """Move the request into the past, which the services refuse, and space out its history."""
    age = timedelta(days=age_days)
    inspection.created_at = _build_datetime(-age_days, SUBMISSION_TIME)
    inspection.preferred_date -= age
    times_by_status = {
        InspectionStatus.SUBMITTED: inspection.created_at,
        InspectionStatus.CONFIRMED: inspection.created_at + timedelta(minutes=95),
        InspectionStatus.CANCELLED: inspection.created_at + timedelta(minutes=200),
        InspectionStatus.ASSIGNED: inspection.created_at + timedelta(minutes=310),
    }
    if inspection.confirmed_at:
        inspection.confirmed_at -= age
        times_by_status |= {
            InspectionStatus.INSPECTED: inspection.confirmed_at + timedelta(minutes=130),
            InspectionStatus.REPORT_READY: inspection.confirmed_at + timedelta(hours=28),
        }
    for entry in inspection.history:
        entry["at"] = inspection.updated_at = timezone.localtime(times_by_status[entry["status"]])
        entry["confirmed_at"] = entry["confirmed_at"] and inspection.confirmed_at
    inspection.save()


def _build_datetime(days_ahead: int, local_time: time) -> datetime:
    local_date = timezone.localdate() + timedelta(days=days_ahead)
    return timezone.make_aware(datetime.combine(local_date, local_time))
