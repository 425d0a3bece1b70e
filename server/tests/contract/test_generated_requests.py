import pytest

from tests.access.expected_statuses import ROLES
from tests.contract.schema import OPERATIONS, schema
from tests.contract.valid_requests import build_valid_request

# A generated value of these fields is nearly always refused, before the others take effect.
CONSTRAINED_FIELDS = {
    *("bbox", "cityId", "districtId", "lat", "lng", "listingId", "mediaIds"),
    *("code", "confirmedAt", "contactPhone", "identifier", "phone", "preferredDate"),
}


def replace_constrained_fields(generated_fields, valid_fields):
    if not isinstance(generated_fields, dict) or not isinstance(valid_fields, dict):
        return generated_fields
    names = CONSTRAINED_FIELDS.intersection(valid_fields)
    return generated_fields | {name: valid_fields[name] for name in names}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_valid_request_succeeds_within_the_schema(operation, resource_ids, check_case):
    case = operation.Case(**build_valid_request(operation, resource_ids))

    assert min(check_case(case, ROLES)) < 300


@schema.parametrize()
def test_generated_request_is_answered_within_the_schema(case, resource_ids, check_case):
    valid_request = build_valid_request(case.operation, resource_ids)
    case.path_parameters = valid_request["path_parameters"]
    case.query = replace_constrained_fields(case.query, valid_request["query"])
    case.body = replace_constrained_fields(case.body, valid_request.get("body"))

    check_case(case)
