from rest_framework import serializers

from apps.notifications.models import DevicePlatform, DeviceToken, Notification


class DeviceTokenSerializer(serializers.Serializer[DeviceToken]):
    token = serializers.CharField(max_length=255)
    platform = serializers.ChoiceField(DevicePlatform.choices)


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    class Meta:
        model = Notification
        fields = ("id", "kind", "title", "body", "path", "collapse_key", "created_at")
        read_only_fields = fields


class NotificationAckSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
