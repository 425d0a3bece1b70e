import json
import re
import secrets

import pytest

DESCRIBE_RELEASE_SCRIPT = """
import json
from django.conf import settings
from django.test import Client

client = Client(headers={"Host": "127.0.0.1", "Origin": "http://localhost:8081"})
print(json.dumps({
    "debug": settings.DEBUG,
    "sms_backend": settings.SMS_BACKEND,
    "unlimited_scopes": [scope for scope, rate in settings.RATE_LIMITS.items() if rate is None],
    "outbox_status": client.get("/dev/outbox", secure=True).status_code,
    "allowed_origin": client.get("/health").get("Access-Control-Allow-Origin"),
    "plain_http_redirect": client.get("/me").get("Location"),
}))
"""


def test_deployment_checks_pass(release):
    result = release.run_command("check", "--deploy")

    # gis.W001 describes the installed GDAL version, not a setting.
    warning_ids = set(re.findall(r"\((\w+\.W\d+)\)", result.stderr)) - {"gis.W001"}
    assert (result.returncode, warning_ids) == (0, set()), result.stderr


def test_release_has_no_development_behaviour(release):
    result = release.run_command("shell", "--no-imports", "--command", DESCRIBE_RELEASE_SCRIPT)

    assert json.loads(result.stdout) == {
        "debug": False,
        "sms_backend": "",
        "unlimited_scopes": [],
        "outbox_status": 404,
        "allowed_origin": None,
        "plain_http_redirect": "https://127.0.0.1/me",
    }


def test_secret_key_may_start_with_a_dollar_sign(release):
    result = release.run_command("check", SECRET_KEY=f"${secrets.token_urlsafe(50)}")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("variables", "expected_message"),
    [
        ({"SECRET_KEY": "", "EMAIL_URL": " "}, "variables: SECRET_KEY, EMAIL_URL."),
        ({"S3_PUBLIC_BUCKET": "media"}, "variables: S3_PRIVATE_BUCKET."),
        ({"S3_PUBLIC_BUCKET": "media", "S3_PRIVATE_BUCKET": "media"}, "must differ"),
    ],
)
def test_start_up_names_the_invalid_variables(release, variables, expected_message):
    result = release.run_command("check", **variables)

    assert result.returncode != 0
    assert expected_message in result.stderr
