from copy import copy
from pathlib import Path
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import storages

from apps.accounts.models import User
from apps.media.models import Media, MediaKind, MediaState
from apps.media.services.processing import process_media
from apps.media.services.upload import append_chunk, create_media
from apps.media.storage import get_rendition_directory

KIND_BY_SUFFIX = {".jpg": MediaKind.PHOTO, ".mp4": MediaKind.VIDEO}


def import_media_directory(directory: Path, uploader: User) -> list[Media]:
    paths = sorted(path for path in directory.iterdir() if path.suffix in KIND_BY_SUFFIX)
    return [import_media(path, uploader) for path in paths]


def import_media(path: Path, uploader: User) -> Media:
    """Upload and process the file at `path` with the production services, without a worker."""
    content = ContentFile(path.read_bytes())
    kind = KIND_BY_SUFFIX[path.suffix]
    media = create_media(uploader=uploader, kind=kind, size_bytes=content.size)
    append_chunk(media, offset=0, content=content)
    process_media(media.id)
    media.refresh_from_db()
    if media.state != MediaState.READY:
        raise ValueError(f"path {path} failed processing with error_code {media.error_code}")
    return media


def copy_media(source: Media, uploader: User) -> Media:
    """Duplicate the row and files of `source`, so that deleting either leaves the other intact."""
    duplicate = copy(source)
    duplicate.id = uuid4()
    duplicate.storage_id = uuid4()
    duplicate.uploader = uploader
    duplicate.listing = None
    duplicate.save(force_insert=True)

    storage = storages["public"]
    source_directory = get_rendition_directory(source.storage_id)
    _, filenames = storage.listdir(source_directory)
    for filename in filenames:
        with storage.open(f"{source_directory}/{filename}") as content:
            storage.save(f"{get_rendition_directory(duplicate.storage_id)}/{filename}", content)
    return duplicate
