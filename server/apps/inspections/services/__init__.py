from apps.inspections.services.cancellation import (
    cancel_inspection,
    cancel_listing_inspections,
    erase_user_inspections,
)
from apps.inspections.services.coordination import attach_report, update_inspection
from apps.inspections.services.creation import create_inspection

__all__ = [
    "attach_report",
    "cancel_inspection",
    "cancel_listing_inspections",
    "create_inspection",
    "erase_user_inspections",
    "update_inspection",
]
