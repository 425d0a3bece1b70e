from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from apps.account_deletion.services import delete_account
from apps.accounts.authentication import get_user
from apps.accounts.views import MeView


class DeletableMeView(MeView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
