from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as BaseUserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest

from apps.accounts.forms import ThrottledAdminAuthenticationForm
from apps.accounts.models import User
from apps.accounts.services import reactivate_user
from apps.core.admin import ChangeOnlyModelAdmin

admin.site.login_form = ThrottledAdminAuthenticationForm


@admin.register(User)
class UserAdmin(ChangeOnlyModelAdmin[User], BaseUserAdmin[User]):
    list_display = ["__str__", "phone", "email", "role", "is_active", "created_at"]
    list_filter = ["role", "is_active", "is_staff"]
    search_fields = ["display_name", "phone", "email"]
    ordering = ["-created_at"]
    actions = ["lift_suspension"]
    fieldsets = [
        (None, {"fields": ["display_name", "phone", "email", "role"]}),
        ("Status", {"fields": ["is_active", "created_at", "deleted_at"]}),
        ("Admin access", {"fields": ["password", "is_staff", "is_superuser", "groups"]}),
    ]
    # A phone or email changes only with a code, and is_active only through the services.
    readonly_fields = ["phone", "email", "is_active", "created_at", "deleted_at"]

    @admin.action(description="Lift the suspension of selected users", permissions=["change"])
    def lift_suspension(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            reactivate_user(user)
            self.log_change(request, user, "Lifted the suspension.")
