from apps.listings.serializers.listing import ListingSerializer, ListingSummarySerializer

__all__ = ["ListingSerializer", "ListingSummarySerializer"]
