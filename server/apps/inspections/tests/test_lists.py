import pytest

from apps.inspections.tests.factories import (
    InspectionRequestFactory,
    build_appointment,
    build_date,
)
from apps.media.tests.factories import MediaFactory


def fetch_ids(client, **params):
    """Return the ids of every page."""
    page = client.get("/inspections", params).json()
    ids = [inspection["id"] for inspection in page["results"]]
    if cursor := page["nextCursor"]:
        ids += fetch_ids(client, **params | {"cursor": cursor})
    return ids


def list_ids(inspections):
    return [str(inspection.id) for inspection in inspections]


def test_list_has_own_requests_latest_change_first(user_client, user):
    inspections = InspectionRequestFactory.create_batch(2, requester=user)
    InspectionRequestFactory(listing__owner=user)

    assert fetch_ids(user_client) == list_ids(reversed(inspections))


def test_coordinator_list_defaults_to_own_requests(coordinator_client):
    InspectionRequestFactory()

    assert fetch_ids(coordinator_client) == []


def test_list_filters_by_listing(user_client, user):
    inspection, _ = InspectionRequestFactory.create_batch(2, requester=user)

    assert fetch_ids(user_client, listingId=inspection.listing_id) == list_ids([inspection])


def test_scope_all_requires_a_coordinator(user_client):
    assert user_client.get("/inspections?scope=all").status_code == 403


def test_list_rejects_an_unknown_status(user_client):
    response = user_client.get("/inspections?status=done")

    assert response.json()["fields"] == {"status": ["invalid_choice"]}


def test_submitted_queue_pages_by_preferred_date_then_age(coordinator_client):
    later_inspections = InspectionRequestFactory.create_batch(21, preferred_date=build_date(5))
    earliest_inspection = InspectionRequestFactory(preferred_date=build_date(1))
    InspectionRequestFactory(status="confirmed")

    ids = fetch_ids(coordinator_client, scope="all", status="submitted")

    assert ids == list_ids([earliest_inspection, *later_inspections])


@pytest.mark.parametrize("status", ["confirmed", "assigned", "inspected"])
def test_scheduled_queue_starts_with_the_earliest_appointment(coordinator_client, status):
    inspections = [
        InspectionRequestFactory(status=status, confirmed_at=build_appointment(days_ahead))
        for days_ahead in (2, 3, 1)
    ]

    ids = fetch_ids(coordinator_client, scope="all", status=status)

    assert ids == list_ids([inspections[2], inspections[0], inspections[1]])


def test_counts_cover_each_open_status(coordinator_client):
    for status in ["submitted", "submitted", "assigned", "cancelled"]:
        InspectionRequestFactory(status=status)

    counts = coordinator_client.get("/inspections/counts").json()

    assert counts == {"submitted": 2, "confirmed": 0, "assigned": 1, "inspected": 0}


@pytest.mark.parametrize("row_count", [1, 10])
def test_list_query_count_is_constant(coordinator_client, django_assert_num_queries, row_count):
    for inspection in InspectionRequestFactory.create_batch(row_count, status="report_ready"):
        MediaFactory(listing=inspection.listing)

    with django_assert_num_queries(4):
        coordinator_client.get("/inspections?scope=all")
