from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from apps.accounts.authentication import get_user
from apps.accounts.models import User, UserBlock
from apps.moderation.models import AbuseReport
from apps.moderation.serializers import (
    AbuseReportSerializer,
    PublicProfileSerializer,
    UserBlockSerializer,
)
from apps.moderation.services import block_user, create_abuse_report, unblock_user


class AbuseReportCreateView(generics.CreateAPIView[AbuseReport]):
    serializer_class = AbuseReportSerializer
    throttle_scope = "abuse_report"

    def perform_create(self, serializer: BaseSerializer[AbuseReport]) -> None:
        reporter = get_user(self.request)
        serializer.instance = create_abuse_report(reporter, **serializer.validated_data)


class UserBlockListView(generics.ListAPIView[UserBlock]):
    queryset = UserBlock.objects.select_related("blocked").order_by("-id")
    serializer_class = UserBlockSerializer

    def get_queryset(self) -> QuerySet[UserBlock]:
        return super().get_queryset().filter(blocker=get_user(self.request))


@extend_schema(request=None, responses={204: None})
class UserBlockView(APIView):
    def put(self, request: Request, user_id: UUID) -> Response:
        block_user(get_user(request), get_object_or_404(User, id=user_id, deleted_at=None))
        return Response(status=status.HTTP_204_NO_CONTENT)

    def delete(self, request: Request, user_id: UUID) -> Response:
        unblock_user(get_user(request), user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PublicProfileView(generics.RetrieveAPIView[User]):
    permission_classes = [AllowAny]
    queryset = User.objects.filter(is_active=True)
    serializer_class = PublicProfileSerializer
    lookup_url_kwarg = "user_id"
