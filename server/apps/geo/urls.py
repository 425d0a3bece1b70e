from django.urls import path

from apps.geo import views

urlpatterns = [
    path("cities", views.CityListView.as_view()),
    path("cities/<slug:city_id>/districts", views.DistrictListView.as_view()),
    path("geo/resolve", views.ResolveLocationView.as_view()),
]
