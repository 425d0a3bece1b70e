from typing import Any

from django.core.files.base import ContentFile, File
from django.db.models import QuerySet
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.parsers import FileUploadParser
from rest_framework.request import Request
from rest_framework.response import Response

from apps.accounts.authentication import get_user
from apps.core.throttling import enforce_rate_limit
from apps.core.validation import validate_input
from apps.media.models import Media
from apps.media.serializers import ChunkQuerySerializer, MediaCreateSerializer, MediaSerializer
from apps.media.services.upload import append_chunk, create_media, restart_upload

# Each request stores a row or an object, so even a tiny one counts against the byte limit.
MIN_THROTTLE_COST_BYTES = 64 * 1024


class ChunkParser(FileUploadParser):
    media_type = "application/octet-stream"

    def get_filename(self, *_args: Any, **_kwargs: Any) -> str:
        return "chunk"


class UploaderMediaView(generics.GenericAPIView[Media]):
    serializer_class = MediaSerializer
    lookup_url_kwarg = "media_id"

    def get_queryset(self) -> QuerySet[Media]:
        return Media.objects.filter(uploader=get_user(self.request))

    def throttle_upload(self, size_bytes: int = 0) -> None:
        cost = max(size_bytes, MIN_THROTTLE_COST_BYTES)
        enforce_rate_limit("uploaded_bytes", self.request.user.pk, cost)


class MediaCreateView(UploaderMediaView):
    @extend_schema(request=MediaCreateSerializer, responses={201: MediaSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(MediaCreateSerializer, request.data)
        self.throttle_upload()
        media = create_media(uploader=get_user(request), **fields)
        return Response(self.get_serializer(media).data, status=status.HTTP_201_CREATED)


class MediaDetailView(UploaderMediaView, generics.RetrieveAPIView[Media]):
    """Return the upload offset and processing state of the caller's media."""


class MediaChunkView(UploaderMediaView):
    parser_classes = [ChunkParser]

    @extend_schema(
        parameters=[ChunkQuerySerializer], request={ChunkParser.media_type: OpenApiTypes.BINARY}
    )
    def post(self, request: Request, **_kwargs: Any) -> Response:
        media = self.get_object()
        query = validate_input(ChunkQuerySerializer, request.query_params)
        # DRF does not call the parser for an empty body.
        content: File[bytes] = request.FILES.get("file", ContentFile(b""))
        self.throttle_upload(content.size)
        with content:
            media = append_chunk(media, offset=query["offset"], content=content)
        return Response(self.get_serializer(media).data)


class MediaRestartView(UploaderMediaView):
    @extend_schema(request=None)
    def post(self, request: Request, **_kwargs: Any) -> Response:
        """Reopen failed media at offset 0. Media in another state is returned unchanged."""
        return Response(self.get_serializer(restart_upload(self.get_object())).data)
