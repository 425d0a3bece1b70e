import factory

from apps.accounts.models import User, UserBlock, UserRole


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    display_name = factory.Sequence(lambda index: f"User {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    phone = factory.Sequence(lambda index: f"+96655{index:07}")


class CoordinatorFactory(UserFactory):
    role = UserRole.COORDINATOR


class UserBlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = UserBlock

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
