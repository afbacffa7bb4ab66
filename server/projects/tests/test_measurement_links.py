import pytest
from fake_measurement_provider.credentials import MANY_PROJECTS_EMAIL

from config.settings import base
from projects import tasks
from tests.support.api import get_error, get_json
from tests.support.requests import list_documents, list_messages, open_picker, share_measurement
from tests.support.tasks import run_task

NEW_DATE = "2026-03-02T10:00:00Z"


@pytest.fixture
def link_message(project, member_api, measurement_provider):
    measurement_provider.connect_user(member_api)
    return get_json(share_measurement(member_api, project, clientTempId="temp-1"))


def modify_project(measurement_provider, **fields):
    measurement_provider.send_command("PATCH", "projects/m1", modifiedAt=NEW_DATE, **fields)


def get_message_after_check(api, project):
    run_task(tasks.enqueue_measurement_link_checks)
    return list_messages(api, project)[0]


def test_link_takes_its_values_from_the_provider(project, owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)

    response = share_measurement(owner_api, project, name="Forged", viewerUrl="https://forged.test")

    link = get_json(response)["measurementLink"]
    assert link["name"] == "Smith Kitchen"
    assert link["viewerUrl"] == f"{measurement_provider.url}/v/m1"


def test_client_sees_the_card_without_a_connection(project, client_api, link_message):
    assert list_messages(client_api, project) == [link_message]


def test_repeat_succeeds_while_the_provider_is_down(
    project, member_api, measurement_provider, link_message
):
    measurement_provider.set_mode("unreachable")

    assert get_json(share_measurement(member_api, project, clientTempId="temp-1")) == link_message


@pytest.mark.parametrize("external_id", ["m2", "..", "m1?x=", "../projects/m1"])
def test_project_outside_the_account_is_not_found(
    project, owner_api, measurement_provider, external_id
):
    measurement_provider.connect_user(owner_api)

    response = share_measurement(owner_api, project, externalProjectId=external_id)

    assert get_error(response) == (424, "measurement_project_not_found")


@pytest.mark.parametrize(
    "viewer_url", ["http://viewer.example.com/m1", "javascript:alert(1)", "https://", "/v/m1"]
)
def test_viewer_url_must_be_https(project, owner_api, measurement_provider, settings, viewer_url):
    settings.MEASUREMENT_VIEWER_URL_SCHEMES = base.MEASUREMENT_VIEWER_URL_SCHEMES
    measurement_provider.connect_user(owner_api)
    modify_project(measurement_provider, viewerUrl=viewer_url)

    response = share_measurement(owner_api, project)

    assert get_error(response) == (424, "measurement_viewer_url_invalid")


def test_documents_list_a_project_once(project, member_api, link_message):
    share_measurement(member_api, project)

    assert len(list_documents(member_api, project, type="measurement")) == 1


def test_deleting_the_only_card_removes_the_link(project, member_api, link_message):
    member_api.delete(f"/messages/{link_message['id']}")

    assert list_documents(member_api, project) == []
    assert get_json(open_picker(member_api, project))["results"][0]["isShared"] is False


def test_periodic_check_publishes_a_modification(
    owner, measurement_provider, link_message, event_recorder
):
    modify_project(measurement_provider)

    run_task(tasks.enqueue_measurement_link_checks)

    [event] = event_recorder.list_events(owner, "message.updated")
    assert event["message"]["measurementLink"] == {
        **link_message["measurementLink"],
        "modifiedAt": NEW_DATE,
        "isUpdated": True,
    }


def test_opening_the_picker_checks_the_links(
    project, member_api, measurement_provider, link_message
):
    modify_project(measurement_provider)

    open_picker(member_api, project)

    assert list_documents(member_api, project)[0]["measurementLink"]["isUpdated"] is True


def test_sharing_again_clears_the_updated_mark(
    project, member_api, measurement_provider, link_message
):
    modify_project(measurement_provider)
    run_task(tasks.enqueue_measurement_link_checks)

    link = get_json(share_measurement(member_api, project))["measurementLink"]

    assert (link["modifiedAt"], link["isUpdated"]) == (NEW_DATE, False)


def test_deleted_project_is_marked_and_keeps_its_name(
    project, owner_api, measurement_provider, link_message
):
    measurement_provider.send_command("DELETE", "projects/m1")

    assert get_message_after_check(owner_api, project)["measurementLink"] == {
        **link_message["measurementLink"],
        "isDeleted": True,
    }


def test_unchanged_project_leaves_the_card_unchanged(project, owner_api, link_message):
    assert get_message_after_check(owner_api, project) == link_message


@pytest.mark.parametrize("mode", ["unreachable", "slow", "malformed"])
def test_failing_provider_leaves_the_card_unchanged(
    project, owner_api, measurement_provider, settings, link_message, mode
):
    modify_project(measurement_provider)
    measurement_provider.set_mode(mode)
    settings.MEASUREMENT_TIMEOUT_SECONDS = 0.3

    assert get_message_after_check(owner_api, project) == link_message


def test_revoked_token_leaves_the_card_unchanged(
    project, owner_api, measurement_provider, link_message
):
    modify_project(measurement_provider)
    measurement_provider.send_command("POST", "revoke-tokens")

    assert get_message_after_check(owner_api, project) == link_message


def test_disconnecting_leaves_the_card_unchanged(
    project, member_api, measurement_provider, link_message
):
    modify_project(measurement_provider)
    member_api.delete("/measurement/connection")

    assert get_message_after_check(member_api, project) == link_message


def test_connecting_another_account_does_not_mark_the_card_deleted(
    project, member_api, measurement_provider, link_message
):
    measurement_provider.connect_user(member_api, MANY_PROJECTS_EMAIL)

    assert get_message_after_check(member_api, project) == link_message


def test_invalid_new_viewer_url_leaves_the_card_unchanged(
    project, owner_api, measurement_provider, link_message
):
    modify_project(measurement_provider, viewerUrl="javascript:alert(1)")

    assert get_message_after_check(owner_api, project) == link_message


def test_archived_project_is_not_checked(project, owner_api, measurement_provider, link_message):
    modify_project(measurement_provider)
    owner_api.post(f"/projects/{project.id}/archive")

    assert get_message_after_check(owner_api, project) == link_message


def test_account_of_a_removed_member_is_not_used(
    project, owner_api, member, measurement_provider, link_message
):
    modify_project(measurement_provider)
    owner_api.delete(f"/projects/{project.id}/members/{member.id}")

    assert get_message_after_check(owner_api, project) == link_message
