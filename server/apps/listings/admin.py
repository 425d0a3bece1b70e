from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from apps.core.admin import ReadOnlyModelAdmin
from apps.listings.models import Listing
from apps.listings.services import remove_listing


@admin.register(Listing)
class ListingAdmin(ReadOnlyModelAdmin[Listing]):
    list_display = ["__str__", "owner", "price_sar", "status", "view_count", "created_at"]
    list_filter = ["status", "purpose", "type", "city"]
    list_select_related = ["owner"]
    ordering = ["-created_at"]
    search_fields = [
        "id__exact",
        "ad_license_number__exact",
        "owner__email__exact",
        "owner__phone__exact",
    ]
    search_help_text = "Listing id, licence number, or the owner's email or phone."
    show_full_result_count = False
    actions = ["remove_listings"]

    def has_remove_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("listings.delete_listing")

    @admin.action(description="Remove the selected listings", permissions=["remove"])
    def remove_listings(self, request: HttpRequest, listings: QuerySet[Listing]) -> None:
        for listing in listings:
            remove_listing(listing)
            self.log_change(request, listing, "Removed.")
        self.message_user(request, f"Listings removed: {len(listings)}.")
