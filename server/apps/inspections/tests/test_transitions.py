"""Every action, in every status, by every role. Expected values do not read TRANSITIONS."""

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from apps.accounts.tests.factories import UserFactory
from apps.inspections.tests.factories import (
    PDF_CONTENT,
    InspectionRequestFactory,
    build_appointment,
)

STATUSES = ["submitted", "confirmed", "assigned", "inspected", "report_ready", "cancelled"]
FORWARD_STEPS = {
    ("submitted", "confirmed"),
    ("confirmed", "assigned"),
    ("assigned", "inspected"),
    ("inspected", "report_ready"),
}
CANCELLABLE_STATUSES_BY_ROLE = {
    "requester": {"submitted", "confirmed"},
    "coordinator": {"submitted", "confirmed", "assigned", "inspected"},
}
NON_PARTICIPANT_STATUS_CODES = {"guest": 401, "other_user": 404, "owner": 404}
NON_COORDINATOR_STATUS_CODES = {"guest": 401, "other_user": 403, "owner": 403, "requester": 403}


@pytest.fixture(params=STATUSES)
def inspection(request):
    return InspectionRequestFactory(status=request.param)


@pytest.fixture(params=["guest", "other_user", "owner", "requester", "coordinator"])
def role(request):
    return request.param


@pytest.fixture
def role_client(role, inspection, create_client, coordinator):
    users_by_role = {
        "guest": None,
        "other_user": UserFactory(),
        "owner": inspection.listing.owner,
        "requester": inspection.requester,
        "coordinator": coordinator,
    }
    return create_client(users_by_role[role])


def assert_transition_result(inspection, response, target_status, expected_status_code):
    is_allowed = expected_status_code == 200
    expected_status = target_status if is_allowed else inspection.status
    inspection.refresh_from_db()

    assert response.status_code == expected_status_code
    assert inspection.status == expected_status
    assert len(inspection.history) == (1 if is_allowed else 0)


def test_read(role, role_client, inspection):
    response = role_client.get(f"/inspections/{inspection.id}")

    assert response.status_code == NON_PARTICIPANT_STATUS_CODES.get(role, 200)


@pytest.mark.parametrize("target_status", STATUSES[:-1])
def test_set_status(role, role_client, inspection, target_status):
    body = {
        "status": target_status,
        "confirmedAt": build_appointment(),
        "engineerName": inspection.engineer_name or "Sara Al Otaibi",
    }

    response = role_client.patch(f"/inspections/{inspection.id}", body)

    step_status_code = 200 if (inspection.status, target_status) in FORWARD_STEPS else 409
    expected_status_code = NON_COORDINATOR_STATUS_CODES.get(role, step_status_code)
    assert_transition_result(inspection, response, target_status, expected_status_code)


def test_cancel(role, role_client, inspection):
    response = role_client.post(
        f"/inspections/{inspection.id}/cancel", {"cancellationReason": "No access"}
    )

    is_cancellable = inspection.status in CANCELLABLE_STATUSES_BY_ROLE.get(role, ())
    expected_status_code = NON_PARTICIPANT_STATUS_CODES.get(role, 200 if is_cancellable else 409)
    assert_transition_result(inspection, response, "cancelled", expected_status_code)


def test_upload_report(role, role_client, inspection):
    response = role_client.put(
        f"/inspections/{inspection.id}/report",
        {"file": SimpleUploadedFile("report.pdf", PDF_CONTENT)},
        format="multipart",
    )

    upload_status_code = 200 if inspection.status in {"inspected", "report_ready"} else 409
    assert response.status_code == NON_COORDINATOR_STATUS_CODES.get(role, upload_status_code)
