import factory

from apps.accounts.tests.factories import UserFactory
from apps.media.errors import MediaErrorCode
from apps.media.models import Media, MediaKind, MediaState

UNPROCESSED_FIELDS = {"width": None, "height": None, "blurhash": ""}


class MediaFactory(factory.django.DjangoModelFactory):
    """A ready, unattached photo without stored files."""

    class Meta:
        model = Media

    class Params:
        video = factory.Trait(kind=MediaKind.VIDEO, duration_s=30)
        uploading = factory.Trait(
            state=MediaState.UPLOADING, received_bytes=0, **UNPROCESSED_FIELDS
        )
        failed = factory.Trait(
            state=MediaState.FAILED, error_code=MediaErrorCode.UNREADABLE_FILE, **UNPROCESSED_FIELDS
        )

    uploader = factory.SubFactory(UserFactory)
    kind = MediaKind.PHOTO
    state = MediaState.READY
    size_bytes = 1000
    received_bytes = factory.SelfAttribute("size_bytes")
    width = 720
    height = 1280
    blurhash = "LEHV6nWB2yk8pyo0adR*.7kCMdnj"
