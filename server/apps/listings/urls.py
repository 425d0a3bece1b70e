from django.urls import path

from apps.listings.views import favourites, listings, owner, search

urlpatterns = [
    path("listings", listings.ListingListView.as_view()),
    path("listings/count", search.ListingCountView.as_view()),
    path("listings/map", search.ListingMapView.as_view()),
    path("listings/nearby", search.NearbyListingListView.as_view()),
    path("listings/<uuid:listing_id>", listings.ListingDetailView.as_view()),
    path("listings/<uuid:listing_id>/phone", listings.ListingPhoneView.as_view()),
    path("listings/<uuid:listing_id>/view", listings.ListingViewRecordView.as_view()),
    path("listings/<uuid:listing_id>/stats", owner.ListingStatsView.as_view()),
    path("me/listings", owner.OwnedListingListView.as_view()),
    path("me/listings/totals", owner.OwnerTotalsView.as_view()),
    path("favourites", favourites.FavouriteListView.as_view()),
    path("favourites/<uuid:listing_id>", favourites.FavouriteDetailView.as_view()),
]
