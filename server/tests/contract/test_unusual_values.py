"""One unusual value at a time, in each parameter of a request that is otherwise valid."""

from uuid import UUID

import pytest

from tests.contract.schema import OPERATIONS, schema
from tests.contract.valid_requests import build_valid_request

TEXT_VALUES = [
    *(" ", "a\0b", "\N{RIGHT-TO-LEFT MARK}", "x" * 5000, str(UUID(int=0))),
    *("٣", "²", "-1", "NaN", "1e999", "5e-324", "9" * 400),
    *("0001-01-01T00:00:00", "9999-12-31T23:59:59-23:59"),
]
JSON_VALUES = [*TEXT_VALUES, "", "\ud83d", None, True, 2**63, 0.5, [None], {"a": []}]


def list_json_field_names(operation):
    content = operation.definition.raw.get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    component_name = content["application/json"]["schema"]["$ref"].split("/")[-1]
    return list(schema.raw_schema["components"]["schemas"][component_name]["properties"])


def list_parameters():
    for operation in OPERATIONS:
        names_by_location = {
            "path_parameters": [parameter.name for parameter in operation.path_parameters],
            "query": [parameter.name for parameter in operation.query],
            "body": list_json_field_names(operation),
        }
        for location, names in names_by_location.items():
            for name in names:
                yield pytest.param(operation, location, name, id=f"{operation.label} {name}")


@pytest.mark.parametrize(("operation", "location", "name"), list(list_parameters()))
def test_unusual_value_is_answered_within_the_schema(
    operation, location, name, resource_ids, check_case
):
    request = build_valid_request(operation, resource_ids)

    for value in JSON_VALUES if location == "body" else TEXT_VALUES:
        request[location][name] = value
        check_case(operation.Case(**request))
