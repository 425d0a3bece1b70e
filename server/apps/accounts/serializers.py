from rest_framework import serializers

from apps.accounts.fields import CodeField, DisplayNameField, IdentifierField, MobilePhoneField
from apps.accounts.models import MAX_DISPLAY_NAME_LENGTH, MAX_IDENTIFIER_LENGTH, Locale, User
from apps.core.serializers import ReadOnlyModelSerializer


class PublicUserSerializer(ReadOnlyModelSerializer[User]):
    """What any user may see of another. A deleted user has an empty name."""

    class Meta:
        model = User
        fields = ["id", "display_name", "created_at"]
        read_only_fields = fields


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = [
            "id",
            "display_name",
            "phone",
            "email",
            "role",
            "locale",
            "theme",
            "digits",
            "fallback_notifications_enabled",
            "created_at",
        ]
        read_only_fields = fields


class UserUpdateSerializer(serializers.ModelSerializer[User]):
    display_name = DisplayNameField(max_length=MAX_DISPLAY_NAME_LENGTH)

    class Meta:
        model = User
        fields = ["display_name", "locale", "theme", "digits", "fallback_notifications_enabled"]


class OneTimeCodeSerializer(serializers.Serializer[None]):
    identifier = IdentifierField(max_length=MAX_IDENTIFIER_LENGTH)
    locale = serializers.ChoiceField(Locale.choices, default=Locale.ARABIC.value)


class SignInSerializer(OneTimeCodeSerializer):
    code = CodeField()


class SessionSerializer(serializers.Serializer[dict[str, object]]):
    token = serializers.CharField()
    user = UserSerializer()


class PhoneChangeSerializer(serializers.Serializer[None]):
    phone = MobilePhoneField()
    code = CodeField()
