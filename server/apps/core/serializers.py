from datetime import datetime
from functools import cached_property
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model
from django.utils import timezone
from rest_framework import serializers

ModelType = TypeVar("ModelType", bound=Model)


class ReadOnlyModelSerializer(serializers.ModelSerializer[ModelType]):
    """A ModelSerializer for the hundreds of values on a listing page.

    It copies an undeclared field straight from the instance, where DRF would build a Field on
    every request and call it for every value. Such a field must be a string, number, boolean,
    UUID or datetime; declare any other.
    """

    def to_representation(self, instance: ModelType) -> dict[str, Any]:
        data = {}
        for name in self.Meta.fields:
            field = self._bound_declared_fields.get(name)
            if field is None:
                data[name] = _convert_to_primitive(getattr(instance, name))
            else:
                value = field.get_attribute(instance)
                data[name] = None if value is None else field.to_representation(value)
        return data

    @cached_property
    def _bound_declared_fields(self) -> dict[str, Any]:
        fields = serializers.Serializer.get_fields(self)
        for name, field in fields.items():
            field.bind(name, self)
        return fields


def _convert_to_primitive(value: object) -> object:
    if isinstance(value, UUID):
        return str(value)
    if isinstance(value, datetime):
        return value.astimezone(timezone.get_default_timezone()).isoformat()
    return value
