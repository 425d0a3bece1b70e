"""The requests of the access matrix, which name stored rows, as Schemathesis case options."""

import json
import re
from urllib.parse import parse_qsl, urlsplit

from apps.inspections.models import InspectionRequest
from apps.inspections.reports import build_report_path
from apps.inspections.tests.factories import PDF_CONTENT
from tests.access.expected_statuses import EXPECTED_STATUSES, ROLES
from tests.access.request_bodies import build_json_bodies


def match_route(operation):
    """Match the operation's first row in EXPECTED_STATUSES. The groups are its path parameters."""
    pattern = re.sub(r"\{(\w+)\}", r"(?P<\1>{\\w+}|riyadh)", operation.label) + r"(?:\?.*)?"
    return next(filter(None, (re.fullmatch(pattern, route) for route in EXPECTED_STATUSES)))


def select_roles(operation):
    """Return a signed-in role that may call the operation, and the guest unless it gets 401."""
    status_by_role = dict(zip(ROLES, EXPECTED_STATUSES[match_route(operation).string], strict=True))
    user_role = min(["owner", "coordinator"], key=status_by_role.get)
    return [user_role] if status_by_role["guest"] == 401 else [user_role, "guest"]


def build_valid_request(operation, resource_ids):
    match = match_route(operation)
    route, path_parameters = match.string, match.groupdict()
    request = {
        "path_parameters": {
            name: value.format(**resource_ids) for name, value in path_parameters.items()
        },
        "query": build_query(route, resource_ids),
    }
    if operation.body:
        request["body"] = build_body(route, resource_ids)
    return request


def build_query(route, resource_ids):
    url = route.split()[1]
    if url.endswith("/report.pdf"):
        inspection = InspectionRequest.objects.get(id=resource_ids["finished_inspection"])
        url = build_report_path(inspection)
    return dict(parse_qsl(urlsplit(url).query))


def build_body(route, resource_ids):
    if "/chunks" in route:
        return b"chunk"
    if route.endswith("/report"):
        return {"file": PDF_CONTENT}
    return json.loads(json.dumps(build_json_bodies(resource_ids)[route], default=str))
