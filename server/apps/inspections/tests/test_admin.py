from apps.inspections.tests.factories import InspectionRequestFactory

ADMIN_PATH = "/admin/inspections/inspectionrequest/"


def test_admin_finds_requests_by_requester_email(admin_client):
    inspection, _ = InspectionRequestFactory.create_batch(2)

    response = admin_client.get(ADMIN_PATH, {"q": inspection.requester.email})

    assert list(response.context["cl"].result_list) == [inspection]


def test_admin_hides_notes_and_contact_phone(admin_client):
    inspection = InspectionRequestFactory(notes="Gate code 1234")

    response = admin_client.get(f"{ADMIN_PATH}{inspection.id}/change/")

    assert response.status_code == 200
    assert inspection.notes not in response.text
    assert inspection.contact_phone not in response.text
