from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from apps.accounts.models import User
from dev.seeding.demo_data import DemoData

REGISTRATION_INTERVAL = timedelta(days=70)


def seed_users(demo_data: DemoData) -> None:
    for number, fields in enumerate(demo_data.read_json("users.json").values(), start=1):
        created_at = timezone.now() - REGISTRATION_INTERVAL * number
        User.objects.create(**fields, password=make_password(None), created_at=created_at)
