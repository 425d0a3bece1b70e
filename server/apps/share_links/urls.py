from django.urls import path

from apps.share_links import associations, views

urlpatterns = [
    path("l/<uuid:listing_id>", views.render_listing_page),
    path(".well-known/apple-app-site-association", associations.get_apple_association),
    path(".well-known/assetlinks.json", associations.get_android_association),
]
