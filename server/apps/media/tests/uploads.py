from pathlib import Path

from django.core.files.base import ContentFile
from django.core.files.storage import storages

from apps.media.services.upload import append_chunk, create_media

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"


def read_sample(filename):
    return (SAMPLE_DIRECTORY / filename).read_bytes()


def post_chunk(client, media_id, offset, content):
    return client.post(
        f"/media/{media_id}/chunks?offset={offset}",
        content,
        content_type="application/octet-stream",
    )


def receive_sample(uploader, filename="portrait.jpg", kind="photo"):
    """Return a media whose bytes have all been received and whose processing is pending."""
    content = ContentFile(read_sample(filename))
    media = create_media(uploader=uploader, kind=kind, size_bytes=content.size)
    return append_chunk(media, offset=0, content=content)


def list_stored_files(storage_alias):
    paths = Path(storages[storage_alias].location).rglob("*")
    return sorted(path for path in paths if path.is_file())
