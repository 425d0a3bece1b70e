from typing import NamedTuple


class SmsMessage(NamedTuple):
    phone: str
    text: str


class FakeSmsBackend:
    outbox = []

    def send_message(self, phone, text):
        self.outbox.append(SmsMessage(phone, text))
