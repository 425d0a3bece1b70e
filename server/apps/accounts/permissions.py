from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from apps.accounts.authentication import get_user


class IsCoordinator(BasePermission):
    message = "role must be coordinator."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_user(request).is_coordinator
