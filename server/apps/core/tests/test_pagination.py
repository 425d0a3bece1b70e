from datetime import timedelta

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.db.models.functions import Length, Sqrt
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from apps.accounts.models import User
from apps.core.errors import UnprocessableError
from apps.core.pagination import KeysetPagination


def create_users(user_count):
    now = timezone.now()
    User.objects.bulk_create(
        User(display_name="a" * (index % 3), created_at=now + timedelta(microseconds=index % 7))
        for index in range(user_count)
    )


def get_page(queryset, cursor=""):
    pagination = KeysetPagination()
    request = Request(APIRequestFactory().get("/", {"cursor": cursor}))
    return pagination.paginate_queryset(queryset, request), pagination.next_cursor


def read_all_pages(queryset):
    rows, cursor = get_page(queryset)
    while cursor:
        page, cursor = get_page(queryset, cursor)
        rows += page
    return rows


@pytest.mark.parametrize(
    "ordering", [("-created_at", "-id"), ("display_name", "id"), ("score", "id")]
)
def test_pages_hold_each_row_once_despite_equal_values(ordering):
    create_users(65)
    queryset = User.objects.annotate(score=Sqrt(Length("display_name"))).order_by(*ordering)

    assert read_all_pages(queryset) == list(queryset)


def test_full_last_page_has_no_cursor():
    create_users(KeysetPagination.page_size)

    assert get_page(User.objects.order_by("id"))[1] is None


def test_cursor_of_another_ordering_is_refused():
    create_users(21)
    _, cursor = get_page(User.objects.order_by("display_name", "id"))

    with pytest.raises(UnprocessableError, match="cursor"):
        get_page(User.objects.order_by("created_at", "id"), cursor)


@pytest.mark.parametrize("cursor", ["abc", "a:b", "\0:٥"])
def test_malformed_cursor_is_refused(cursor):
    with pytest.raises(UnprocessableError, match="cursor"):
        get_page(User.objects.order_by("id"), cursor)


@pytest.mark.parametrize("ordering", [(), ("-created_at", "id")])
def test_ordering_must_have_one_direction(ordering):
    with pytest.raises(ImproperlyConfigured):
        get_page(User.objects.order_by(*ordering))
