from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_auth_token
from apps.notifications.serializers import DeviceTokenSerializer
from apps.notifications.services import register_device_token, unregister_device_token


class DeviceTokenView(APIView):
    @extend_schema(request=DeviceTokenSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        serializer = DeviceTokenSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        register_device_token(get_auth_token(request), **serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        unregister_device_token(get_auth_token(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
