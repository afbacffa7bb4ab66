"""The server's provider tests prove something only while the stand-in enforces these rules."""

from urllib.parse import urlencode

import httpx2
import pytest

from fake_measurement_provider import FakeMeasurementProvider
from fake_measurement_provider.credentials import (
    CLIENT_ID,
    CLIENT_SECRET,
    MANY_PROJECTS_EMAIL,
    SINGLE_PROJECT_EMAIL,
)

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
REDIRECT_URI = "http://127.0.0.1/callback"
AUTHORIZATION_PATH = "/oauth/authorize?" + urlencode(
    {
        "response_type": "code",
        "client_id": CLIENT_ID,
        "redirect_uri": REDIRECT_URI,
        "state": "state",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    }
)


@pytest.fixture
def provider():
    with FakeMeasurementProvider() as provider:
        yield provider


def post_form(provider, path, **form):
    return httpx2.post(provider.url + path, data=form, auth=(CLIENT_ID, CLIENT_SECRET))


def request_tokens(provider, *, email=SINGLE_PROJECT_EMAIL, code_verifier=CODE_VERIFIER):
    code, _ = provider.authorize_user(provider.url + AUTHORIZATION_PATH, email)
    form = {"code": code, "code_verifier": code_verifier, "redirect_uri": REDIRECT_URI}
    return post_form(provider, "/oauth/token", grant_type="authorization_code", **form).json()


def refresh_tokens(provider, tokens):
    form = {"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]}
    return post_form(provider, "/oauth/token", **form).json()


def list_projects(provider, tokens, **query):
    headers = {"Authorization": f"Bearer {tokens['access_token']}"}
    return httpx2.get(f"{provider.url}/api/projects", params=query, headers=headers).json()


def test_wrong_code_verifier_is_rejected(provider):
    assert request_tokens(provider, code_verifier="wrong") == {"error": "invalid_grant"}


def test_refresh_token_works_once(provider):
    tokens = request_tokens(provider)

    assert "access_token" in refresh_tokens(provider, tokens)
    assert refresh_tokens(provider, tokens) == {"error": "invalid_grant"}


def test_revoking_refresh_token_revokes_access_token(provider):
    tokens = request_tokens(provider)

    post_form(provider, "/oauth/revoke", token=tokens["refresh_token"])

    assert list_projects(provider, tokens) == {"error": "invalid_token"}


def test_tokens_survive_restart(provider):
    tokens = request_tokens(provider)

    with FakeMeasurementProvider() as restarted_provider:
        page = list_projects(restarted_provider, tokens)

    assert [project["id"] for project in page["projects"]] == ["m1"]


def test_second_account_pages_through_250_distinct_projects(provider):
    tokens = request_tokens(provider, email=MANY_PROJECTS_EMAIL)

    first_page = list_projects(provider, tokens, limit=200)
    last_page = list_projects(provider, tokens, limit=200, cursor=first_page["nextCursor"])

    names = {project["name"] for project in first_page["projects"] + last_page["projects"]}
    assert (len(names), last_page["nextCursor"]) == (250, None)


def test_viewer_escapes_project_name(provider):
    httpx2.patch(f"{provider.url}/control/projects/m1", json={"name": "<i>Loft</i>"})

    page = httpx2.get(f"{provider.url}/v/m1").text

    assert "<h1>&lt;i&gt;Loft&lt;/i&gt;</h1>" in page
