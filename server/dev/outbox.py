"""Fake mail and SMS backends. Workers write to a Redis list, which /dev/outbox reads."""

import json
import logging
from collections.abc import Sequence
from typing import TypedDict
from uuid import uuid4

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from apps.core.redis import build_redis_key, get_redis_client

logger = logging.getLogger(__name__)

MAX_OUTBOX_LENGTH = 200


class OutboxMessage(TypedDict):
    id: str
    recipient: str
    text: str


def record_message(recipient: str, text: str) -> None:
    logger.warning("Message to %s: %s", recipient, text)
    message = OutboxMessage(id=str(uuid4()), recipient=recipient, text=text)
    key = build_redis_key("outbox")
    get_redis_client().lpush(key, json.dumps(message))
    get_redis_client().ltrim(key, 0, MAX_OUTBOX_LENGTH - 1)


def list_messages() -> list[OutboxMessage]:
    """Return the recorded messages, newest first."""
    entries = get_redis_client().lrange(build_redis_key("outbox"), 0, -1)
    return [json.loads(entry) for entry in entries]


class OutboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.recipients():
                record_message(recipient, str(message.body))
        return len(email_messages)


class OutboxSmsBackend:
    def send_message(self, phone: str, text: str) -> None:
        record_message(phone, text)
