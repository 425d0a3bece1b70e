from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from apps.accounts.authentication import get_user
from apps.accounts.permissions import IsCoordinator
from apps.core.throttling import enforce_rate_limit
from apps.core.validation import validate_input
from apps.inspections import services
from apps.inspections.filters import InspectionFilterSet
from apps.inspections.models import InspectionRequest
from apps.inspections.reports import read_report_file
from apps.inspections.serializers.read import InspectionCountsSerializer, InspectionSerializer
from apps.inspections.serializers.write import (
    InspectionCancelSerializer,
    InspectionCreateSerializer,
    InspectionReportSerializer,
    InspectionUpdateSerializer,
)


def get_visible_inspection(request: Request, inspection_id: UUID) -> InspectionRequest:
    inspections = InspectionRequest.objects.visible_to(get_user(request))
    return get_object_or_404(inspections, id=inspection_id)


def build_inspection_response(
    request: Request, inspection_id: UUID, status_code: int = status.HTTP_200_OK
) -> Response:
    inspections = InspectionRequest.objects.visible_to(get_user(request)).with_details()
    inspection = get_object_or_404(inspections, id=inspection_id)
    serializer = InspectionSerializer(inspection, context={"request": request})
    return Response(serializer.data, status_code)


class InspectionListView(ListAPIView[InspectionRequest]):
    queryset = InspectionRequest.objects.with_details()
    serializer_class = InspectionSerializer
    filterset_class = InspectionFilterSet

    @extend_schema(request=InspectionCreateSerializer, responses={201: InspectionSerializer})
    def post(self, request: Request) -> Response:
        requester = get_user(request)
        fields = validate_input(InspectionCreateSerializer, request.data)
        enforce_rate_limit("inspection_request", requester.id)
        inspection = services.create_inspection(requester, **fields)
        return build_inspection_response(request, inspection.id, status.HTTP_201_CREATED)


class InspectionCountsView(APIView):
    permission_classes = [IsCoordinator]

    @extend_schema(responses=InspectionCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = InspectionRequest.objects.count_open_by_status()
        return Response(InspectionCountsSerializer(counts).data)


class InspectionDetailView(APIView):
    def get_permissions(self) -> list[Any]:
        return [IsCoordinator() if self.request.method == "PATCH" else IsAuthenticated()]

    @extend_schema(responses=InspectionSerializer)
    def get(self, request: Request, inspection_id: UUID) -> Response:
        return build_inspection_response(request, inspection_id)

    @extend_schema(request=InspectionUpdateSerializer, responses=InspectionSerializer)
    def patch(self, request: Request, inspection_id: UUID) -> Response:
        inspection = get_visible_inspection(request, inspection_id)
        fields = validate_input(InspectionUpdateSerializer, request.data)
        services.update_inspection(inspection, get_user(request), **fields)
        return build_inspection_response(request, inspection_id)


class InspectionCancelView(APIView):
    @extend_schema(request=InspectionCancelSerializer, responses=InspectionSerializer)
    def post(self, request: Request, inspection_id: UUID) -> Response:
        inspection = get_visible_inspection(request, inspection_id)
        fields = validate_input(InspectionCancelSerializer, request.data)
        services.cancel_inspection(inspection, get_user(request), **fields)
        return build_inspection_response(request, inspection_id)


class InspectionReportUploadView(APIView):
    permission_classes = [IsCoordinator]
    parser_classes = [MultiPartParser]

    @extend_schema(request=InspectionReportSerializer, responses=InspectionSerializer)
    def put(self, request: Request, inspection_id: UUID) -> Response:
        inspection = get_visible_inspection(request, inspection_id)
        report_file = validate_input(InspectionReportSerializer, request.data)["file"]
        services.attach_report(inspection, get_user(request), report_file.read())
        return build_inspection_response(request, inspection_id)


class InspectionReportFileView(APIView):
    """The target of `reportUrl`. Its token authorizes it, since a browser sends no bearer."""

    authentication_classes = []
    permission_classes = [AllowAny]

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # Without force, "Accept: application/pdf" gets 406: the only renderer is for errors.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="inspections_report_retrieve",
        parameters=[OpenApiParameter("token", required=True)],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, inspection_id: UUID) -> HttpResponse:
        inspection = get_object_or_404(InspectionRequest, id=inspection_id)
        return HttpResponse(
            read_report_file(inspection, request.query_params.get("token", "")),
            content_type="application/pdf",
            headers={
                "Cache-Control": "private, no-store",
                "Content-Disposition": 'inline; filename="laqta-inspection-report.pdf"',
            },
        )
