from django.db import models


class MediaErrorCode(models.TextChoices):
    UNREADABLE_FILE = "unreadable_file"
    RESOLUTION_TOO_HIGH = "resolution_too_high"
    VIDEO_TOO_LONG = "video_too_long"
    PROCESSING_FAILED = "processing_failed"
    UPLOAD_EXPIRED = "upload_expired"


class InvalidMediaError(Exception):
    """The uploaded content is at fault, so another processing attempt cannot succeed."""

    def __init__(self, error_code: MediaErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.error_code = error_code
