from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.core.files.storage import storages
from django.utils import timezone

from apps.inspections.models import InspectionRequest
from apps.inspections.reports import REPORT_ROOT

# A younger file may belong to an upload that has not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


@shared_task
def delete_report_file(report_key: str) -> None:
    storages["private"].delete(report_key)


@shared_task
def delete_orphaned_reports() -> None:
    """Delete the files left by a lost delete_report_file task or by a rolled-back upload."""
    storage = storages["private"]
    inspections = InspectionRequest.objects.exclude(report_key="")
    with suppress(FileNotFoundError):
        _, filenames = storage.listdir(REPORT_ROOT)
        stored_keys = {f"{REPORT_ROOT}{filename}" for filename in filenames}
        for report_key in stored_keys - set(inspections.values_list("report_key", flat=True)):
            if storage.get_modified_time(report_key) < timezone.now() - MIN_ORPHAN_AGE:
                delete_report_file(report_key)
