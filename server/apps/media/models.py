from uuid import uuid4

from django.conf import settings
from django.db import models

from apps.core.models import UUIDModel
from apps.media.errors import MediaErrorCode


class MediaKind(models.TextChoices):
    PHOTO = "photo"
    VIDEO = "video"


class MediaState(models.TextChoices):
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class Media(UUIDModel):
    """A photo or video. Its state stays `uploading` until processing ends."""

    uploader = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="uploaded_media"
    )
    listing = models.ForeignKey(
        "listings.Listing", null=True, blank=True, on_delete=models.SET_NULL, related_name="media"
    )
    previous_listing_id = models.UUIDField(
        null=True, blank=True, help_text="The listing in which an edit replaced this media."
    )
    order = models.PositiveSmallIntegerField(default=0)
    kind = models.CharField(max_length=8, choices=MediaKind)
    state = models.CharField(max_length=16, choices=MediaState, default=MediaState.UPLOADING)
    error_code = models.CharField(max_length=32, choices=MediaErrorCode, blank=True)

    # Clients choose `id` and may reuse it after a deletion, so it cannot name cached files.
    storage_id = models.UUIDField(default=uuid4, editable=False)
    size_bytes = models.PositiveIntegerField()
    received_bytes = models.PositiveIntegerField(default=0)
    queued_at = models.DateTimeField(
        null=True, blank=True, help_text="Time of the last enqueue, while processing is pending."
    )
    attempt_count = models.PositiveSmallIntegerField(default=0)

    width = models.PositiveIntegerField(null=True, blank=True)
    height = models.PositiveIntegerField(null=True, blank=True)
    duration_s = models.PositiveSmallIntegerField(null=True, blank=True)
    blurhash = models.CharField(max_length=64, blank=True)

    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        ordering = ["order"]
        verbose_name_plural = "media"
        indexes = [
            models.Index(
                fields=["queued_at"],
                condition=models.Q(queued_at__isnull=False),
                name="media_queued",
            ),
            models.Index(
                fields=["previous_listing_id"],
                condition=models.Q(previous_listing_id__isnull=False),
                name="media_replaced",
            ),
            models.Index(
                fields=["updated_at"],
                condition=models.Q(state=MediaState.UPLOADING),
                name="media_uploading",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"


class MediaTombstone(models.Model):
    """Marks the files of a deleted Media for deletion, so that a lost task cannot orphan them."""

    storage_id = models.UUIDField(primary_key=True)

    def __str__(self) -> str:
        return str(self.storage_id)
