from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone

from apps.accounts.codes import consume_code
from apps.accounts.models import OneTimeCode, User
from apps.accounts.tokens import issue_token, revoke_tokens
from apps.core.errors import ConflictError, ForbiddenError
from apps.core.messaging import is_email


def sign_in(identifier: str, code: str, locale: str, device_id: UUID | None) -> tuple[User, str]:
    """Return the user of `identifier`, created with `locale` on first use, and a token key."""
    consume_code(identifier, code)
    user, _ = User.objects.get_or_create(
        **{"email" if is_email(identifier) else "phone": identifier},
        defaults={"locale": locale, "password": make_password(None)},
    )
    if not user.is_active:
        raise ForbiddenError("account_suspended", f"User {user.id} is suspended.")
    return user, issue_token(user, device_id)


def update_user(user: User, **fields: object) -> None:
    """Write only `fields`, and nothing to a user who was deleted during the request."""
    User.objects.filter(id=user.id, deleted_at=None).update(**fields)
    user.refresh_from_db()


def change_phone(user: User, phone: str, code: str) -> None:
    # The code comes first, so that only the holder of a phone learns whether it has an account.
    consume_code(phone, code)
    try:
        with transaction.atomic():
            update_user(user, phone=phone)
    except IntegrityError as error:
        raise ConflictError("phone_in_use", "phone belongs to another user.") from error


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
