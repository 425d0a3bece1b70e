from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView, get_object_or_404
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.core.validation import validate_input
from apps.geo.models import City, District
from apps.geo.resolution import resolve_district
from apps.geo.serializers import (
    CitySerializer,
    CoordinatesSerializer,
    DistrictSerializer,
    ResolvedLocationSerializer,
)


class CityListView(ListAPIView[City]):
    """Enabled cities, largest first."""

    permission_classes = [AllowAny]
    pagination_class = None
    serializer_class = CitySerializer
    queryset = City.objects.enabled().largest_first()


class DistrictListView(ListAPIView[District]):
    """Districts of an enabled city."""

    permission_classes = [AllowAny]
    pagination_class = None
    serializer_class = DistrictSerializer
    queryset = District.objects.order_by("name_ar")

    def get_queryset(self) -> QuerySet[District]:
        city = get_object_or_404(City.objects.enabled(), id=self.kwargs["city_id"])
        return super().get_queryset().filter(city=city)


class ResolveLocationView(APIView):
    """The city and district of a pin, or 422 area_not_covered."""

    permission_classes = [AllowAny]

    @extend_schema(parameters=[CoordinatesSerializer], responses=ResolvedLocationSerializer)
    def get(self, request: Request) -> Response:
        coordinates = validate_input(CoordinatesSerializer, request.query_params)
        district = resolve_district(**coordinates)
        return Response(ResolvedLocationSerializer(district).data)
