from apps.listings.models import Listing
from apps.listings.querysets import ListingQuerySet


def lock_listing(listing: Listing) -> None:
    """Lock the row until the transaction ends, and reload `listing` from it."""
    # no_key lets other transactions keep inserting rows that reference the listing.
    listing.refresh_from_db(from_queryset=Listing.objects.select_for_update(no_key=True))


def lock_listings(listings: ListingQuerySet) -> None:
    """Lock the rows in id order, so that two such calls cannot deadlock."""
    list(listings.order_by("id").select_for_update(no_key=True).values("id"))
