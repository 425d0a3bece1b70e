"""The {type, data} frames of the WebSocket, and their delivery to a user's open sockets."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from apps.core.broadcast import broadcast_on_commit
from apps.core.renderers import CamelCaseJSONRenderer
from apps.notifications.models import Notification
from apps.notifications.serializers import NotificationSerializer


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def render_frame(frame_type: str, data: Mapping[str, Any]) -> str:
    return CamelCaseJSONRenderer().render({"type": frame_type, "data": data}).decode()


def render_notification_frame(notification: Notification) -> str:
    return render_frame("notification:new", NotificationSerializer(notification).data)


def publish_frame(user_id: UUID, frame: str) -> None:
    """Send the rendered `frame` to every socket of the user once the transaction commits."""
    broadcast_on_commit(get_user_group_name(user_id), {"type": "frame.published", "frame": frame})
