from datetime import timedelta
from typing import Any

from django.utils import timezone

from apps.chat.models import Conversation
from apps.chat.services import get_or_create_conversation
from apps.listings.models import Listing
from dev.seeding.demo_data import DemoData


def seed_conversations(demo_data: DemoData) -> None:
    for entry in demo_data.read_json("conversations.json"):
        advertiser = demo_data.get_user(entry["advertiser"])
        listings = Listing.objects.active().filter(owner=advertiser, **entry["listing"])
        conversation, _ = get_or_create_conversation(
            demo_data.get_user(entry["seeker"]), listings.latest("activated_at").id
        )
        _create_messages(conversation, entry["messages"], entry["unread_count"])


def _create_messages(
    conversation: Conversation, entries: list[dict[str, Any]], unread_count: int
) -> None:
    """Store backdated messages without notifications. The last `unread_count` are unread."""
    senders = {"seeker": conversation.seeker, "advertiser": conversation.advertiser}
    for index, entry in enumerate(entries):
        sent_at = timezone.now() - timedelta(minutes=entry["minutes_ago"])
        conversation.message_count += 1
        conversation.last_message_at = sent_at
        conversation.last_message = conversation.messages.create(
            sender=senders[entry["sender"]],
            sequence=conversation.message_count,
            text=entry["text"],
            sent_at=sent_at,
            read_at=sent_at if index < len(entries) - unread_count else None,
        )
    conversation.save()
