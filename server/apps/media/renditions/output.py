from dataclasses import dataclass

PHOTO_FILENAME = "photo.jpg"
THUMBNAIL_FILENAME = "thumbnail.jpg"
VIDEO_FILENAME = "720p.mp4"
LOW_BITRATE_VIDEO_FILENAME = "480p.mp4"
POSTER_FILENAME = "poster.jpg"


@dataclass(frozen=True)
class RenditionMetadata:
    """Properties of the largest rendition, as displayed."""

    width: int
    height: int
    blurhash: str
    duration_s: int | None = None
