from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_auth_token, get_device_id, get_user
from apps.accounts.codes import request_code
from apps.accounts.models import AuthToken
from apps.accounts.serializers import (
    OneTimeCodeSerializer,
    PhoneChangeSerializer,
    SessionSerializer,
    SignInSerializer,
    UserSerializer,
    UserUpdateSerializer,
)
from apps.accounts.services import change_phone, sign_in, update_user
from apps.accounts.tokens import revoke_tokens
from apps.core.validation import validate_input


class RequestCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_scope = "code_request"

    @extend_schema(request=OneTimeCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        fields = validate_input(OneTimeCodeSerializer, request.data)
        request_code(**fields)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SignInView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_scope = "code_verification"

    @extend_schema(request=SignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(SignInSerializer, request.data)
        user, token_key = sign_in(**fields, device_id=get_device_id(request))
        return Response(SessionSerializer({"token": token_key, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_tokens(AuthToken.objects.filter(id=get_auth_token(request).id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class MeView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(request=UserUpdateSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        fields = validate_input(UserUpdateSerializer, request.data, partial=True)
        user = get_user(request)
        update_user(user, **fields)
        return Response(UserSerializer(user).data)


class MyPhoneView(APIView):
    throttle_scope = "code_verification"

    @extend_schema(request=PhoneChangeSerializer, responses=UserSerializer)
    def put(self, request: Request) -> Response:
        fields = validate_input(PhoneChangeSerializer, request.data)
        user = get_user(request)
        change_phone(user, **fields)
        return Response(UserSerializer(user).data)
