from django.db import transaction

from apps.accounts.locking import lock_active_user
from apps.accounts.models import User
from apps.accounts.services import anonymize_user
from apps.chat.services import anonymize_user_messages
from apps.inspections.services import erase_user_inspections
from apps.listings.services import erase_user_listing_data
from apps.notifications.services import delete_user_notifications


@transaction.atomic
def delete_account(user: User) -> None:
    """Erase the user's data in every app. Sent messages and abuse reports stay, without a name."""
    lock_active_user(user)
    erase_user_listing_data(user)
    erase_user_inspections(user)
    anonymize_user_messages(user)
    delete_user_notifications(user)
    anonymize_user(user)
