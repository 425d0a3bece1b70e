"""Plain-text messages by mail, or by the SMS backend that settings.SMS_BACKEND names."""

from typing import Protocol

from django.conf import settings
from django.core.mail import send_mail
from django.utils.module_loading import import_string


class SmsDeliveryError(OSError):
    """An OSError, as smtplib's errors are, so that one retry rule covers mail and SMS."""


class SmsBackend(Protocol):
    def send_message(self, phone: str, text: str) -> None: ...


def is_email(recipient: str) -> bool:
    return "@" in recipient


def can_send_to(recipient: str) -> bool:
    if is_email(recipient):
        return True
    return bool(settings.SMS_BACKEND) and recipient.startswith(tuple(settings.SMS_PHONE_PREFIXES))


def send_text(recipient: str, *, subject: str, text: str) -> None:
    """Send `text` to an email address or E.164 number. It blocks, so call it from a task."""
    if is_email(recipient):
        send_mail(subject, text, from_email=None, recipient_list=[recipient])
    else:
        backend: SmsBackend = import_string(settings.SMS_BACKEND)()
        backend.send_message(recipient, text)
