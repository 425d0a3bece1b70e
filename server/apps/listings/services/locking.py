from apps.listings.models import Listing


def lock_listing(listing: Listing) -> None:
    """Lock the row until the transaction ends, and reload `listing` from it."""
    # no_key lets other transactions keep inserting rows that reference the listing.
    listing.refresh_from_db(from_queryset=Listing.objects.select_for_update(no_key=True))
