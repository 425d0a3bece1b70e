from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from apps.accounts.tests.factories import CoordinatorFactory
from apps.inspections.models import InspectionRequest
from apps.inspections.tests.api import post_inspection
from apps.inspections.tests.factories import InspectionRequestFactory
from apps.listings.tests.factories import ListingFactory
from apps.notifications.models import Notification


def test_create_starts_history_with_submitted(user_client, user):
    response = post_inspection(user_client)

    assert response.status_code == 201
    [entry] = response.json()["history"]
    assert (entry["status"], entry["byId"]) == ("submitted", str(user.id))


def test_create_notifies_active_coordinators_only(user_client, coordinator):
    CoordinatorFactory(is_active=False)

    inspection_id = post_inspection(user_client).json()["id"]

    notification = Notification.objects.get()
    assert (notification.recipient, notification.path) == (coordinator, f"/desk/{inspection_id}")


@pytest.mark.parametrize(
    ("preferred_date", "expected_status_code"),
    [("2027-01-10", 422), ("2027-01-11", 201), ("2027-02-09", 201), ("2027-02-10", 422)],
)
def test_preferred_date_range_uses_the_riyadh_date(
    user_client, monkeypatch, preferred_date, expected_status_code
):
    # 01:00 on 10 January in Riyadh.
    monkeypatch.setattr(timezone, "now", lambda: datetime(2027, 1, 9, 22, tzinfo=UTC))

    response = post_inspection(user_client, preferredDate=preferred_date)

    assert response.status_code == expected_status_code


@pytest.mark.parametrize("phone", ["٠٥٠١٢٣٤٥٦٧", "+966 50 123 4567", "\u202d050 123 4567\u202c"])
def test_create_normalizes_contact_phone(user_client, phone):
    response = post_inspection(user_client, contactPhone=phone)

    assert response.json()["contactPhone"] == "+966501234567"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("contactPhone", "12345", "invalid_phone"),
        ("contactPhone", "", "blank"),
        ("slot", "noon", "invalid_choice"),
        ("notes", "x" * 1001, "max_length"),
        ("preferredDate", "9999-12-31", "inspection_date_out_of_range"),
    ],
)
def test_create_names_the_invalid_field(user_client, field, value, expected_code):
    response = post_inspection(user_client, **{field: value})

    assert response.json()["fields"] == {field: [expected_code]}


@pytest.mark.parametrize(
    ("listing_fields", "expected_code"),
    [
        ({"purpose": "rent"}, "inspection_not_for_sale"),
        ({"status": "processing"}, "listing_unavailable"),
        ({"status": "paused"}, "listing_unavailable"),
        ({"status": "removed"}, "listing_unavailable"),
    ],
)
def test_create_requires_an_active_sale_listing(user_client, listing_fields, expected_code):
    response = post_inspection(user_client, ListingFactory(**listing_fields))

    assert response.json()["code"] == expected_code


def test_create_rejects_own_listing(user_client, user):
    response = post_inspection(user_client, ListingFactory(owner=user))

    assert response.json()["code"] == "inspection_own_listing"


@pytest.mark.parametrize("status", ["submitted", "confirmed", "assigned", "inspected"])
def test_create_rejects_a_second_open_request(user_client, user, status):
    inspection = InspectionRequestFactory(requester=user, status=status)

    response = post_inspection(user_client, inspection.listing)

    assert (response.status_code, response.json()["code"]) == (409, "inspection_already_open")


@pytest.mark.parametrize("status", ["report_ready", "cancelled"])
def test_create_accepts_a_request_after_a_closed_one(user_client, user, status):
    inspection = InspectionRequestFactory(requester=user, status=status)

    assert post_inspection(user_client, inspection.listing).status_code == 201


def test_database_rejects_a_second_open_request():
    inspection = InspectionRequestFactory()

    with pytest.raises(IntegrityError, match="inspection_one_open_request"):
        InspectionRequestFactory(listing=inspection.listing, requester=inspection.requester)


@pytest.mark.usefixtures("coordinator")
def test_repeated_id_creates_nothing_new(user_client):
    listing, inspection_id = ListingFactory(), uuid4()
    first_response = post_inspection(user_client, listing, id=inspection_id)

    second_response = post_inspection(user_client, listing, id=inspection_id)

    assert second_response.json() == first_response.json()
    assert Notification.objects.count() == 1


def test_id_of_another_user_is_a_conflict(user_client):
    inspection = InspectionRequestFactory()

    response = post_inspection(user_client, id=inspection.id)

    assert response.json()["code"] == "id_conflict"
    assert InspectionRequest.objects.get().requester == inspection.requester


def test_create_is_rate_limited(user_client, set_rate_limit):
    set_rate_limit("inspection_request", "1/day")
    post_inspection(user_client)

    assert post_inspection(user_client).status_code == 429
