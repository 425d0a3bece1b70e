from dataclasses import dataclass
from io import BytesIO
from typing import Any
from uuid import UUID

from django.conf import settings
from rest_framework.exceptions import ParseError

from apps.core.errors import PayloadTooLargeError, UnprocessableError
from apps.core.parsers import CamelCaseJSONParser


@dataclass(frozen=True)
class Frame:
    frame_type: str
    data: dict[str, Any]

    def get_id(self) -> UUID | None:
        """Return the client's id for this frame, which an error frame repeats."""
        try:
            return UUID(str(self.data.get("id")))
        except ValueError:
            return None


def parse_frame(text: str | None) -> Frame:
    """Parse a client's frame. `text` is None for a binary frame, which is malformed."""
    content = (text or "").encode()
    max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
    if len(content) > max_bytes:
        raise PayloadTooLargeError(
            "payload_too_large", f"Frame of {len(content)} bytes exceeds {max_bytes}."
        )
    try:
        document = CamelCaseJSONParser().parse(BytesIO(content))
    except ParseError as error:
        raise UnprocessableError("malformed_frame", "Frame is not JSON text.") from error
    match document:
        case {"type": str(frame_type), "data": dict(data)}:
            return Frame(frame_type, data)
        case _:
            raise UnprocessableError("malformed_frame", "Expected {type: string, data: object}.")
