import secrets
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from apps.accounts.models import AuthToken, User
from apps.core.broadcast import broadcast_on_commit


@transaction.atomic
def issue_token(user: User, device_id: UUID | None = None) -> str:
    """Return the key of a new token, which replaces the user's previous one on that device."""
    if device_id:
        revoke_tokens(user.auth_tokens.filter(device_id=device_id))
    key = secrets.token_urlsafe(32)
    user.auth_tokens.create(key_digest=AuthToken.hash_key(key), device_id=device_id)
    return key


def find_token(key: str) -> AuthToken | None:
    """Return the token for `key`, with its user loaded, provided that the user is active."""
    tokens = AuthToken.objects.select_related("user").filter(user__is_active=True)
    return tokens.filter(key_digest=AuthToken.hash_key(key)).first()


@transaction.atomic
def revoke_tokens(tokens: QuerySet[AuthToken]) -> None:
    """Delete `tokens` with the device tokens that refer to them, and close their sockets."""
    for token in tokens.select_for_update().order_by("id"):
        broadcast_on_commit(token.group_name, {"type": "token.revoked"})
    tokens.delete()
