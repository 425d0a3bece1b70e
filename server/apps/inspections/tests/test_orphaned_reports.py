from unittest.mock import patch

from django.core.files.storage import storages
from django.utils import timezone

from apps.inspections.reports import save_report_file
from apps.inspections.tasks import MIN_ORPHAN_AGE, delete_orphaned_reports
from apps.inspections.tests.factories import PDF_CONTENT, InspectionRequestFactory


def delete_orphans_after_min_age():
    with patch.object(timezone, "now", return_value=timezone.now() + 2 * MIN_ORPHAN_AGE):
        delete_orphaned_reports()


def test_unreferenced_report_is_deleted():
    report_key = save_report_file(PDF_CONTENT)

    delete_orphans_after_min_age()

    assert not storages["private"].exists(report_key)


def test_referenced_report_is_kept():
    inspection = InspectionRequestFactory(status="report_ready")

    delete_orphans_after_min_age()

    assert storages["private"].exists(inspection.report_key)


def test_report_of_an_uncommitted_upload_is_kept():
    report_key = save_report_file(PDF_CONTENT)

    delete_orphaned_reports()

    assert storages["private"].exists(report_key)
