from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.exceptions import Throttled
from rest_framework.throttling import BaseThrottle

from apps.core.throttling import enforce_rate_limit


class ThrottledAdminAuthenticationForm(AdminAuthenticationForm):
    """Counts attempts by IP address, because a count by email would let anyone lock staff out."""

    request: Any

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit("admin_sign_in", BaseThrottle().get_ident(self.request))
        except Throttled as error:
            raise ValidationError("Too many attempts. Try again later.", "throttled") from error
        return super().clean()
