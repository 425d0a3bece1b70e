import ssl
from socket import socket
from urllib.parse import unquote, urlsplit

from django.conf import settings
from smpplib import consts, exceptions, gsm
from smpplib.client import Client

from apps.core.messaging import SmsDeliveryError

DEFAULT_SMPP_PORT = 2775
SMPP_TIMEOUT_SECONDS = 15


class HostTlsContext:
    """Supplies the server_hostname that smpplib omits, without which no certificate is checked."""

    def __init__(self, hostname: str | None) -> None:
        self.hostname = hostname

    def wrap_socket(self, plain_socket: socket) -> ssl.SSLSocket:
        return ssl.create_default_context().wrap_socket(plain_socket, server_hostname=self.hostname)


class SmppBackend:
    """Sends through settings.SMPP_URL: smpp://system_id:password@host:port, or smpps:// for TLS."""

    def send_message(self, phone: str, text: str) -> None:
        url = urlsplit(settings.SMPP_URL)
        client = Client(
            url.hostname,
            url.port or DEFAULT_SMPP_PORT,
            timeout=SMPP_TIMEOUT_SECONDS,
            logger_name=__name__,
            ssl_context=None if url.scheme == "smpp" else HostTlsContext(url.hostname),
            allow_unknown_opt_params=True,
        )
        client.set_message_sent_handler(lambda pdu: None)
        try:
            with client:
                client.connect()
                client.bind_transmitter(
                    system_id=unquote(url.username or ""), password=unquote(url.password or "")
                )
                _submit_text(client, phone, text)
        except (exceptions.ConnectionError, exceptions.PDUError) as error:
            raise SmsDeliveryError(f"SMPP server {url.hostname} failed: {error!r}") from error


def _submit_text(client: Client, phone: str, text: str) -> None:
    parts, data_coding, esm_class = gsm.make_parts(text)
    for part in parts:
        client.send_message(
            source_addr_ton=consts.SMPP_TON_ALNUM,
            source_addr=settings.SMS_SENDER_ID,
            dest_addr_ton=consts.SMPP_TON_INTL,
            dest_addr_npi=consts.SMPP_NPI_ISDN,
            destination_addr=phone.removeprefix("+"),
            short_message=part,
            data_coding=data_coding,
            esm_class=esm_class,
        )
        client.read_once(auto_send_enquire_link=False)
