from collections.abc import Callable
from datetime import datetime
from functools import cached_property
from operator import attrgetter
from typing import Any, TypeVar, cast

from django.db.models import DateTimeField, Model, UUIDField
from django.utils import timezone
from rest_framework import serializers

ModelType = TypeVar("ModelType", bound=Model)
Getter = Callable[[Any], Any]


class ReadOnlyModelSerializer(serializers.ModelSerializer[ModelType]):
    """A ModelSerializer for the hundreds of values on a listing page.

    It copies an undeclared field straight from the instance, where DRF would build a Field on
    every request and call it for every value. Such a field must be a string, number, boolean,
    UUID or datetime; declare any other.
    """

    def to_representation(self, instance: ModelType) -> dict[str, Any]:
        return {name: get_value(instance) for name, get_value in self._getter_by_name.items()}

    @cached_property
    def _getter_by_name(self) -> dict[str, Getter]:
        declared_fields = serializers.Serializer.get_fields(self)
        return {
            name: self._build_declared_getter(name, declared_fields[name])
            if name in declared_fields
            else self._build_column_getter(name)
            for name in self.Meta.fields
        }

    def _build_declared_getter(self, name: str, field: Any) -> Getter:
        field.bind(name, self)
        if isinstance(field, serializers.SerializerMethodField):
            return cast(Getter, getattr(self, field.method_name))
        return _convert_unless_null(field.get_attribute, field.to_representation)

    def _build_column_getter(self, name: str) -> Getter:
        model: type[Model] = self.Meta.model
        match model._meta.get_field(name):
            case UUIDField():
                return _convert_unless_null(attrgetter(name), str)
            case DateTimeField():
                return _convert_unless_null(attrgetter(name), _format_datetime)
        return attrgetter(name)


def _convert_unless_null(get_value: Getter, convert_value: Callable[[Any], Any]) -> Getter:
    def get_converted_value(instance: Any) -> Any:
        value = get_value(instance)
        return None if value is None else convert_value(value)

    return get_converted_value


def _format_datetime(value: datetime) -> str:
    return value.astimezone(timezone.get_default_timezone()).isoformat()
