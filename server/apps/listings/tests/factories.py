import factory
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.listings.choices import TYPES_WITHOUT_BEDROOMS
from apps.listings.models import Listing, ListingPurpose, ListingStatus, ListingType, RentPeriod

NEVER_ACTIVATED_STATUSES = {ListingStatus.DRAFT, ListingStatus.PROCESSING}


class ListingFactory(factory.django.DjangoModelFactory):
    """An active apartment for sale in Al Olaya, Riyadh, without media."""

    class Meta:
        model = Listing

    owner = factory.SubFactory(UserFactory)
    type = ListingType.APARTMENT
    purpose = ListingPurpose.SALE
    price_sar = 850_000
    area_m2 = 140
    bathrooms = 2
    city_id = "riyadh"
    district_id = "riyadh-al-olaya"
    lat = 24.695
    lng = 46.685
    description = "شقة واسعة قريبة من الخدمات"
    status = ListingStatus.ACTIVE

    @factory.lazy_attribute
    def rent_period(self):
        return RentPeriod.YEARLY if self.purpose == ListingPurpose.RENT else None

    @factory.lazy_attribute
    def bedrooms(self):
        return None if self.type in TYPES_WITHOUT_BEDROOMS else 3

    @factory.lazy_attribute
    def activated_at(self):
        return None if self.status in NEVER_ACTIVATED_STATUSES else timezone.now()


def create_listings_in_bulk(listing_count, **fields):
    listings = ListingFactory.build_batch(listing_count, owner=UserFactory(), **fields)
    return Listing.objects.bulk_create(listings)
