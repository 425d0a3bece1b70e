from django.urls import path

from apps.geo.views import CityListView, DistrictListView, ResolveLocationView

urlpatterns = [
    path("cities", CityListView.as_view()),
    path("cities/<slug:id>/districts", DistrictListView.as_view()),
    path("geo/resolve", ResolveLocationView.as_view()),
]
