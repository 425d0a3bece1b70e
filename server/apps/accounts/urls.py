from django.urls import path

from apps.accounts import views

urlpatterns = [
    path("auth/request-code", views.RequestCodeView.as_view()),
    path("auth/verify", views.SignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/phone", views.MyPhoneView.as_view()),
]
