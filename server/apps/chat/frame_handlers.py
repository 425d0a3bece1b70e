"""What each client frame does. These functions block, so the consumer runs them in threads."""

from collections.abc import Callable

from rest_framework.exceptions import APIException, AuthenticationFailed

from apps.accounts.authentication import BearerTokenAuthentication
from apps.accounts.models import AuthToken, User
from apps.chat.frame_parsing import Frame, parse_frame
from apps.chat.frame_serializers import (
    MessageReadSerializer,
    MessageSendSerializer,
    SocketAuthSerializer,
    SocketErrorSerializer,
)
from apps.chat.services import mark_messages_read, render_message_frame, send_message
from apps.core.errors import UnprocessableError
from apps.core.exception_handler import serialize_error
from apps.core.validation import validate_input
from apps.notifications.frames import render_frame, render_notification_frame
from apps.notifications.models import Notification
from apps.notifications.serializers import NotificationAckSerializer
from apps.notifications.services import acknowledge_notification


def parse_token_key(text: str | None) -> str:
    """Return the token key in a socket's first frame, or raise AuthenticationFailed."""
    try:
        frame = parse_frame(text)
        token_key: str = validate_input(SocketAuthSerializer, frame.data)["token"]
    except APIException as error:
        raise AuthenticationFailed from error
    if frame.frame_type != "auth":
        raise AuthenticationFailed
    return token_key


def authenticate_token(token_key: str) -> AuthToken:
    _, token = BearerTokenAuthentication().authenticate_credentials(token_key)
    return token


def render_opening_frames(token_key: str) -> list[str]:
    """Return `auth:ok`, followed by the notifications that no device has acknowledged."""
    user = authenticate_token(token_key).user
    notifications = Notification.objects.filter(recipient=user).pending().order_by("created_at")
    return [render_frame("auth:ok", {}), *map(render_notification_frame, notifications)]


def handle_frame(token_key: str, text: str | None) -> str | None:
    """Apply a frame, and return the reply to its own socket, if there is one."""
    # The token is checked on every frame, since the event that announces a revocation can be lost.
    user = authenticate_token(token_key).user
    frame_id = None
    try:
        frame = parse_frame(text)
        frame_id = frame.get_id()
        return FRAME_HANDLERS.get(frame.frame_type, _reject_unknown_type)(user, frame)
    except APIException as error:
        body = SocketErrorSerializer({"id": frame_id, **serialize_error(error)})
        return render_frame("error", body.data)


def _handle_message_send(user: User, frame: Frame) -> str | None:
    message, is_created = send_message(user, **validate_input(MessageSendSerializer, frame.data))
    # A new message reaches the sender through the channel layer; a resend is acknowledged here.
    return None if is_created else render_message_frame(message)


def _handle_message_read(user: User, frame: Frame) -> None:
    mark_messages_read(user, **validate_input(MessageReadSerializer, frame.data))


def _handle_notification_ack(user: User, frame: Frame) -> None:
    acknowledge_notification(user, validate_input(NotificationAckSerializer, frame.data)["id"])


def _reject_unknown_type(user: User, frame: Frame) -> None:
    raise UnprocessableError("unknown_frame_type", f"type must be one of {list(FRAME_HANDLERS)}.")


FRAME_HANDLERS: dict[str, Callable[[User, Frame], str | None]] = {
    "message:send": _handle_message_send,
    "message:read": _handle_message_read,
    "notification:ack": _handle_notification_ack,
}
