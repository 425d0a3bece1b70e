from datetime import datetime

from django.utils import timezone, translation
from django.utils.formats import date_format

from apps.accounts.models import Locale, User, UserRole
from apps.inspections.models import InspectionRequest
from apps.inspections.transitions import SCHEDULED_STATUSES, InspectionStatus
from apps.listings.titles import build_listing_title
from apps.notifications.models import NotificationKind
from apps.notifications.services import create_notification
from apps.notifications.texts import LocalizedText

TITLES_BY_STATUS: dict[str, LocalizedText] = {
    InspectionStatus.SUBMITTED: LocalizedText(ar="طلب فحص جديد", en="New inspection request"),
    InspectionStatus.CONFIRMED: LocalizedText(ar="تم تأكيد موعد الفحص", en="Inspection confirmed"),
    InspectionStatus.ASSIGNED: LocalizedText(
        ar="تم تعيين مهندس لطلبك", en="An engineer is assigned to your inspection"
    ),
    InspectionStatus.INSPECTED: LocalizedText(ar="اكتمل فحص العقار", en="Inspection completed"),
    InspectionStatus.REPORT_READY: LocalizedText(
        ar="تقرير الفحص جاهز", en="Your inspection report is ready"
    ),
    InspectionStatus.CANCELLED: LocalizedText(ar="أُلغي طلب الفحص", en="Inspection cancelled"),
}
DATE_PROPOSED_TITLE = LocalizedText(ar="نقترح موعداً آخر للفحص", en="New inspection date proposed")
RESCHEDULED_TITLE = LocalizedText(ar="تغيّر موعد الفحص", en="Inspection rescheduled")
ENGINEER_CHANGED_TITLE = LocalizedText(ar="تغيّر مهندس الفحص", en="Your engineer has changed")
REPORT_REPLACED_TITLE = LocalizedText(
    ar="تم تحديث تقرير الفحص", en="Your inspection report was updated"
)


def get_status_title(inspection: InspectionRequest) -> LocalizedText:
    if inspection.is_date_proposed:
        return DATE_PROPOSED_TITLE
    return TITLES_BY_STATUS[inspection.status]


def notify_requester(inspection: InspectionRequest, title: LocalizedText) -> None:
    create_notification(
        recipient=inspection.requester,
        kind=NotificationKind.INSPECTION_UPDATED,
        title=title,
        body=_build_body(inspection),
        path=f"/inspections/{inspection.id}",
    )


def notify_coordinators(inspection: InspectionRequest, *, acting_user: User | None) -> None:
    """Announce the current status to every coordinator but `acting_user`."""
    for coordinator in User.objects.filter(role=UserRole.COORDINATOR, is_active=True):
        if coordinator != acting_user:
            create_notification(
                recipient=coordinator,
                kind=NotificationKind.INSPECTION_DESK,
                title=get_status_title(inspection),
                body=_build_body(inspection),
                path=f"/desk/{inspection.id}",
            )


def _build_body(inspection: InspectionRequest) -> LocalizedText:
    """Return a body without user-written text, because it may be sent by email or SMS."""
    title = build_listing_title(inspection.listing)
    appointment = inspection.confirmed_at
    if appointment is None or inspection.status not in SCHEDULED_STATUSES:
        return title
    return LocalizedText(
        ar=f"{title.ar}: {_format_datetime(appointment, Locale.ARABIC, 'l j F، g:i A')}",
        en=f"{title.en}: {_format_datetime(appointment, Locale.ENGLISH, 'l j F, g:i A')}",
    )


def _format_datetime(value: datetime, locale: Locale, pattern: str) -> str:
    with translation.override(locale):
        return date_format(timezone.localtime(value), pattern)
