"""One-time codes. Their limits are counted in PostgreSQL, so they hold while Redis is down."""

from datetime import timedelta

from celery.exceptions import OperationalError
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from rest_framework.exceptions import Throttled

from apps.accounts.models import OneTimeCode
from apps.accounts.tasks import send_code
from apps.core.errors import UnprocessableError
from apps.core.messaging import can_send_to
from apps.core.throttling import get_rate_limit

CODE_LIFETIME = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 5


def request_code(identifier: str, locale: str) -> None:
    """Invalidate the current code of `identifier` and queue the delivery of a new one."""
    if not can_send_to(identifier):
        raise UnprocessableError("sms_unavailable", "No SMS backend serves this phone number.")

    _reset_code(identifier)
    try:
        send_code.delay(identifier, locale)
    except OperationalError:
        # Otherwise five retries during a broker outage would lock the user out for an hour.
        counted_codes = OneTimeCode.objects.filter(identifier=identifier, request_count__gt=0)
        counted_codes.update(request_count=F("request_count") - 1)
        raise


def consume_code(identifier: str, code: str) -> None:
    """Spend one attempt, and raise UnprocessableError unless `code` is the current one."""
    # Durable, because an enclosing transaction would roll a failed attempt back with the error.
    with transaction.atomic(durable=True):
        record = OneTimeCode.objects.select_for_update().find_unexpired(identifier)
        if record is None:
            raise UnprocessableError("code_expired", "identifier has no unexpired code.")
        if record.attempt_count >= MAX_ATTEMPT_COUNT:
            raise UnprocessableError(
                "code_attempts_exceeded", f"attempt_count has reached {MAX_ATTEMPT_COUNT}."
            )
        is_match = constant_time_compare(record.code_digest, record.hash_code(code))
        record.attempt_count += 1
        if is_match:
            record.expires_at = timezone.now()
            record.code_digest = ""
        record.save()

    if not is_match:
        raise UnprocessableError("invalid_code", "code does not match.")


@transaction.atomic
def _reset_code(identifier: str) -> None:
    record, _ = OneTimeCode.objects.select_for_update().get_or_create(identifier=identifier)
    _count_request(record)
    record.code_digest = ""
    record.attempt_count = 0
    record.expires_at = timezone.now() + CODE_LIFETIME
    record.save()


def _count_request(record: OneTimeCode) -> None:
    limit = get_rate_limit("code_request_identifier")
    if limit is None:
        return

    now = timezone.now()
    if record.request_window_ends_at <= now:
        record.request_window_ends_at = now + limit.window
        record.request_count = 0
    if record.request_count >= limit.max_count:
        raise Throttled(wait=(record.request_window_ends_at - now).total_seconds())
    record.request_count += 1
