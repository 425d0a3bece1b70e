from typing import Any

from django.contrib import admin

from apps.core.admin import ChangeOnlyModelAdmin
from apps.geo.models import City, District


class ImportedModelAdmin(ChangeOnlyModelAdmin[Any]):
    """Rows come from import_districts, with their boundaries, and listings refer to them."""

    readonly_fields = ["id", "bbox"]
    search_fields = ["id", "name_ar", "name_en"]
    ordering = ["id"]


@admin.register(City)
class CityAdmin(ImportedModelAdmin):
    list_display = ["id", "name_ar", "name_en", "enabled"]
    list_editable = ["enabled"]
    list_filter = ["enabled"]


@admin.register(District)
class DistrictAdmin(ImportedModelAdmin):
    list_display = ["id", "name_ar", "name_en", "city"]
    list_filter = ["city"]
    readonly_fields = [*ImportedModelAdmin.readonly_fields, "city"]
