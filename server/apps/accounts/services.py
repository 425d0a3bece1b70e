from django.db import transaction
from django.utils import timezone

from apps.accounts.models import OneTimeCode, User
from apps.accounts.tokens import revoke_tokens


@transaction.atomic
def deactivate_user(user: User) -> None:
    """Sign `user` out on every device and refuse further sign-ins."""
    user.is_active = False
    user.save(update_fields=["is_active"])
    revoke_tokens(user.auth_tokens.all())


def reactivate_user(user: User) -> None:
    """Lift a suspension. A deleted user stays inactive."""
    User.objects.filter(id=user.id, deleted_at=None).update(is_active=True)


@transaction.atomic
def anonymize_user(user: User) -> None:
    """Erase the personal data of `user`. The row stays, because messages refer to it."""
    deactivate_user(user)
    OneTimeCode.objects.filter(identifier__in=[user.email, user.phone]).delete()
    user.blocks_created.all().delete()
    user.blocks_received.all().delete()
    user.display_name = ""
    user.email = user.phone = None
    user.is_staff = user.is_superuser = False
    user.deleted_at = timezone.now()
    user.set_unusable_password()
    user.save()
