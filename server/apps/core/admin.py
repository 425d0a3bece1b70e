from typing import TypeVar

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

ModelType = TypeVar("ModelType", bound=Model)


class ReadOnlyModelAdmin(admin.ModelAdmin[ModelType]):
    """For a model whose every change must go through its app's services."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return False
