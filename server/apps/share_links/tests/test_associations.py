import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_association_claims_shared_links(client, settings):
    settings.APPLE_TEAM_ID = "ABCDE12345"

    assert client.get(APPLE_PATH).json()["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.sa.laqta.app"], "components": [{"/": "/l/*"}]}
    ]


def test_android_association_lists_each_certificate(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = ["AA:01", "BB:02"]

    assert client.get(ANDROID_PATH).json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "sa.laqta.app",
        "sha256_cert_fingerprints": ["AA:01", "BB:02"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_unconfigured_association_is_not_found(client, path):
    assert client.get(path).status_code == 404
