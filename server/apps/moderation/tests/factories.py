import factory

from apps.accounts.tests.factories import UserFactory
from apps.listings.tests.factories import ListingFactory
from apps.moderation.models import AbuseReason, AbuseReport


class AbuseReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AbuseReport

    reporter = factory.SubFactory(UserFactory)
    listing = factory.SubFactory(ListingFactory)
    reported_user = factory.SelfAttribute("listing.owner")
    reason = AbuseReason.FRAUD
