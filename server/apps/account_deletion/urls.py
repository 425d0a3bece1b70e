from django.urls import path

from apps.account_deletion.views import DeletableMeView

urlpatterns = [path("me", DeletableMeView.as_view())]
