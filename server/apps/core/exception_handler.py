"""Renders every API error as {code, detail, fields?}."""

import logging
from collections.abc import Iterator
from typing import Any

from celery.exceptions import OperationalError as BrokerError
from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError as DatabaseOperationalError
from django.http import Http404
from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from apps.core.errors import NotFoundError, PayloadTooLargeError, ServiceUnavailableError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_to_api_error(exception)
    if error is None or (response := exception_handler(error, context)) is None:
        return None

    response.data = serialize_error(error)
    if response.status_code == status.HTTP_400_BAD_REQUEST:
        response.status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    return response


def serialize_error(error: APIException) -> dict[str, Any]:
    """Return the body of an error response or an error frame."""
    if not isinstance(error, ValidationError):
        return {"code": error.get_codes(), "detail": _escape_surrogates(str(error.detail))}

    details_by_field = {
        field: list(_flatten_details(details))
        for field, details in as_serializer_error(error).items()
    }
    summary = " ".join(f"{field}: {details[0]}" for field, details in details_by_field.items())
    return {
        "code": "validation_error",
        "detail": _escape_surrogates(summary),
        "fields": {
            field: [detail.code for detail in details]
            for field, details in details_by_field.items()
        },
    }


def _convert_to_api_error(exception: Exception) -> APIException | None:
    match exception:
        case APIException():
            return exception
        case Http404():
            return NotFoundError("not_found", str(exception))
        case RequestDataTooBig():
            return PayloadTooLargeError("payload_too_large", str(exception))
        case DatabaseOperationalError() | BrokerError():
            logger.error("PostgreSQL or the broker failed during a request: %r", exception)
            return ServiceUnavailableError("server_error", "A backing service is unavailable.")
    return None


def _escape_surrogates(detail: str) -> str:
    """A detail may quote the input, and UTF-8 cannot encode the lone surrogates of JSON."""
    return detail.encode(errors="backslashreplace").decode()


def _flatten_details(details: Any) -> Iterator[ErrorDetail]:
    """Yield the leaves of the nested errors that list fields and nested serializers produce."""
    if isinstance(details, ErrorDetail):
        yield details
        return
    for child in details.values() if isinstance(details, dict) else details:
        yield from _flatten_details(child)
