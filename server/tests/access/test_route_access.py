from urllib.parse import urlsplit

import pytest
from django.urls import URLResolver, get_resolver, resolve

from tests.access.expected_statuses import EXPECTED_STATUSES, ROLES
from tests.access.request_bodies import build_request_options

METHODS = ["GET", "POST", "PUT", "PATCH", "DELETE"]


def list_operations(url_patterns):
    """Yield the (method, route) pairs of every URL pattern outside the admin site."""
    for url_pattern in url_patterns:
        if not isinstance(url_pattern, URLResolver):
            route = str(url_pattern.pattern)
            yield from ((method, route) for method in list_methods(url_pattern.callback))
        elif url_pattern.namespace != "admin":
            yield from list_operations(url_pattern.url_patterns)


def list_methods(view):
    if not hasattr(view, "view_class"):
        return ["GET"]
    return [method for method in METHODS if hasattr(view.view_class, method.lower())]


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_answers_role(route, role, users_by_role, resource_ids, create_client):
    method, url = route.format(**resource_ids).split()
    send_request = getattr(create_client(users_by_role[role]), method.lower())

    response = send_request(url, **build_request_options(route, resource_ids))

    assert response.status_code == EXPECTED_STATUSES[route][ROLES.index(role)], response.content


def test_every_route_has_expected_statuses(resource_ids):
    requests = [route.format(**resource_ids).split() for route in EXPECTED_STATUSES]
    tested_operations = {(method, resolve(urlsplit(url).path).route) for method, url in requests}

    expected_operations = {*list_operations(get_resolver().url_patterns), ("GET", "admin/")}
    assert tested_operations == expected_operations
