from functools import cached_property
from typing import Any
from urllib.parse import urljoin

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from apps.core.serializers import ReadOnlyModelSerializer
from apps.media.errors import MediaErrorCode
from apps.media.limits import MAX_PHOTO_BYTES, MAX_VIDEO_BYTES
from apps.media.models import Media, MediaKind, MediaState
from apps.media.renditions import output
from apps.media.rows import MediaRow
from apps.media.storage import get_rendition_root_url


class MediaCoverSerializer(ReadOnlyModelSerializer[Media]):
    thumb_url = serializers.SerializerMethodField()

    class Meta:
        model = Media
        fields = ["thumb_url", "blurhash"]
        read_only_fields = fields

    def get_thumb_url(self, media: Media | MediaRow) -> str | None:
        is_video = media.kind == MediaKind.VIDEO
        filename = output.POSTER_FILENAME if is_video else output.THUMBNAIL_FILENAME
        return self._build_rendition_url(media, filename)

    def _build_rendition_url(self, media: Media | MediaRow, filename: str) -> str | None:
        if media.state != MediaState.READY:
            return None
        return f"{self._rendition_root_url}{media.storage_id}/{filename}"

    @cached_property
    def _rendition_root_url(self) -> str:
        """Resolved once, because a feed page holds hundreds of URLs and Storage.url is slow."""
        request = self.context.get("request")
        origin: str = request.build_absolute_uri("/") if request else settings.PUBLIC_URL
        return urljoin(origin, get_rendition_root_url())


class MediaSerializer(MediaCoverSerializer):
    listing_id = serializers.UUIDField(read_only=True, allow_null=True)
    url = serializers.SerializerMethodField()
    low_bitrate_url = serializers.SerializerMethodField()
    error_code = serializers.SerializerMethodField()

    class Meta(MediaCoverSerializer.Meta):
        fields = [
            "id",
            "listing_id",
            "kind",
            "state",
            "error_code",
            "order",
            "url",
            "low_bitrate_url",
            "thumb_url",
            "blurhash",
            "width",
            "height",
            "duration_s",
            "size_bytes",
            "received_bytes",
        ]
        read_only_fields = fields

    def get_url(self, media: Media | MediaRow) -> str | None:
        is_video = media.kind == MediaKind.VIDEO
        filename = output.VIDEO_FILENAME if is_video else output.PHOTO_FILENAME
        return self._build_rendition_url(media, filename)

    def get_low_bitrate_url(self, media: Media | MediaRow) -> str | None:
        if media.kind != MediaKind.VIDEO:
            return None
        return self._build_rendition_url(media, output.LOW_BITRATE_VIDEO_FILENAME)

    @extend_schema_field(serializers.ChoiceField(MediaErrorCode.choices, allow_null=True))
    def get_error_code(self, media: Media | MediaRow) -> str | None:
        return media.error_code or None


class MediaCreateSerializer(serializers.Serializer[Media]):
    id = serializers.UUIDField(source="media_id", required=False)
    kind = serializers.ChoiceField(MediaKind.choices)
    size_bytes = serializers.IntegerField(min_value=0)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        max_bytes = MAX_VIDEO_BYTES if attrs["kind"] == MediaKind.VIDEO else MAX_PHOTO_BYTES
        if attrs["size_bytes"] > max_bytes:
            detail = f"{attrs['size_bytes']} exceeds {max_bytes} for kind {attrs['kind']}"
            raise serializers.ValidationError({"size_bytes": [detail]}, code="max_value")
        return attrs


class ChunkQuerySerializer(serializers.Serializer[None]):
    offset = serializers.IntegerField(min_value=0, help_text="Must equal receivedBytes.")
