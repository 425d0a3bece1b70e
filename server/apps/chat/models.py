from typing import Self

from django.db import models
from django.db.models import Count, Exists, F, OuterRef, Prefetch, Q, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone

from apps.accounts.models import User, UserBlock
from apps.core.models import UUIDModel
from apps.listings.models import Listing, ListingStatus

MAX_MESSAGE_LENGTH = 2000


class ReadOnlyReason(models.TextChoices):
    """Why a participant cannot send to a conversation."""

    USER_DELETED = "user_deleted"
    USER_BLOCKED = "user_blocked"
    # One value for suspended and for blocking the viewer, so that a block is not disclosed.
    USER_UNAVAILABLE = "user_unavailable"
    LISTING_REMOVED = "listing_removed"


class ConversationQuerySet(models.QuerySet["Conversation"]):
    def visible_to(self, user: User) -> Self:
        return self.filter(Q(seeker=user) | Q(advertiser=user))

    def with_read_only_reason(self, viewer: User) -> Self:
        blocks = UserBlock.objects.filter_between(OuterRef("seeker"), OuterRef("advertiser"))
        conditions = [
            (ReadOnlyReason.USER_DELETED, ~Q(seeker__deleted_at=None, advertiser__deleted_at=None)),
            (ReadOnlyReason.LISTING_REMOVED, Q(listing__status=ListingStatus.REMOVED)),
            (ReadOnlyReason.USER_BLOCKED, Q(Exists(blocks.filter(blocker=viewer)))),
            (
                ReadOnlyReason.USER_UNAVAILABLE,
                Q(Exists(blocks)) | Q(seeker__is_active=False) | Q(advertiser__is_active=False),
            ),
        ]
        cases = [models.When(query, then=models.Value(reason)) for reason, query in conditions]
        return self.annotate(read_only_reason=models.Case(*cases))

    def with_details(self, viewer: User) -> Self:
        """Load everything that `ConversationSerializer` reads for the participant `viewer`."""
        unread_counts = (
            Message.objects.unread_by(viewer)
            .filter(conversation=OuterRef("id"))
            .values("conversation")
            .annotate(message_count=Count("id"))
            .values("message_count")
        )
        return (
            self.with_read_only_reason(viewer)
            .annotate(unread_count=Coalesce(Subquery(unread_counts), 0))
            .select_related("seeker", "advertiser", "last_message")
            .prefetch_related(Prefetch("listing", Listing.objects.with_summary()))
        )


class Conversation(UUIDModel):
    listing = models.ForeignKey(
        Listing, on_delete=models.PROTECT, related_name="conversations", db_index=False
    )
    seeker = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    advertiser = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    last_message = models.ForeignKey(
        "Message", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    last_message_at = models.DateTimeField(null=True)
    message_count = models.PositiveIntegerField(default=0)

    objects = ConversationQuerySet.as_manager()

    # Annotated by `with_read_only_reason`.
    read_only_reason: str | None

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["listing", "seeker"], name="conversation_unique"),
            models.CheckConstraint(
                condition=~Q(seeker=F("advertiser")), name="conversation_not_with_self"
            ),
        ]

    def __str__(self) -> str:
        return f"Conversation {self.id} about listing {self.listing_id}"

    @property
    def chat_channel_id(self) -> str:
        """The collapse key of this conversation's notifications, on the server and the phone."""
        return f"conversation.{self.id}"

    def get_other_party(self, user: User) -> User:
        return self.advertiser if user.id == self.seeker_id else self.seeker


class MessageQuerySet(models.QuerySet["Message"]):
    def unread_by(self, participant: User) -> Self:
        return self.filter(read_at=None).exclude(sender=participant)


class Message(UUIDModel):
    conversation = models.ForeignKey(
        Conversation, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    sequence = models.PositiveIntegerField(
        help_text="Position in the conversation, from 1 and without gaps."
    )
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    sent_at = models.DateTimeField(default=timezone.now)
    read_at = models.DateTimeField(null=True)

    objects = MessageQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["conversation", "sequence"], name="message_sequence"),
        ]
        indexes = [
            models.Index(
                fields=["conversation", "sender"], condition=Q(read_at=None), name="message_unread"
            ),
        ]

    def __str__(self) -> str:
        return f"Message {self.sequence} of conversation {self.conversation_id}"
