from uuid import UUID

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from apps.accounts.models import AuthToken, User
from apps.accounts.tokens import find_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, AuthToken]:
        token = find_token(key)
        if token is None:
            raise AuthenticationFailed("Bearer token is unknown or revoked.")
        return token.user, token


def get_optional_user(request: Request) -> User | None:
    return request.user if isinstance(request.user, User) else None


def get_user(request: Request) -> User:
    if user := get_optional_user(request):
        return user
    raise NotAuthenticated


def get_auth_token(request: Request) -> AuthToken:
    token: object = request.auth
    if isinstance(token, AuthToken):
        return token
    raise NotAuthenticated


def get_device_id(request: Request) -> UUID | None:
    """Return the installation id in the X-Device-Id header, or None unless it is a UUID."""
    try:
        return UUID(request.headers.get("X-Device-Id", ""))
    except ValueError:
        return None
