from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def broadcast_on_commit(group_name: str, event: dict[str, Any]) -> None:
    """Send `event` to a channel-layer group once the current transaction commits.

    Delivery is at most once: a Redis failure is logged and does not fail the committed request.
    """

    def send_event() -> None:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(group_name, event)

    transaction.on_commit(send_event, robust=True)
