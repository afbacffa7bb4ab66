from unittest.mock import ANY
from urllib.parse import parse_qsl, urlsplit

import pytest

from measurements.models import ExternalConnection
from tests.support.api import get_error, get_field_errors, get_json
from tests.support.clock import advance_clock
from tests.support.requests import open_picker

STATE_INVALID = {"state": "measurement_state_invalid"}


def complete_authorization(api, redirect_parameters):
    return api.put("/measurement/connection", redirect_parameters)


def get_authorization_query(authorization):
    return dict(parse_qsl(urlsplit(authorization["authorizationUrl"]).query))


def test_status_reports_a_server_without_a_provider(owner_api):
    assert get_json(owner_api.get("/measurement/connection"))["isConfigured"] is False


def test_authorization_needs_a_configured_provider(owner_api):
    response = owner_api.post("/measurement/authorization")

    assert get_error(response) == (424, "measurement_not_configured")


def test_authorization_url_has_a_pkce_challenge_and_no_secret(owner_api, measurement_provider):
    query = get_authorization_query(get_json(owner_api.post("/measurement/authorization")))

    assert query["code_challenge_method"] == "S256"
    assert query.keys().isdisjoint({"code_verifier", "client_secret"})


def test_authorization_redirects_to_the_public_url(owner_api, measurement_provider):
    authorization = get_json(owner_api.post("/measurement/authorization"))

    assert authorization["redirectUri"] == "https://chalkline.test/measurement/callback"
    assert get_authorization_query(authorization)["redirect_uri"] == authorization["redirectUri"]


def test_connecting_returns_the_status_and_no_token(owner_api, measurement_provider):
    assert measurement_provider.connect_user(owner_api) == {
        "isConfigured": True,
        "isConnected": True,
        "connectedAt": ANY,
    }


def test_state_works_once(owner_api, measurement_provider):
    redirect_parameters = measurement_provider.authorize_user(owner_api)
    complete_authorization(owner_api, redirect_parameters)

    assert get_field_errors(complete_authorization(owner_api, redirect_parameters)) == STATE_INVALID


def test_state_expires(owner_api, measurement_provider):
    redirect_parameters = measurement_provider.authorize_user(owner_api)

    with advance_clock(minutes=16):
        response = complete_authorization(owner_api, redirect_parameters)

        assert get_field_errors(response) == STATE_INVALID


def test_state_works_only_for_its_user(owner_api, member_api, measurement_provider):
    redirect_parameters = measurement_provider.authorize_user(owner_api)

    response = complete_authorization(member_api, redirect_parameters)

    assert get_field_errors(response) == STATE_INVALID
    assert complete_authorization(owner_api, redirect_parameters).status_code == 200


def test_wrong_code_is_rejected(owner_api, measurement_provider):
    redirect_parameters = {**measurement_provider.authorize_user(owner_api), "code": "wrong"}

    response = complete_authorization(owner_api, redirect_parameters)

    assert get_error(response) == (424, "measurement_token_rejected")


@pytest.mark.parametrize("mode", ["unreachable", "slow", "malformed"])
def test_failing_token_endpoint_stores_no_connection(
    owner_api, measurement_provider, settings, mode
):
    redirect_parameters = measurement_provider.authorize_user(owner_api)
    measurement_provider.set_mode(mode)
    settings.MEASUREMENT_TIMEOUT_SECONDS = 0.3

    response = complete_authorization(owner_api, redirect_parameters)

    assert get_error(response) == (424, "measurement_unreachable")
    assert not ExternalConnection.objects.exists()


def test_reconnecting_recovers_from_revoked_tokens(project, owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)
    measurement_provider.send_command("POST", "revoke-tokens")

    measurement_provider.connect_user(owner_api)

    assert open_picker(owner_api, project).status_code == 200


def test_disconnecting_revokes_the_tokens(project, owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)
    connection = ExternalConnection.objects.get()

    owner_api.delete("/measurement/connection")

    connection.save(force_insert=True)
    assert get_error(open_picker(owner_api, project)) == (424, "measurement_token_rejected")


def test_disconnecting_deletes_the_tokens_while_the_provider_is_down(
    owner_api, measurement_provider
):
    measurement_provider.connect_user(owner_api)
    measurement_provider.set_mode("unreachable")

    assert owner_api.delete("/measurement/connection").status_code == 204
    assert not ExternalConnection.objects.exists()


def test_callback_page_does_not_repeat_the_code(client):
    page = client.get("/measurement/callback?code=secret-code&state=abc")

    assert page.status_code == 200
    assert "secret-code" not in page.text
