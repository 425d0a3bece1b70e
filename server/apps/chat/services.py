from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from apps.accounts.models import User
from apps.chat.frame_serializers import ReadReceiptSerializer
from apps.chat.models import Conversation, Message
from apps.chat.serializers import MessageSerializer
from apps.core.errors import ConflictError, ForbiddenError, NotFoundError, UnprocessableError
from apps.core.throttling import enforce_rate_limit
from apps.listings.models import Listing
from apps.notifications.frames import publish_frame, render_frame
from apps.notifications.models import Notification, NotificationKind
from apps.notifications.services import create_notification
from apps.notifications.texts import LocalizedText

NOTIFICATION_PREVIEW_LENGTH = 160


def get_or_create_conversation(seeker: User, listing_id: UUID) -> tuple[Conversation, bool]:
    """Return the seeker's conversation about the listing. A new one needs an active listing."""
    if conversation := Conversation.objects.filter(listing=listing_id, seeker=seeker).first():
        return conversation, False
    listing = Listing.objects.active().filter(id=listing_id).first()
    if listing is None:
        raise NotFoundError("not_found", f"Listing {listing_id} is not active.")
    if listing.owner_id == seeker.id:
        raise UnprocessableError("own_listing", f"Listing {listing_id} belongs to the caller.")
    return Conversation.objects.get_or_create(
        listing=listing, seeker=seeker, defaults={"advertiser_id": listing.owner_id}
    )


@transaction.atomic
def send_message(
    sender: User, *, message_id: UUID, conversation_id: UUID, text: str
) -> tuple[Message, bool]:
    """Store and publish a message. Return it, and False if `message_id` was already stored."""
    conversation = _lock_conversation(sender, conversation_id)
    if stored_message := conversation.messages.filter(id=message_id, sender=sender).first():
        return stored_message, False
    if reason := conversation.read_only_reason:
        raise ForbiddenError(reason, f"Conversation {conversation_id} is read-only.")
    enforce_rate_limit("message", sender.id)

    conversation.message_count += 1
    message, is_created = Message.objects.get_or_create(
        id=message_id,
        defaults={
            "conversation": conversation,
            "sender": sender,
            "sequence": conversation.message_count,
            "text": text,
        },
    )
    if not is_created:
        raise ConflictError("id_conflict", f"id {message_id} belongs to another message.")
    conversation.last_message = message
    conversation.last_message_at = message.sent_at
    conversation.save(update_fields=["message_count", "last_message", "last_message_at"])

    _publish_to_participants(conversation, render_message_frame(message))
    _notify_recipient(message)
    return message, True


@transaction.atomic
def mark_messages_read(reader: User, *, conversation_id: UUID, message_id: UUID) -> None:
    """Mark what `reader` has received, up to and including `message_id`, as read."""
    conversation = _lock_conversation(reader, conversation_id)
    message = conversation.messages.filter(id=message_id).first()
    if message is None:
        raise NotFoundError("not_found", f"Message {message_id} is not in this conversation.")

    read_at = timezone.now()
    unread_messages = Message.objects.filter(conversation=conversation).unread_by(reader)
    if not unread_messages.filter(sequence__lte=message.sequence).update(read_at=read_at):
        return
    if not unread_messages.exists():
        reader.notifications.filter(collapse_key=conversation.chat_channel_id).acknowledge()
    receipt = ReadReceiptSerializer({"message": message, "reader": reader, "read_at": read_at})
    _publish_to_participants(conversation, render_frame("message:read", receipt.data))


def anonymize_user_messages(user: User) -> None:
    """Delete the notifications that name `user`. Messages name a sender only by the User row."""
    conversations = Conversation.objects.visible_to(user).select_related("seeker", "advertiser")
    Notification.objects.filter(
        recipient__in=[conversation.get_other_party(user) for conversation in conversations],
        collapse_key__in=[conversation.chat_channel_id for conversation in conversations],
    ).delete()


def render_message_frame(message: Message) -> str:
    return render_frame("message:new", MessageSerializer(message).data)


def _lock_conversation(participant: User, conversation_id: UUID) -> Conversation:
    conversations = (
        Conversation.objects.visible_to(participant)
        .with_read_only_reason(participant)
        .select_related("seeker", "advertiser")
        .select_for_update(of=["self"])
    )
    conversation = conversations.filter(id=conversation_id).first()
    if conversation is None:
        raise NotFoundError("not_found", f"The caller has no conversation {conversation_id}.")
    return conversation


def _publish_to_participants(conversation: Conversation, frame: str) -> None:
    publish_frame(conversation.seeker_id, frame)
    publish_frame(conversation.advertiser_id, frame)


def _notify_recipient(message: Message) -> None:
    sender_name = message.sender.display_name
    preview = Truncator(message.text).chars(NOTIFICATION_PREVIEW_LENGTH)
    create_notification(
        recipient=message.conversation.get_other_party(message.sender),
        kind=NotificationKind.MESSAGE,
        title=LocalizedText(ar=sender_name or "رسالة جديدة", en=sender_name or "New message"),
        body=LocalizedText(ar=preview, en=preview),
        path=f"/conversations/{message.conversation_id}",
        collapse_key=message.conversation.chat_channel_id,
    )
