from typing import Any

API_ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
    "required": ["code", "detail"],
}
API_ERROR_RESPONSE = {
    "description": "The request was refused.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}},
}


def add_error_responses(result: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
    """Declare the shared error body as the 4XX response of every OpenAPI operation."""
    result["components"].setdefault("schemas", {})["ApiError"] = API_ERROR_SCHEMA
    result["components"]["responses"] = {"ApiError": API_ERROR_RESPONSE}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = {"$ref": "#/components/responses/ApiError"}
    return result
