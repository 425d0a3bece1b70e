from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_auth_token
from apps.core.validation import validate_input
from apps.notifications.serializers import DeviceTokenSerializer
from apps.notifications.services import register_device_token, unregister_device_token


class DeviceTokenView(APIView):
    @extend_schema(request=DeviceTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        fields = validate_input(DeviceTokenSerializer, request.data)
        register_device_token(get_auth_token(request), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        unregister_device_token(get_auth_token(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
