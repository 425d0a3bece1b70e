from datetime import datetime, time, timedelta

import factory
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.inspections.models import InspectionRequest, InspectionSlot
from apps.inspections.reports import save_report_file
from apps.inspections.transitions import InspectionStatus
from apps.listings.tests.factories import ListingFactory

PDF_CONTENT = b"%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"


def build_date(days_ahead):
    return timezone.localdate() + timedelta(days=days_ahead)


def build_appointment(days_ahead=1, hour=10):
    return timezone.make_aware(datetime.combine(build_date(days_ahead), time(hour)))


class InspectionRequestFactory(factory.django.DjangoModelFactory):
    """A request for tomorrow with an empty history, and the fields that its status requires."""

    class Meta:
        model = InspectionRequest

    listing = factory.SubFactory(ListingFactory)
    requester = factory.SubFactory(UserFactory)
    preferred_date = factory.LazyFunction(lambda: build_date(1))
    slot = InspectionSlot.MORNING
    contact_phone = "+966501234567"
    status = InspectionStatus.SUBMITTED

    @factory.lazy_attribute
    def confirmed_at(self):
        return None if self.status in {"submitted", "cancelled"} else build_appointment()

    @factory.lazy_attribute
    def engineer_name(self):
        return "Khalid Al Harbi" if self.status in {"assigned", "inspected", "report_ready"} else ""

    @factory.lazy_attribute
    def report_key(self):
        return save_report_file(PDF_CONTENT) if self.status in {"inspected", "report_ready"} else ""
