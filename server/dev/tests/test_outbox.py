import pytest

from apps.core.messaging import send_text

pytestmark = pytest.mark.urls("dev.urls")


@pytest.mark.parametrize("recipient", ["name@example.com", "+966501234567"])
def test_outbox_lists_messages_of_recipient_newest_first(client, settings, recipient):
    settings.EMAIL_BACKEND = "dev.outbox.OutboxEmailBackend"
    settings.SMS_BACKEND = "dev.outbox.OutboxSmsBackend"
    send_text(recipient, subject="", text="first")
    send_text("other@example.com", subject="", text="other")
    send_text(recipient, subject="", text="second")

    messages = client.get(f"/dev/outbox?recipient={recipient}").json()

    assert [message["text"] for message in messages] == ["second", "first"]
