from typing import Any

from django import forms
from django.db.models import Q
from django.http import QueryDict
from django_filters import rest_framework as filters
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field

from apps.geo.models import District
from apps.listings.choices import TYPES_WITHOUT_BEDROOMS, ListingPurpose, ListingType
from apps.listings.geometry import BoundingBox
from apps.listings.limits import MAX_ROOM_COUNT
from apps.listings.querysets import ListingQuerySet

OPEN_ENDED_BEDROOM_COUNT = 5
DEFAULT_SORT = "newest"
ORDERING_BY_SORT = {
    "newest": ("-activated_at", "-id"),
    "price_asc": ("comparable_price_sar", "id"),
    "price_desc": ("-comparable_price_sar", "-id"),
}


class BoundingBoxField(forms.Field):
    def to_python(self, value: str | None) -> BoundingBox | None:
        if not value:
            return None
        error = forms.ValidationError("Expected west,south,east,north in degrees.", code="invalid")
        try:
            west, south, east, north = map(float, value.split(","))
        except ValueError:
            raise error from None
        # A zoomed-out map that repeats the globe reports longitudes beyond ±180.
        if not (-720 <= west <= east <= 720 and -90 <= south <= north <= 90):
            raise error
        return BoundingBox(west, south, east, north)


@extend_schema_field(OpenApiTypes.STR)
class BoundingBoxFilter(filters.Filter):  # type: ignore[misc]
    field_class = BoundingBoxField

    def filter(self, listings: ListingQuerySet, bbox: BoundingBox | None) -> ListingQuerySet:
        return listings.filter(bbox.build_condition()) if bbox else listings


@extend_schema_field(OpenApiTypes.INT)
class IntegerFilter(filters.Filter):  # type: ignore[misc]
    field_class = forms.IntegerField


class ListingFilterForm(forms.Form):
    def clean(self) -> dict[str, Any]:
        """Swap a minimum that exceeds its maximum."""
        values = self.cleaned_data
        for min_name, max_name in [("price_min", "price_max"), ("area_min", "area_max")]:
            if values.get(min_name) is not None and values.get(max_name) is not None:
                values[min_name], values[max_name] = sorted([values[min_name], values[max_name]])
        return values


class ListingFilterSet(filters.FilterSet):  # type: ignore[misc]
    city_id = filters.CharFilter()
    district_id = filters.ModelMultipleChoiceFilter(
        queryset=District.objects.all(), method="filter_any_of"
    )
    type = filters.MultipleChoiceFilter(choices=ListingType.choices, method="filter_any_of")
    purpose = filters.ChoiceFilter(choices=ListingPurpose.choices)
    price_min = IntegerFilter("comparable_price_sar", "gte", min_value=0)
    price_max = IntegerFilter("comparable_price_sar", "lte", min_value=0)
    area_min = IntegerFilter("area_m2", "gte", min_value=0)
    area_max = IntegerFilter("area_m2", "lte", min_value=0)
    bedrooms = IntegerFilter(method="filter_bedrooms", min_value=0, max_value=MAX_ROOM_COUNT)
    owner_id = filters.UUIDFilter()
    bbox = BoundingBoxFilter()

    class Meta:
        form = ListingFilterForm

    def __init__(self, data: QueryDict, *args: Any, **kwargs: Any) -> None:
        # A FilterSet copies and validates each of its filters on every request, so it is given
        # only those that the request needs.
        self.base_filters = {
            name: declared_filter
            for name, declared_filter in self.declared_filters.items()
            if name in data or declared_filter.extra["required"]
        }
        super().__init__(data, *args, **kwargs)

    def filter_any_of(self, listings: ListingQuerySet, name: str, values: Any) -> ListingQuerySet:
        return listings.filter(**{f"{name}__in": list(values)}) if values else listings

    def filter_bedrooms(self, listings: ListingQuerySet, name: str, count: int) -> ListingQuerySet:
        """Match the bedroom count. Land and shops pass only if the type filter names them."""
        is_open_ended = count >= OPEN_ENDED_BEDROOM_COUNT
        has_bedrooms = Q(bedrooms__gte=count) if is_open_ended else Q(bedrooms=count)
        exempt_types = TYPES_WITHOUT_BEDROOMS.intersection(self.form.cleaned_data.get("type", []))
        return listings.filter(has_bedrooms | Q(type__in=exempt_types))


class SortedListingFilterSet(ListingFilterSet):
    sort = filters.ChoiceFilter(
        choices=[(sort, sort) for sort in ORDERING_BY_SORT], method="apply_sort"
    )

    def apply_sort(self, listings: ListingQuerySet, name: str, sort: str) -> ListingQuerySet:
        return listings.order_by(*ORDERING_BY_SORT[sort])


class MapFilterSet(ListingFilterSet):
    bbox = BoundingBoxFilter(required=True)
