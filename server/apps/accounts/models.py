from hashlib import sha256
from typing import ClassVar, Self
from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.crypto import salted_hmac

from apps.core.models import UUIDModel
from apps.core.normalization import normalize_email

CODE_LENGTH = 6
MAX_DISPLAY_NAME_LENGTH = 60
MAX_IDENTIFIER_LENGTH = 254


class UserRole(models.TextChoices):
    USER = "user"
    COORDINATOR = "coordinator"


class Locale(models.TextChoices):
    ARABIC = "ar"
    ENGLISH = "en"


class Theme(models.TextChoices):
    SYSTEM = "system"
    LIGHT = "light"
    DARK = "dark"


class Digits(models.TextChoices):
    LATIN = "latin"
    ARABIC = "arabic"


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create(
            email=normalize_email(email),
            password=make_password(password),
            is_staff=True,
            is_superuser=True,
        )


class User(UUIDModel, AbstractBaseUser, PermissionsMixin):
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    phone = models.CharField(max_length=16, unique=True, null=True, blank=True)
    email = models.EmailField(unique=True, null=True, blank=True)
    role = models.CharField(max_length=16, choices=UserRole, default=UserRole.USER)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.ARABIC)
    theme = models.CharField(max_length=8, choices=Theme, default=Theme.SYSTEM)
    digits = models.CharField(max_length=8, choices=Digits, default=Digits.LATIN)
    fallback_notifications_enabled = models.BooleanField(
        default=True, help_text="Send unacknowledged notifications by email or SMS."
    )
    is_active = models.BooleanField(default=True, help_text="False if suspended or deleted.")
    is_staff = models.BooleanField(default=False, help_text="May sign in to this admin site.")
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    deleted_at = models.DateTimeField(null=True, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [
            models.Index(
                fields=["role"], condition=Q(role=UserRole.COORDINATOR), name="user_coordinator"
            ),
        ]

    def __str__(self) -> str:
        return self.display_name or self.email or self.phone or str(self.id)

    def clean(self) -> None:
        self.email = normalize_email(self.email or "") or None

    @property
    def is_coordinator(self) -> bool:
        return self.role == UserRole.COORDINATOR

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None


class AuthToken(UUIDModel):
    """The bearer token of one device. Only the digest of its key is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="auth_tokens")
    key_digest = models.CharField(max_length=64, unique=True)
    device_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)

    @staticmethod
    def hash_key(key: str) -> str:
        return sha256(key.encode()).hexdigest()

    @property
    def group_name(self) -> str:
        """The channel-layer group that receives "token.revoked" when this token is revoked."""
        return f"auth_token.{self.id}"


class OneTimeCodeQuerySet(models.QuerySet["OneTimeCode"]):
    def find_unexpired(self, identifier: str) -> "OneTimeCode | None":
        return self.filter(identifier=identifier, expires_at__gt=timezone.now()).first()


class OneTimeCode(models.Model):
    """The current code of a phone or email. Its row lock serializes requests and attempts."""

    identifier = models.CharField(max_length=MAX_IDENTIFIER_LENGTH, primary_key=True)
    code_digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    request_count = models.PositiveIntegerField(default=0)
    request_window_ends_at = models.DateTimeField(default=timezone.now)

    objects = OneTimeCodeQuerySet.as_manager()

    def __str__(self) -> str:
        return self.identifier

    def hash_code(self, code: str) -> str:
        # A million codes are quick to enumerate, so the digest is keyed with SECRET_KEY.
        return salted_hmac(f"code:{self.identifier}", code, algorithm="sha256").hexdigest()


class UserBlockQuerySet(models.QuerySet["UserBlock"]):
    def filter_between(self, first_user_id: UUID | F, second_user_id: UUID | F) -> Self:
        """Select the blocks that either user has placed on the other."""
        return self.filter(
            Q(blocker_id=first_user_id, blocked_id=second_user_id)
            | Q(blocker_id=second_user_id, blocked_id=first_user_id)
        )


class UserBlock(models.Model):
    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks_created")
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="blocks_received")
    created_at = models.DateTimeField(default=timezone.now)

    objects = UserBlockQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="user_block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="user_block_not_self"),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"
