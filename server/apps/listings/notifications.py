from apps.listings.models import Listing
from apps.listings.titles import build_listing_title
from apps.notifications.models import NotificationKind
from apps.notifications.services import create_notification
from apps.notifications.texts import LocalizedText


def notify_listing_active(listing: Listing) -> None:
    create_notification(
        recipient=listing.owner,
        kind=NotificationKind.LISTING_ACTIVE,
        title=LocalizedText(ar="تم نشر إعلانك", en="Your listing is live"),
        body=build_listing_title(listing),
        path=f"/listings/{listing.id}",
    )


def notify_media_failed(listing: Listing) -> None:
    """Notify the owner once for each edit, however many of its files fail."""
    collapse_key = f"listing_media:{listing.id}"
    notifications = listing.owner.notifications.filter(collapse_key=collapse_key)
    if notifications.filter(created_at__gte=listing.updated_at).exists():
        return
    listing_title = build_listing_title(listing)
    create_notification(
        recipient=listing.owner,
        kind=NotificationKind.LISTING_MEDIA_FAILED,
        title=LocalizedText(
            ar="تعذّرت معالجة صورة أو فيديو", en="A photo or video couldn't be processed"
        ),
        body=LocalizedText(
            ar=f"{listing_title.ar}: أعد رفع الملف أو احذفه.",
            en=f"{listing_title.en}: upload the file again or remove it.",
        ),
        path="/my-listings",
        collapse_key=collapse_key,
    )
