import re
import socket
from email import message_from_bytes, policy
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller

from apps.core.messaging import SmsDeliveryError, send_text
from apps.core.tests.smpp_server import STATUS_THROTTLED, run_smpp_server

PHONE = "+966501234567"
EMAIL = "name@example.com"
CODE_PATTERNS = [("ar", r"رمز التحقق في لقطة: (\d{6})"), ("en", r"Your Laqta code is (\d{6})")]


@pytest.fixture
def smtp_messages(settings):
    messages = []

    async def record_message(server, session, envelope):
        messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    with socket.create_server(("127.0.0.1", 0)) as free_socket:
        settings.EMAIL_HOST, settings.EMAIL_PORT = free_socket.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    handler = SimpleNamespace(handle_DATA=record_message)
    controller = Controller(handler, settings.EMAIL_HOST, settings.EMAIL_PORT)
    controller.start()
    yield messages
    controller.stop()


@pytest.fixture
def smpp_server(settings):
    with run_smpp_server() as server:
        settings.SMS_BACKEND = "apps.core.smpp.SmppBackend"
        settings.SMPP_URL = server.url
        yield server


@pytest.mark.parametrize(("locale", "pattern"), CODE_PATTERNS)
def test_code_arrives_over_smtp(smtp_messages, post_code_request, verify_code, locale, pattern):
    post_code_request(EMAIL, locale=locale)

    [message] = smtp_messages
    assert message["To"] == EMAIL
    assert verify_code(EMAIL, re.match(pattern, message.get_content())[1]).status_code == 200


@pytest.mark.parametrize(("locale", "pattern"), CODE_PATTERNS)
def test_code_arrives_over_smpp(smpp_server, post_code_request, verify_code, locale, pattern):
    post_code_request(PHONE, locale=locale)

    [submission] = smpp_server.submissions
    assert (submission.sender, submission.recipient) == ("Laqta", "966501234567")
    assert verify_code(PHONE, re.match(pattern, submission.text)[1]).status_code == 200


def test_rejected_sms_is_retried(smpp_server, post_code_request, settings):
    settings.CELERY_TASK_EAGER_PROPAGATES = False
    smpp_server.pending_error_statuses.append(STATUS_THROTTLED)

    post_code_request(PHONE)

    assert len(smpp_server.submissions) == 1


def test_long_sms_arrives_in_parts(smpp_server):
    text = "رسالة جديدة في لقطة " * 8

    send_text(PHONE, subject="", text=text)

    assert len(smpp_server.submissions) == 3
    assert "".join(submission.text for submission in smpp_server.submissions) == text


def test_wrong_smpp_password_raises_delivery_error(smpp_server, settings):
    settings.SMPP_URL = smpp_server.url.replace("p%40ss", "wrong")

    with pytest.raises(SmsDeliveryError, match="Invalid Password"):
        send_text(PHONE, subject="", text="Hello")
