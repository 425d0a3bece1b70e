from django.urls import path

from apps.media import views

urlpatterns = [
    path("media", views.MediaCreateView.as_view()),
    path("media/<uuid:media_id>", views.MediaDetailView.as_view()),
    path("media/<uuid:media_id>/chunks", views.MediaChunkView.as_view()),
    path("media/<uuid:media_id>/restart", views.MediaRestartView.as_view()),
]
