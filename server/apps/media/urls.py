from django.urls import path

from apps.media.views import MediaChunkView, MediaCreateView, MediaDetailView, MediaRestartView

urlpatterns = [
    path("media", MediaCreateView.as_view()),
    path("media/<uuid:pk>", MediaDetailView.as_view()),
    path("media/<uuid:pk>/chunks", MediaChunkView.as_view()),
    path("media/<uuid:pk>/restart", MediaRestartView.as_view()),
]
