import factory

from apps.accounts.tests.factories import UserFactory
from apps.chat.models import Conversation, Message
from apps.listings.tests.factories import ListingFactory


class ConversationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Conversation

    listing = factory.SubFactory(ListingFactory)
    seeker = factory.SubFactory(UserFactory)
    advertiser = factory.SelfAttribute("listing.owner")


class MessageFactory(factory.django.DjangoModelFactory):
    """The next message of its conversation, from the seeker. It raises no notification."""

    class Meta:
        model = Message
        skip_postgeneration_save = True

    conversation = factory.SubFactory(ConversationFactory)
    sender = factory.SelfAttribute("conversation.seeker")
    sequence = factory.LazyAttribute(lambda message: message.conversation.message_count + 1)
    text = factory.Sequence(lambda index: f"Message {index}")

    @factory.post_generation
    def update_conversation(self, *_args):
        self.conversation.message_count = self.sequence
        self.conversation.last_message = self
        self.conversation.last_message_at = self.sent_at
        self.conversation.save()
