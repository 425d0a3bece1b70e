import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler

CONFIG = {
    "generation": {"max-examples": 10, "deterministic": True, "with-security-parameters": False},
    "phases": {"coverage": {"unexpected-methods": []}},
    "suppress-health-check": ["all"],
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}

schema = schemathesis.openapi.from_path(
    settings.BASE_DIR / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG)
)
schema.app = WSGIHandler()

OPERATIONS = [schema[path][method] for path in schema for method in schema[path]]
