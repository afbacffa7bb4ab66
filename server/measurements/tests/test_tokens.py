import logging
from functools import partial

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command
from django.utils import timezone

from measurements.encryption import decrypt_token
from measurements.models import ExternalConnection
from tests.support.api import get_error
from tests.support.clock import advance_clock
from tests.support.requests import open_picker
from tests.support.threads import run_concurrently


@pytest.fixture(autouse=True)
def external_connection(owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)
    return ExternalConnection.objects.get()


def list_tokens(external_connection):
    return [
        decrypt_token(external_connection.encrypted_access_token),
        decrypt_token(external_connection.encrypted_refresh_token),
    ]


def test_tokens_are_not_stored_in_plain_text(external_connection):
    row = str(ExternalConnection.objects.values().get())

    assert [token for token in list_tokens(external_connection) if token in row] == []


def test_tokens_are_not_logged(
    project, owner_api, measurement_provider, external_connection, caplog
):
    measurement_provider.set_mode("malformed")

    with caplog.at_level(logging.INFO):
        open_picker(owner_api, project)
        owner_api.delete("/measurement/connection")

    assert "request failed" in caplog.text
    assert [token for token in list_tokens(external_connection) if token in caplog.text] == []


def test_rotated_refresh_token_is_stored_for_the_next_refresh(
    project, owner_api, measurement_provider
):
    for _ in range(2):
        measurement_provider.send_command("POST", "expire-access-tokens")
        assert open_picker(owner_api, project).status_code == 200

    assert measurement_provider.get_stats()["refreshCount"] == 2


def test_token_is_refreshed_when_its_lifetime_has_passed(project, owner_api, measurement_provider):
    ExternalConnection.objects.update(expires_at=timezone.now())

    assert open_picker(owner_api, project).status_code == 200
    assert measurement_provider.get_stats()["refreshCount"] == 1


def test_failed_refresh_does_not_block_the_next_one(project, owner_api, measurement_provider):
    ExternalConnection.objects.update(expires_at=timezone.now())
    measurement_provider.set_mode("unreachable")
    open_picker(owner_api, project)

    measurement_provider.set_mode("normal")

    assert open_picker(owner_api, project).status_code == 200


def test_refresh_of_a_killed_process_is_taken_over(project, owner_api):
    ExternalConnection.objects.update(expires_at=timezone.now(), refresh_started_at=timezone.now())

    with advance_clock(seconds=21):
        assert open_picker(owner_api, project).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_refresh_once(project, owner_api, measurement_provider):
    measurement_provider.send_command("POST", "expire-access-tokens")

    responses = run_concurrently([partial(open_picker, owner_api, project)] * 6)

    assert [response.status_code for response in responses] == [200] * 6
    assert measurement_provider.get_stats()["refreshCount"] == 1


def test_key_can_be_rotated(project, owner_api, measurement_provider, settings):
    new_key = Fernet.generate_key().decode()
    settings.MEASUREMENT_ENCRYPTION_KEYS = [new_key, *settings.MEASUREMENT_ENCRYPTION_KEYS]
    call_command("reencrypt_measurement_tokens")

    settings.MEASUREMENT_ENCRYPTION_KEYS = [new_key]

    measurement_provider.send_command("POST", "expire-access-tokens")
    assert open_picker(owner_api, project).status_code == 200


def test_lost_key_asks_the_user_to_reconnect(project, owner_api, settings):
    settings.MEASUREMENT_ENCRYPTION_KEYS = [Fernet.generate_key().decode()]

    assert get_error(open_picker(owner_api, project)) == (424, "measurement_token_rejected")
