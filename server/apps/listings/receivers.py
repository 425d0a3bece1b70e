from typing import Any

from django.dispatch import receiver

from apps.listings.services import apply_processed_media
from apps.media.models import Media
from apps.media.signals import media_processed


@receiver(media_processed)
def handle_media_processed(media: Media, **_kwargs: Any) -> None:
    apply_processed_media(media)
