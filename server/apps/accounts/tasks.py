import string

from celery import shared_task
from django.utils import timezone
from django.utils.crypto import get_random_string

from apps.accounts.models import CODE_LENGTH, Locale, OneTimeCode
from apps.core.messaging import send_text

CODE_SUBJECTS: dict[str, str] = {
    Locale.ARABIC: "رمز التحقق في لقطة",
    Locale.ENGLISH: "Your Laqta verification code",
}
# Each fits one SMS segment: 70 characters in Arabic, 160 in English.
CODE_TEMPLATES: dict[str, str] = {
    Locale.ARABIC: "رمز التحقق في لقطة: {code}\nصالح لخمس دقائق. لا تشاركه مع أحد.",
    Locale.ENGLISH: "Your Laqta code is {code}\nIt works for five minutes. Don't share it.",
}


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=6)
def send_code(identifier: str, locale: str) -> None:
    """Generate and send a requested code. Generating it here keeps it out of the broker."""
    record = OneTimeCode.objects.find_unexpired(identifier)
    if record is None:
        return

    code = get_random_string(CODE_LENGTH, string.digits)
    record.code_digest = record.hash_code(code)
    record.save(update_fields=["code_digest"])
    text = CODE_TEMPLATES[locale].format(code=code)
    send_text(identifier, subject=CODE_SUBJECTS[locale], text=text)


@shared_task
def delete_stale_codes() -> None:
    now = timezone.now()
    OneTimeCode.objects.filter(expires_at__lt=now, request_window_ends_at__lt=now).delete()
