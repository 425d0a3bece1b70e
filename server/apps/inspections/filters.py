import django_filters
from django.db import models
from rest_framework.exceptions import PermissionDenied

from apps.accounts.authentication import get_user
from apps.inspections.models import InspectionRequestQuerySet
from apps.inspections.transitions import InspectionStatus

DEFAULT_ORDERING = ("-updated_at", "-id")
# A queue of open requests starts with the one that is due first.
ORDERING_BY_STATUS: dict[str, tuple[str, ...]] = {
    InspectionStatus.SUBMITTED: ("preferred_date", "created_at", "id"),
    InspectionStatus.CONFIRMED: ("confirmed_at", "id"),
    InspectionStatus.ASSIGNED: ("confirmed_at", "id"),
    InspectionStatus.INSPECTED: ("confirmed_at", "id"),
}


class InspectionScope(models.TextChoices):
    OWN = "own"
    ALL = "all"


class InspectionFilterSet(django_filters.FilterSet):  # type: ignore[misc]
    scope = django_filters.ChoiceFilter(choices=InspectionScope.choices)
    status = django_filters.ChoiceFilter(choices=InspectionStatus.choices)
    listing_id = django_filters.UUIDFilter()

    def filter_queryset(self, queryset: InspectionRequestQuerySet) -> InspectionRequestQuerySet:
        user = get_user(self.request)
        # scope is applied here because a filter method does not run for an absent parameter.
        if self.form.cleaned_data.pop("scope") != InspectionScope.ALL:
            queryset = queryset.filter(requester=user)
        elif not user.is_coordinator:
            raise PermissionDenied("scope=all requires role coordinator.")
        inspections: InspectionRequestQuerySet = super().filter_queryset(queryset)
        status = self.form.cleaned_data["status"]
        return inspections.order_by(*ORDERING_BY_STATUS.get(status, DEFAULT_ORDERING))
