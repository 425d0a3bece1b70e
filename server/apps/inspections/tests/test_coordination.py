from datetime import UTC, date, datetime

import pytest
from django.utils import timezone

from apps.inspections.tests.factories import InspectionRequestFactory, build_appointment
from apps.notifications.models import Notification


@pytest.fixture
def patch_inspection(coordinator_client):
    def patch_inspection(inspection, **body):
        return coordinator_client.patch(f"/inspections/{inspection.id}", body).json()

    return patch_inspection


@pytest.mark.parametrize(
    ("status", "target_status", "field"),
    [("submitted", "confirmed", "confirmedAt"), ("confirmed", "assigned", "engineerName")],
)
def test_step_requires_its_field(patch_inspection, status, target_status, field):
    error = patch_inspection(InspectionRequestFactory(status=status), status=target_status)

    assert error["fields"] == {field: ["required"]}


def test_report_ready_requires_a_report(patch_inspection):
    inspection = InspectionRequestFactory(status="inspected", report_key="")

    assert patch_inspection(inspection, status="report_ready")["code"] == "report_required"


def test_patch_cannot_cancel(patch_inspection):
    error = patch_inspection(InspectionRequestFactory(), status="cancelled")

    assert error["fields"] == {"status": ["invalid_choice"]}


@pytest.mark.parametrize("days_ahead", [-1, 92])
def test_appointment_must_be_in_range(patch_inspection, days_ahead):
    error = patch_inspection(
        InspectionRequestFactory(), status="confirmed", confirmedAt=build_appointment(days_ahead)
    )

    assert error["fields"] == {"confirmedAt": ["appointment_out_of_range"]}


@pytest.mark.parametrize(
    ("days_ahead", "hour", "is_proposed"), [(1, 1, False), (1, 23, False), (2, 1, True)]
)
def test_another_riyadh_date_is_a_proposal(patch_inspection, days_ahead, hour, is_proposed):
    appointment = build_appointment(days_ahead, hour).astimezone(UTC)

    body = patch_inspection(InspectionRequestFactory(), status="confirmed", confirmedAt=appointment)

    assert body["isDateProposed"] is is_proposed


@pytest.mark.parametrize("status", ["confirmed", "assigned"])
def test_reschedule_appends_the_appointment_to_history(patch_inspection, coordinator, status):
    appointment = build_appointment(3)

    body = patch_inspection(InspectionRequestFactory(status=status), confirmedAt=appointment)

    [entry] = body["history"]
    assert (entry["status"], entry["byId"]) == (status, str(coordinator.id))
    assert entry["confirmedAt"] == body["confirmedAt"] == appointment.isoformat()


@pytest.mark.parametrize("status", ["submitted", "inspected", "report_ready", "cancelled"])
@pytest.mark.parametrize("body", [{"confirmedAt": build_appointment(3)}, {"engineerName": "Sara"}])
def test_schedule_is_fixed_outside_scheduled_statuses(patch_inspection, status, body):
    error = patch_inspection(InspectionRequestFactory(status=status), **body)

    assert error["code"] == "inspection_status_conflict"


def test_unchanged_values_record_nothing(patch_inspection):
    inspection = InspectionRequestFactory(status="confirmed")

    body = patch_inspection(inspection, confirmedAt=inspection.confirmed_at)

    assert body["history"] == []
    assert not Notification.objects.exists()


@pytest.mark.parametrize(
    ("status", "body", "expected_title"),
    [
        (
            "submitted",
            {"status": "confirmed", "confirmedAt": build_appointment(3)},
            "New inspection date proposed",
        ),
        ("confirmed", {"confirmedAt": build_appointment(3)}, "Inspection rescheduled"),
        (
            "confirmed",
            {"status": "assigned", "engineerName": "Sara"},
            "An engineer is assigned to your inspection",
        ),
        ("assigned", {"engineerName": "Sara"}, "Your engineer has changed"),
        ("assigned", {"status": "inspected"}, "Inspection completed"),
        ("inspected", {"status": "report_ready"}, "Your inspection report is ready"),
    ],
)
def test_each_change_notifies_the_requester(patch_inspection, status, body, expected_title):
    inspection = InspectionRequestFactory(status=status, requester__locale="en")

    patch_inspection(inspection, **body)

    notification = inspection.requester.notifications.get()
    assert notification.title == expected_title
    assert notification.path == f"/inspections/{inspection.id}"


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        ("ar", "شقة للبيع في العليا: الأحد 10 يناير، 4:30 م"),
        ("en", "Apartment for sale in Al Olaya: Sunday 10 January, 4:30 PM"),
    ],
)
def test_confirmation_states_the_riyadh_time(patch_inspection, monkeypatch, locale, expected_body):
    monkeypatch.setattr(timezone, "now", lambda: datetime(2027, 1, 9, 9, tzinfo=UTC))
    inspection = InspectionRequestFactory(
        preferred_date=date(2027, 1, 10), requester__locale=locale
    )

    patch_inspection(inspection, status="confirmed", confirmedAt="2027-01-10T13:30:00Z")

    assert inspection.requester.notifications.get().body == expected_body
