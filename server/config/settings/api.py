from typing import Any

from config.settings.security import NUM_PROXIES

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["apps.core.throttling.ScopedThrottle"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsers.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["apps.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "apps.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "apps.core.exception_handler.handle_exception",
    "NUM_PROXIES": NUM_PROXIES,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
JSON_CAMEL_CASE = {"JSON_UNDERSCOREIZE": {"no_underscore_before_number": True}}
SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Laqta API",
    "VERSION": "1.0.0",
    # Renames the parameters in path templates, as the camel-case hook does in their definitions.
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "DEFAULT_GENERATOR_CLASS": "apps.chat.schema.SocketSchemaGenerator",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "AbuseReason": "apps.moderation.models.AbuseReason",
        "DevicePlatform": "apps.notifications.models.DevicePlatform",
        "InspectionActor": "apps.inspections.transitions.InspectionActor",
        "InspectionSlot": "apps.inspections.models.InspectionSlot",
        "InspectionStatus": "apps.inspections.transitions.InspectionStatus",
        "NotificationKind": "apps.notifications.models.NotificationKind",
        "ListingPurpose": "apps.listings.choices.ListingPurpose",
        "ListingStatus": "apps.listings.choices.ListingStatus",
        "ListingType": "apps.listings.choices.ListingType",
        "OwnerSettableStatus": "apps.listings.serializers.write.OWNER_SETTABLE_STATUSES",
        "RentPeriod": "apps.listings.choices.RentPeriod",
        "UserRole": "apps.accounts.models.UserRole",
        "MediaErrorCode": "apps.media.errors.MediaErrorCode",
        "MediaKind": "apps.media.models.MediaKind",
        "MediaState": "apps.media.models.MediaState",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "apps.core.schema.add_error_responses",
    ],
}
