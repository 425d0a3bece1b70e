"""The files of a Media: private chunks and public renditions, each under its storage_id."""

import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from django.core.files import File
from django.core.files.storage import Storage, storages

from apps.media.models import Media

RENDITION_ROOT = "renditions/"
CHUNK_ROOT = "chunks/"


def get_rendition_root_url() -> str:
    return storages["public"].url(RENDITION_ROOT)


def get_rendition_directory(storage_id: UUID) -> str:
    return f"{RENDITION_ROOT}{storage_id}"


def save_chunk(media: Media, offset: int, content: "File[bytes]") -> None:
    """Store the chunk as an object of its own, because S3 cannot append to an object."""
    storages["private"].save(_get_chunk_name(media, offset), content)


def concatenate_chunks(media: Media, destination_path: Path) -> None:
    with destination_path.open("wb") as destination:
        while (offset := destination.tell()) < media.size_bytes:
            with storages["private"].open(_get_chunk_name(media, offset)) as chunk:
                shutil.copyfileobj(chunk, destination)
            if destination.tell() == offset:
                raise OSError(f"chunk at offset {offset} of media {media.id} is empty")


def save_renditions(media: Media, source_directory: Path) -> None:
    directory = get_rendition_directory(media.storage_id)
    for path in source_directory.iterdir():
        with path.open("rb") as content:
            storages["public"].save(f"{directory}/{path.name}", File(content))


def delete_chunks(storage_id: UUID) -> None:
    _delete_directory(storages["private"], f"{CHUNK_ROOT}{storage_id}")


def delete_renditions(storage_id: UUID) -> None:
    _delete_directory(storages["public"], get_rendition_directory(storage_id))


def _get_chunk_name(media: Media, offset: int) -> str:
    return f"{CHUNK_ROOT}{media.storage_id}/{offset}"


def _delete_directory(storage: Storage, directory: str) -> None:
    with suppress(FileNotFoundError):
        _, filenames = storage.listdir(directory)
        for filename in filenames:
            storage.delete(f"{directory}/{filename}")
        storage.delete(directory)
