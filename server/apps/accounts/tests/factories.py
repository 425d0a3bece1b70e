import factory
from django.utils import timezone
from django.utils.crypto import get_random_string

from apps.accounts.codes import CODE_LIFETIME
from apps.accounts.models import OneTimeCode, User, UserBlock, UserRole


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


def create_one_time_code(identifier):
    """Store a valid code for `identifier` without sending it, and return that code."""
    code = get_random_string(6, "0123456789")
    record = OneTimeCode(identifier=identifier, expires_at=timezone.now() + CODE_LIFETIME)
    record.code_digest = record.hash_code(code)
    record.save()
    return code
