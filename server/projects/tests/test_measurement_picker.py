import asyncio
from functools import partial
from threading import Barrier, Event

import pytest
from django.db import connection
from fake_measurement_provider.credentials import MANY_PROJECTS_EMAIL

from measurements.provider.projects import fetch_projects
from measurements.services import external_projects
from tests.support.api import get_error, get_json
from tests.support.requests import list_all_results, open_picker, send_message, share_measurement
from tests.support.threads import run_concurrently


def test_picker_lists_the_projects_of_the_account(project, owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)

    response = open_picker(owner_api, project)

    assert get_json(response) == {
        "results": [
            {
                "id": "m1",
                "name": "Smith Kitchen",
                "modifiedAt": "2025-01-10T09:00:00Z",
                "isShared": False,
                "isUpdated": False,
            }
        ],
        "nextCursor": None,
    }


def test_shared_project_comes_first_and_the_rest_newest_first(
    project, owner_api, measurement_provider
):
    measurement_provider.connect_user(owner_api, MANY_PROJECTS_EMAIL)
    share_measurement(owner_api, project, externalProjectId="m200")

    first, *rest = list_all_results(owner_api, f"/projects/{project.id}/measurement-projects")

    assert (first["id"], first["isShared"], len(rest)) == ("m200", True, 249)
    assert rest == sorted(rest, key=lambda item: item["modifiedAt"], reverse=True)


def test_search_also_filters_shared_projects(project, owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api, MANY_PROJECTS_EMAIL)
    share_measurement(owner_api, project, externalProjectId="m200")

    results = get_json(open_picker(owner_api, project, query="smith kitchen"))["results"]

    assert {item["name"] for item in results} == {"Smith Kitchen"}


def test_picker_marks_a_project_that_changed_since_it_was_shared(
    project, owner_api, measurement_provider
):
    measurement_provider.connect_user(owner_api)
    share_measurement(owner_api, project)
    measurement_provider.send_command("PATCH", "projects/m1")

    assert get_json(open_picker(owner_api, project))["results"][0]["isUpdated"] is True


def test_project_without_a_name_or_viewer_url_is_listed(project, owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)
    measurement_provider.send_command("PATCH", "projects/m1", name="", viewerUrl=None)

    [result] = get_json(open_picker(owner_api, project))["results"]

    assert result["name"] == "Untitled project"


def test_server_without_a_provider_gets_not_configured(project, owner_api):
    assert get_error(open_picker(owner_api, project)) == (424, "measurement_not_configured")


@pytest.mark.parametrize("send_request", [open_picker, share_measurement])
def test_missing_connection_gets_not_connected(
    project, owner_api, measurement_provider, send_request
):
    assert get_error(send_request(owner_api, project)) == (424, "measurement_not_connected")


@pytest.mark.parametrize("send_request", [open_picker, share_measurement])
def test_revoked_token_gets_424_rather_than_401(
    project, owner_api, measurement_provider, send_request
):
    measurement_provider.connect_user(owner_api)
    measurement_provider.send_command("POST", "revoke-tokens")

    assert get_error(send_request(owner_api, project)) == (424, "measurement_token_rejected")


@pytest.mark.parametrize("send_request", [open_picker, share_measurement])
@pytest.mark.parametrize("mode", ["unreachable", "slow", "malformed"])
def test_failing_provider_is_unreachable(
    project, owner_api, measurement_provider, settings, mode, send_request
):
    measurement_provider.connect_user(owner_api)
    measurement_provider.set_mode(mode)
    settings.MEASUREMENT_TIMEOUT_SECONDS = 0.3

    assert get_error(send_request(owner_api, project)) == (424, "measurement_unreachable")


@pytest.mark.django_db(transaction=True)
def test_slow_provider_holds_no_lock_or_database_connection(
    project, owner_api, client_api, measurement_provider, monkeypatch
):
    measurement_provider.connect_user(owner_api)
    share_count = connection.pool.max_size + 1
    waiting_barrier = Barrier(share_count + 1, timeout=10)
    message_sent_event = Event()

    async def fetch_slowly(*args, **kwargs):
        await asyncio.to_thread(waiting_barrier.wait)
        await asyncio.to_thread(message_sent_event.wait, 10)
        return await fetch_projects(*args, **kwargs)

    def send_message_during_fetches():
        waiting_barrier.wait()
        response = send_message(client_api, project)
        message_sent_event.set()
        return response

    monkeypatch.setattr(external_projects, "fetch_projects", fetch_slowly)
    shares = [partial(share_measurement, owner_api, project)] * share_count
    response, *_ = run_concurrently([send_message_during_fetches, *shares])

    assert get_json(response)["sequence"] == 1
