import factory
from django.contrib.gis.geos import MultiPolygon, Polygon

from apps.geo.models import City, CityBoundary, District, DistrictBoundary

CITY_HALF_WIDTH_DEGREES = 0.2


def build_rectangle(bbox):
    return MultiPolygon(Polygon.from_bbox(bbox))


class CityBoundaryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CityBoundary

    geometry = factory.LazyAttribute(lambda boundary: build_rectangle(boundary.city.bbox))


class DistrictBoundaryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DistrictBoundary

    geometry = factory.LazyAttribute(lambda boundary: build_rectangle(boundary.district.bbox))


class CityFactory(factory.django.DjangoModelFactory):
    """A square, enabled city around `lat` and `lng`, by default far from the bundled cities."""

    class Meta:
        model = City
        skip_postgeneration_save = True

    id = factory.Sequence(lambda index: f"city-{index}")
    name_ar = "جدة"
    name_en = "Jeddah"
    enabled = True
    lat = 21.5
    lng = 39.2
    boundary = factory.RelatedFactory(CityBoundaryFactory, factory_related_name="city")

    @factory.lazy_attribute
    def bbox(self):
        offset = CITY_HALF_WIDTH_DEGREES
        return [self.lng - offset, self.lat - offset, self.lng + offset, self.lat + offset]


class DistrictFactory(factory.django.DjangoModelFactory):
    """A district that by default covers its whole city."""

    class Meta:
        model = District
        skip_postgeneration_save = True

    id = factory.Sequence(lambda index: f"district-{index}")
    city = factory.SubFactory(CityFactory)
    name_ar = "الشاطئ"
    name_en = "Ash Shati"
    bbox = factory.SelfAttribute("city.bbox")
    boundary = factory.RelatedFactory(DistrictBoundaryFactory, factory_related_name="district")
