import factory

from apps.accounts.tests.factories import UserFactory
from apps.notifications.models import Notification, NotificationKind


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    recipient = factory.SubFactory(UserFactory)
    kind = NotificationKind.LISTING_ACTIVE
    title = "Your listing is live"
    body = "Seekers can now see it."
    path = "/my-listings"
    collapse_key = factory.Sequence(lambda index: f"key.{index}")
