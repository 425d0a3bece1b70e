"""Row locks that order a request with the sign-out, suspension or deletion that ends its session.

Lock order: user, token, listing, media or inspection, conversation, notification.
"""

from rest_framework.exceptions import AuthenticationFailed

from apps.accounts.models import AuthToken, User


def lock_active_user(user: User) -> None:
    """Lock the row until the transaction ends. Raise if the user is suspended or deleted."""
    # no_key lets other transactions keep inserting rows that reference the user.
    if not User.objects.select_for_update(no_key=True).filter(id=user.id, is_active=True).exists():
        raise AuthenticationFailed(f"User {user.id} is not active.")


def lock_token(token: AuthToken) -> None:
    """Lock the row until the transaction ends. Raise if the token is revoked."""
    if not AuthToken.objects.select_for_update().filter(id=token.id).exists():
        raise AuthenticationFailed(f"Token {token.id} is revoked.")
