from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        return Response(status=status.HTTP_204_NO_CONTENT)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "bad_request", "detail": f"The request raised {type(exception).__name__}."}
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "not_found", "detail": "No route matches the request path."}
    return JsonResponse(body, status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "detail": "The request raised an unhandled exception."}
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)
