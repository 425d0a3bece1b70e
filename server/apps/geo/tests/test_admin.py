import pytest
from django.urls import reverse

from apps.accounts.tests.factories import UserFactory
from apps.geo.tests.factories import CityFactory


@pytest.fixture(autouse=True)
def _sign_in_as_superuser(client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))


def test_admin_enables_city(client, guest_client):
    city = CityFactory(enabled=False)
    fields = {"name_ar": "جدة", "name_en": "Jeddah", "lat": 21.5, "lng": 39.2, "enabled": "on"}

    client.post(reverse("admin:geo_city_change", args=[city.id]), fields)

    assert city.id in [listed_city["id"] for listed_city in guest_client.get("/cities").json()]


def test_admin_finds_district_by_arabic_name(client):
    response = client.get(reverse("admin:geo_district_changelist"), {"q": "النرجس"})

    assert "riyadh-al-narjis" in response.text
