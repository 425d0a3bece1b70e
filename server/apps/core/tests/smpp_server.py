"""A loopback SMPP 3.4 server. It decodes PDUs itself, so that it checks smpplib's encoding."""

import struct
from contextlib import contextmanager
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread
from typing import NamedTuple

HEADER = struct.Struct(">IIII")
BIND_TRANSMITTER, SUBMIT_SM, UNBIND = 0x02, 0x04, 0x06
RESPONSE_BIT = 0x80000000
STATUS_OK, STATUS_INVALID_PASSWORD, STATUS_THROTTLED = 0x00, 0x0E, 0x58
UCS2_DATA_CODING = 0x08
USER_DATA_HEADER_BIT = 0x40


class Submission(NamedTuple):
    sender: str
    recipient: str
    text: str


def parse_submission(body):
    _service_type, body = body.split(b"\0", 1)
    sender, body = body[2:].split(b"\0", 1)
    recipient, body = body[2:].split(b"\0", 1)
    esm_class, data_coding, length = struct.unpack_from("B6xBxB", body)
    message = body[10 : 10 + length]
    if esm_class & USER_DATA_HEADER_BIT:
        message = message[1 + message[0] :]
    text = message.decode("utf-16-be" if data_coding == UCS2_DATA_CODING else "ascii")
    return Submission(sender.decode(), recipient.decode(), text)


class SmppHandler(StreamRequestHandler):
    def handle(self):
        while header := self.rfile.read(HEADER.size):
            length, command, _, sequence = HEADER.unpack(header)
            status = self.execute_command(command, self.rfile.read(length - HEADER.size))
            body = b"" if command == UNBIND or status else b"1\0"
            header = HEADER.pack(HEADER.size + len(body), command | RESPONSE_BIT, status, sequence)
            self.wfile.write(header + body)

    def execute_command(self, command, body):
        if command == BIND_TRANSMITTER and not body.startswith(b"laqta\0p@ss\0"):
            return STATUS_INVALID_PASSWORD
        if command == SUBMIT_SM:
            if self.server.pending_error_statuses:
                return self.server.pending_error_statuses.pop()
            self.server.submissions.append(parse_submission(body))
        return STATUS_OK


@contextmanager
def run_smpp_server():
    with TCPServer(("127.0.0.1", 0), SmppHandler) as server:
        server.url = f"smpp://laqta:p%40ss@127.0.0.1:{server.server_address[1]}"
        server.submissions = []
        server.pending_error_statuses = []
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
