from collections.abc import Callable
from typing import cast

from django.contrib import admin, messages
from django.db.models import F, QuerySet
from django.http import HttpRequest
from django.utils.html import format_html

from apps.accounts.models import User
from apps.core.admin import ChangeOnlyModelAdmin
from apps.core.errors import ApiError
from apps.moderation import services
from apps.moderation.models import AbuseReport


@admin.register(AbuseReport)
class AbuseReportAdmin(ChangeOnlyModelAdmin[AbuseReport]):
    """The moderation queue. A report is evidence, so only the actions change it."""

    list_display = ["created_at", "status", "reason", "notes", "reported_user", "get_listing_link"]
    list_filter = ["status", "reason"]
    list_select_related = ["reported_user", "listing"]
    # Open reports first, oldest first; then the most recently resolved.
    ordering = [F("resolved_at").desc(nulls_first=True), "created_at"]
    search_fields = ["reported_user__display_name", "reported_user__email", "reported_user__phone"]
    readonly_fields = [
        *(field.name for field in AbuseReport._meta.fields),
        "get_listing_description",
        "get_reported_messages",
    ]
    actions = ["remove_listings", "suspend_users", "dismiss_reports"]

    @admin.display(description="Listing")
    def get_listing_link(self, report: AbuseReport) -> str | None:
        if report.listing is None:
            return None
        label = f"{report.listing.get_type_display()} ({report.listing.status})"
        return format_html('<a href="/l/{}">{}</a>', report.listing.id, label)

    @admin.display(description="Listing description")
    def get_listing_description(self, report: AbuseReport) -> str:
        return report.listing.description if report.listing else ""

    @admin.display(description="Messages to the reporter, newest first")
    def get_reported_messages(self, report: AbuseReport) -> str:
        return "\n\n".join(message.text for message in report.list_reported_messages())

    @admin.action(description="Remove the reported listings", permissions=["change"])
    def remove_listings(self, request: HttpRequest, reports: QuerySet[AbuseReport]) -> None:
        self.apply_service(request, reports, services.remove_reported_listing, "listing removed")

    @admin.action(description="Suspend the reported users", permissions=["change"])
    def suspend_users(self, request: HttpRequest, reports: QuerySet[AbuseReport]) -> None:
        self.apply_service(request, reports, services.suspend_reported_user, "user suspended")

    @admin.action(description="Dismiss the reports", permissions=["change"])
    def dismiss_reports(self, request: HttpRequest, reports: QuerySet[AbuseReport]) -> None:
        self.apply_service(request, reports, services.dismiss_report, "dismissed")

    def apply_service(
        self,
        request: HttpRequest,
        reports: QuerySet[AbuseReport],
        service: Callable[[AbuseReport, User], None],
        outcome: str,
    ) -> None:
        for report in reports:
            try:
                service(report, cast(User, request.user))
            except ApiError as error:
                self.message_user(request, f"{report}: skipped. {error.detail}", messages.WARNING)
            else:
                self.log_change(request, report, outcome)
                self.message_user(request, f"{report}: {outcome}.", messages.SUCCESS)
