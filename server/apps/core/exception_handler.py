"""Renders every API error as {code, detail, fields?}."""

from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from rest_framework import status
from rest_framework.exceptions import ErrorDetail, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from apps.core.errors import PayloadTooLargeError


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, RequestDataTooBig):
        exception = PayloadTooLargeError("payload_too_large", str(exception))

    response = exception_handler(exception, context)
    if response is None:
        return None

    if isinstance(exception, ValidationError):
        response.data = serialize_validation_error(exception)
    else:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "detail": detail}
    if response.status_code == status.HTTP_400_BAD_REQUEST:
        response.status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    return response


def serialize_validation_error(error: ValidationError) -> dict[str, Any]:
    details_by_field = {
        field: list(_flatten_details(details))
        for field, details in as_serializer_error(error).items()
    }
    return {
        "code": "validation_error",
        "detail": " ".join(f"{field}: {details[0]}" for field, details in details_by_field.items()),
        "fields": {
            field: [detail.code for detail in details]
            for field, details in details_by_field.items()
        },
    }


def _flatten_details(details: Any) -> Iterator[ErrorDetail]:
    """Yield the leaves of the nested errors that list fields and nested serializers produce."""
    if isinstance(details, ErrorDetail):
        yield details
        return
    for child in details.values() if isinstance(details, dict) else details:
        yield from _flatten_details(child)
