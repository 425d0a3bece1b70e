from django.urls import path

from apps.inspections import views

urlpatterns = [
    path("inspections", views.InspectionListView.as_view()),
    path("inspections/counts", views.InspectionCountsView.as_view()),
    path("inspections/<uuid:inspection_id>", views.InspectionDetailView.as_view()),
    path("inspections/<uuid:inspection_id>/cancel", views.InspectionCancelView.as_view()),
    path("inspections/<uuid:inspection_id>/report", views.InspectionReportUploadView.as_view()),
    path(
        "inspections/<uuid:inspection_id>/report.pdf",
        views.InspectionReportFileView.as_view(),
        name="inspection-report-file",
    ),
]
