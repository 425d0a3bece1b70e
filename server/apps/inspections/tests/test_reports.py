import time
from urllib.parse import urlsplit

import pytest
from django.core.files.storage import storages
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from apps.inspections.tests.factories import PDF_CONTENT, InspectionRequestFactory


@pytest.fixture
def released_inspection(user):
    return InspectionRequestFactory(requester=user, status="report_ready")


@pytest.fixture
def report_url(user_client, released_inspection):
    return user_client.get(f"/inspections/{released_inspection.id}").json()["reportUrl"]


@pytest.fixture
def upload_report(coordinator_client):
    def upload_report(inspection, content=PDF_CONTENT):
        return coordinator_client.put(
            f"/inspections/{inspection.id}/report",
            {"file": SimpleUploadedFile("تقرير.pdf", content, "application/pdf")},
            format="multipart",
        ).json()

    return upload_report


def test_upload_keeps_the_status(upload_report):
    body = upload_report(InspectionRequestFactory(status="inspected", report_key=""))

    assert (body["status"], body["reportSizeBytes"]) == ("inspected", len(PDF_CONTENT))


def test_upload_writes_to_the_private_storage_only(upload_report):
    inspection = InspectionRequestFactory(status="inspected", report_key="")

    upload_report(inspection)

    inspection.refresh_from_db()
    assert storages["private"].exists(inspection.report_key)
    assert not storages["public"].exists(inspection.report_key)


def test_upload_accepts_padding_after_the_end_marker(upload_report, released_inspection):
    content = PDF_CONTENT + b"\0" * 4096

    assert upload_report(released_inspection, content)["reportSizeBytes"] == len(content)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "report_not_pdf"),
        (b"<html>Report</html>", "report_not_pdf"),
        (PDF_CONTENT[:30], "report_truncated"),
        (PDF_CONTENT + b"\n", "report_too_large"),
    ],
)
def test_rejected_upload_keeps_the_current_report(
    upload_report, released_inspection, report_url, guest_client, settings, content, expected_code
):
    settings.MAX_REPORT_BYTES = len(PDF_CONTENT)

    assert upload_report(released_inspection, content)["code"] == expected_code
    assert guest_client.get(report_url).content == PDF_CONTENT


def test_upload_is_refused_for_a_deleted_requester(upload_report):
    inspection = InspectionRequestFactory(
        status="report_ready", report_key="", requester__deleted_at=timezone.now()
    )

    assert upload_report(inspection)["code"] == "requester_deleted"


def test_only_coordinators_see_an_unreleased_report(user, user_client, coordinator_client):
    path = f"/inspections/{InspectionRequestFactory(requester=user, status='inspected').id}"

    assert user_client.get(path).json()["reportUrl"] is None
    assert coordinator_client.get(path).json()["reportUrl"] is not None


def test_report_url_opens_without_a_bearer_token(guest_client, report_url):
    response = guest_client.get(report_url, headers={"Accept": "application/pdf"})

    assert response.content == PDF_CONTENT
    assert response["Content-Type"] == "application/pdf"
    assert response["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(("age_seconds", "expected_status_code"), [(240, 200), (301, 403)])
def test_report_url_expires_in_five_minutes(
    guest_client, report_url, monkeypatch, age_seconds, expected_status_code
):
    later_timestamp = time.time() + age_seconds
    monkeypatch.setattr(time, "time", lambda: later_timestamp)

    assert guest_client.get(report_url).status_code == expected_status_code


def test_report_requires_its_token(guest_client, report_url):
    assert guest_client.get(urlsplit(report_url).path).status_code == 403


def test_token_opens_no_other_report(guest_client, report_url, released_inspection):
    other_inspection = InspectionRequestFactory(status="report_ready")

    other_url = report_url.replace(str(released_inspection.id), str(other_inspection.id))

    assert guest_client.get(other_url).status_code == 403


def test_replacement_revokes_links_and_deletes_the_old_file(
    upload_report, released_inspection, report_url, guest_client, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        upload_report(released_inspection)

    assert guest_client.get(report_url).status_code == 403
    assert not storages["private"].exists(released_inspection.report_key)


def test_replacing_a_released_report_notifies_the_requester(
    upload_report, released_inspection, user
):
    upload_report(released_inspection)

    assert user.notifications.get().title == "تم تحديث تقرير الفحص"
