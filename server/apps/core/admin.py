from typing import TypeVar

from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

ModelType = TypeVar("ModelType", bound=Model)


class ChangeOnlyModelAdmin(admin.ModelAdmin[ModelType]):
    """For a model whose rows only its app's services may create and delete."""

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return False


class ReadOnlyModelAdmin(ChangeOnlyModelAdmin[ModelType]):
    """For a model whose every change must go through its app's services."""

    def has_change_permission(self, request: HttpRequest, obj: ModelType | None = None) -> bool:
        return False
