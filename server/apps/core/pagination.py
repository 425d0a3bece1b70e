from typing import Any

from django.core.exceptions import ImproperlyConfigured
from django.core.signing import BadSignature, Signer
from django.db.models import F, Field, Func, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response

from apps.core.errors import UnprocessableError


class Row(Func):
    """A SQL row constructor. PostgreSQL answers a row comparison with one index range scan."""

    function = "ROW"
    output_field = Field()


class Keyset:
    """The ordering of a queryset, and the cursors that point into that ordering."""

    def __init__(self, queryset: QuerySet[Any]) -> None:
        ordering = [str(term) for term in queryset.query.order_by]
        directions = {term.startswith("-") for term in ordering}
        if len(directions) != 1:
            raise ImproperlyConfigured(f"order_by must name fields in one direction: {ordering}")
        self.queryset = queryset
        self.is_descending = directions.pop()
        self.field_names = [term.removeprefix("-") for term in ordering]
        # The signature rejects malformed values, and its salt a cursor of another ordering.
        self.signer = Signer(salt=f"cursor:{queryset.model.__name__}:{ordering}")

    def encode_cursor(self, row: object) -> str:
        return self.signer.sign_object([str(getattr(row, name)) for name in self.field_names])

    def filter_after(self, cursor: str) -> QuerySet[Any]:
        try:
            values = self.signer.unsign_object(cursor)
        except BadSignature as error:
            raise UnprocessableError("invalid_cursor", "cursor is not from this list.") from error
        lookup = LessThan if self.is_descending else GreaterThan
        return self.queryset.filter(
            lookup(Row(*map(F, self.field_names)), Row(*map(Value, values)))
        )


class KeysetPagination(BasePagination):
    """Pages by the queryset's own order_by, such as ("-created_at", "-id").

    The terms are non-null fields or annotations, and the last one is unique. DRF's
    CursorPagination keys on the first term alone and loops forever past 1,000 equal values.
    """

    page_size = 20
    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        keyset = Keyset(queryset)
        if cursor := request.query_params.get("cursor"):
            queryset = keyset.filter_after(cursor)
        rows = list(queryset[: self.page_size + 1])
        page = rows[: self.page_size]
        self.next_cursor = keyset.encode_cursor(page[-1]) if len(rows) > len(page) else None
        return page

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next_cursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
            "required": ["results", "next_cursor"],
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]
