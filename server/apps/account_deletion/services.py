from django.db import transaction

from apps.accounts.models import User
from apps.accounts.services import anonymize_user
from apps.chat.services import anonymize_user_messages
from apps.inspections.services import erase_user_inspections
from apps.listings.services import erase_user_listing_data
from apps.media.services.deletion import delete_media
from apps.notifications.services import delete_user_notifications


@transaction.atomic
def delete_account(user: User) -> None:
    """Erase the user's data in every app. Sent messages and abuse reports stay, without a name."""
    # Unattached media goes first: a concurrent publish then either fails for want of its media,
    # or commits in time for the next step to remove its listing.
    delete_media(user.uploaded_media.filter(listing=None))
    erase_user_listing_data(user)
    erase_user_inspections(user)
    anonymize_user_messages(user)
    delete_user_notifications(user)
    anonymize_user(user)
