import pytest
from django.core.files.storage import storages

from apps.inspections.services import erase_user_inspections
from apps.inspections.tests.factories import InspectionRequestFactory
from apps.listings.services import remove_listing, update_listing
from apps.notifications.models import Notification


def post_cancellation(client, inspection, **body):
    return client.post(f"/inspections/{inspection.id}/cancel", body).json()


def list_recipients():
    return {notification.recipient for notification in Notification.objects.all()}


def change_to_rent(listing):
    update_listing(listing, purpose="rent", rent_period="yearly")


def test_requester_cancellation_notifies_coordinators(user_client, user, coordinator):
    post_cancellation(user_client, InspectionRequestFactory(requester=user))

    assert list_recipients() == {coordinator}


def test_coordinator_cancellation_notifies_the_requester(coordinator_client):
    inspection = InspectionRequestFactory()

    post_cancellation(coordinator_client, inspection, cancellationReason="No access")

    assert list_recipients() == {inspection.requester}


def test_coordinator_cancellation_records_actor_and_reason(coordinator_client):
    body = post_cancellation(
        coordinator_client, InspectionRequestFactory(), cancellationReason=" No access "
    )

    assert (body["cancelledBy"], body["cancellationReason"]) == ("coordinator", "No access")


@pytest.mark.parametrize("body", [{}, {"cancellationReason": "  "}])
def test_coordinator_must_give_a_reason(coordinator_client, body):
    error = post_cancellation(coordinator_client, InspectionRequestFactory(), **body)

    assert error["fields"] == {"cancellationReason": ["required"]}


def test_coordinator_cancels_own_request_as_requester(coordinator_client, coordinator):
    body = post_cancellation(coordinator_client, InspectionRequestFactory(requester=coordinator))

    assert body["cancelledBy"] == "requester"


@pytest.mark.parametrize("withdraw_listing", [remove_listing, change_to_rent])
@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("submitted", "cancelled"),
        ("confirmed", "cancelled"),
        ("assigned", "cancelled"),
        ("inspected", "inspected"),
        ("report_ready", "report_ready"),
    ],
)
def test_withdrawal_cancels_uninspected_requests(withdraw_listing, status, expected_status):
    inspection = InspectionRequestFactory(status=status)

    withdraw_listing(inspection.listing)

    inspection.refresh_from_db()
    assert inspection.status == expected_status


def test_withdrawal_notifies_requester_and_coordinators(coordinator):
    inspection = InspectionRequestFactory()

    remove_listing(inspection.listing)

    assert list_recipients() == {inspection.requester, coordinator}


def test_pausing_a_listing_keeps_its_requests():
    inspection = InspectionRequestFactory()

    update_listing(inspection.listing, status="paused")

    inspection.refresh_from_db()
    assert inspection.status == "submitted"


@pytest.mark.parametrize("status", ["submitted", "confirmed", "assigned", "inspected"])
def test_erasure_cancels_every_open_request(status):
    inspection = InspectionRequestFactory(status=status)

    erase_user_inspections(inspection.requester)

    inspection.refresh_from_db()
    assert (inspection.status, inspection.cancelled_by) == ("cancelled", "account_deletion")


def test_erasure_removes_personal_fields_and_the_report(django_capture_on_commit_callbacks):
    inspection = InspectionRequestFactory(status="report_ready", notes="Gate code 1234")
    report_key = inspection.report_key

    with django_capture_on_commit_callbacks(execute=True):
        erase_user_inspections(inspection.requester)

    inspection.refresh_from_db()
    assert (inspection.contact_phone, inspection.notes, inspection.report_key) == ("", "", "")
    assert not storages["private"].exists(report_key)
