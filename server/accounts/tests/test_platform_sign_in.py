import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from tests.support.api import ApiClient, get_error, get_field_errors, get_json

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        self.send_response(200 if self.path == "/keys" else 500)
        self.end_headers()
        self.wfile.write(json.dumps({"keys": [{**key, "kid": "key-1", "alg": "RS256"}]}).encode())


@pytest.fixture(scope="module")
def key_set_origin():
    with HTTPServer(("127.0.0.1", 0), KeySetHandler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture(autouse=True)
def provider_settings(db, settings, key_set_origin):
    settings.PLATFORM_SIGN_IN_PROVIDERS = {
        name: {
            **provider,
            "client_ids": [f"{name}-client"],
            "key_set_url": f"{key_set_origin}/keys",
        }
        for name, provider in settings.PLATFORM_SIGN_IN_PROVIDERS.items()
    }
    return settings.PLATFORM_SIGN_IN_PROVIDERS


def build_id_token(provider="apple", *, key=SIGNING_KEY, algorithm="RS256", kid="key-1", **claims):
    claims = {
        "iss": ISSUERS[provider],
        "aud": f"{provider}-client",
        "exp": int(time.time()) + 600,
        "sub": "subject-1",
        "email": "Dana@Example.com",
        "email_verified": True,
        **claims,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, key, algorithm, headers={"kid": kid})


def sign_in_with_platform(id_token, provider="apple", **fields):
    return ApiClient().post(
        "/auth/platform-sign-in", {"provider": provider, "idToken": id_token, **fields}
    )


@pytest.mark.parametrize("provider_name", ISSUERS)
def test_first_sign_in_creates_an_account(provider_name):
    response = sign_in_with_platform(
        build_id_token(provider_name), provider_name, displayName="Dana"
    )

    user = get_json(ApiClient(get_json(response)["accessToken"]).get("/me"))
    assert (user["email"], user["displayName"]) == ("dana@example.com", "Dana")


def test_later_sign_in_finds_the_account_by_subject():
    first = get_json(sign_in_with_platform(build_id_token()))

    second = get_json(sign_in_with_platform(build_id_token(email="changed@example.com")))

    assert second["user"] == first["user"]


def test_existing_account_is_not_joined_by_email(client_user):
    assert get_field_errors(sign_in_with_platform(build_id_token())) == {"email": "email_taken"}


@pytest.mark.parametrize(("name", "expected"), [("Dana Smith", "Dana Smith"), (None, "New member")])
def test_missing_display_name_is_never_derived_from_the_email(name, expected):
    result = get_json(sign_in_with_platform(build_id_token(name=name)))

    assert result["user"]["displayName"] == expected


def test_email_verified_may_be_a_string():
    assert sign_in_with_platform(build_id_token(email_verified="true")).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"key": OTHER_KEY},
        {"key": None, "algorithm": "none"},
        {"kid": "unknown"},
        {"iss": ISSUERS["google"]},
        {"aud": "another-app"},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
        {"email": None},
        {"email_verified": "false"},
    ],
    ids=lambda overrides: "-".join(overrides),
)
def test_invalid_id_token_is_rejected(overrides):
    response = sign_in_with_platform(build_id_token(**overrides))

    assert get_error(response) == (401, "invalid_id_token")


def test_provider_without_a_client_id_is_rejected(provider_settings):
    provider_settings["apple"]["client_ids"] = []

    assert get_error(sign_in_with_platform(build_id_token())) == (401, "invalid_id_token")


@pytest.mark.logs_errors
def test_failing_key_set_gets_503(provider_settings, key_set_origin):
    provider_settings["apple"]["key_set_url"] = f"{key_set_origin}/failing"

    assert get_error(sign_in_with_platform(build_id_token())) == (503, "service_unavailable")
