from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from apps.accounts.models import User, UserBlock
from apps.accounts.services import deactivate_user
from apps.core.errors import UnprocessableError
from apps.listings.models import Listing
from apps.listings.services import pause_owner_listings, remove_listing
from apps.moderation.models import AbuseReport, AbuseReportStatus


def block_user(blocker: User, blocked: User) -> None:
    if blocker == blocked:
        raise UnprocessableError("cannot_block_self", "userId must not be the caller's id.")
    UserBlock.objects.get_or_create(blocker=blocker, blocked=blocked)


def unblock_user(blocker: User, blocked_id: UUID) -> None:
    blocker.blocks_created.filter(blocked_id=blocked_id).delete()


def create_abuse_report(
    reporter: User,
    *,
    reported_user: User,
    reason: str,
    listing: Listing | None = None,
    notes: str = "",
) -> AbuseReport:
    """Queue a report. A retried request returns the identical report that is still open."""
    if reporter == reported_user:
        raise UnprocessableError("cannot_report_self", "The reported user is the caller.")
    fields = {
        "reporter": reporter,
        "reported_user": reported_user,
        "listing": listing,
        "reason": reason,
        "notes": notes,
        "status": AbuseReportStatus.OPEN,
    }
    return AbuseReport.objects.filter(**fields).first() or AbuseReport.objects.create(**fields)


@transaction.atomic
def remove_reported_listing(report: AbuseReport, moderator: User) -> None:
    if report.listing is None:
        raise UnprocessableError("report_without_listing", "The report names no listing.")
    remove_listing(report.listing)
    duplicates = Q(listing=report.listing, status=AbuseReportStatus.OPEN)
    _resolve_reports(Q(id=report.id) | duplicates, AbuseReportStatus.LISTING_REMOVED, moderator)


@transaction.atomic
def suspend_reported_user(report: AbuseReport, moderator: User) -> None:
    """Sign the user out and pause their listings, which a reinstated user can resume."""
    if report.reported_user.is_staff:
        raise UnprocessableError("cannot_suspend_staff", "The reported user is a staff member.")
    deactivate_user(report.reported_user)
    pause_owner_listings(report.reported_user)
    duplicates = Q(reported_user=report.reported_user, status=AbuseReportStatus.OPEN)
    _resolve_reports(Q(id=report.id) | duplicates, AbuseReportStatus.USER_SUSPENDED, moderator)


def dismiss_report(report: AbuseReport, moderator: User) -> None:
    if report.status != AbuseReportStatus.OPEN:
        raise UnprocessableError("report_resolved", f"status is already {report.status}.")
    _resolve_reports(Q(id=report.id), AbuseReportStatus.DISMISSED, moderator)


def _resolve_reports(condition: Q, status: AbuseReportStatus, moderator: User) -> None:
    reports = AbuseReport.objects.filter(condition)
    reports.update(status=status, resolved_by=moderator, resolved_at=timezone.now())
