from django.urls import path

from apps.moderation import views

urlpatterns = [
    path("abuse-reports", views.AbuseReportCreateView.as_view()),
    path("blocks", views.UserBlockListView.as_view()),
    path("blocks/<uuid:user_id>", views.UserBlockView.as_view()),
    path("users/<uuid:user_id>", views.PublicProfileView.as_view()),
]
