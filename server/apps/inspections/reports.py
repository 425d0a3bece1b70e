"""Report files: validation, private storage and expiring links."""

from datetime import timedelta
from uuid import uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import storages
from django.core.signing import BadSignature, TimestampSigner
from django.urls import reverse

from apps.core.errors import ForbiddenError, PayloadTooLargeError, UnprocessableError
from apps.inspections.models import InspectionRequest

REPORT_ROOT = "reports/"
REPORT_LINK_LIFETIME = timedelta(minutes=5)
# PDF readers accept the header and the end-of-file marker this far from each end of a file.
PDF_MARKER_WINDOW_BYTES = 1024


def save_report_file(content: bytes) -> str:
    """Store `content` under a new key and return it. Raise unless it is a complete PDF."""
    if len(content) > settings.MAX_REPORT_BYTES:
        raise PayloadTooLargeError(
            "report_too_large",
            f"file has {len(content)} bytes; the limit is {settings.MAX_REPORT_BYTES}.",
        )
    if b"%PDF-" not in content[:PDF_MARKER_WINDOW_BYTES]:
        raise UnprocessableError("report_not_pdf", "file has no %PDF- header.")
    if b"%%EOF" not in content.rstrip(b"\0\t\r\n ")[-PDF_MARKER_WINDOW_BYTES:]:
        raise UnprocessableError("report_truncated", "file does not end with %%EOF.")
    return storages["private"].save(f"{REPORT_ROOT}{uuid4()}.pdf", ContentFile(content))


def build_report_path(inspection: InspectionRequest) -> str:
    token = _create_signer(inspection).sign("report")
    return reverse("inspection-report-file", args=[inspection.id], query={"token": token})


def read_report_file(inspection: InspectionRequest, token: str) -> bytes:
    try:
        _create_signer(inspection).unsign(token, max_age=REPORT_LINK_LIFETIME)
    except BadSignature as error:
        raise ForbiddenError("report_link_invalid", "token is invalid or expired.") from error
    with storages["private"].open(inspection.report_key) as report_file:
        content: bytes = report_file.read()
    return content


def _create_signer(inspection: InspectionRequest) -> TimestampSigner:
    # report_key in the salt revokes every link when the report is replaced or erased.
    return TimestampSigner(salt=f"inspection_report:{inspection.id}:{inspection.report_key}")
