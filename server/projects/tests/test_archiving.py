import pytest

from tests.support.api import get_error, get_json
from tests.support.requests import (
    create_invite,
    get_project,
    list_messages,
    post_change_order,
    send_message,
    share_measurement,
    update_membership,
    upload_file,
    upload_plan,
)

PROJECT_ARCHIVED = (409, "project_archived")


def archive_project(api, project):
    get_json(api.post(f"/projects/{project.id}/archive"))


def test_archiving_is_published_to_members(
    project, owner_api, client_user, client_api, event_recorder
):
    archive_project(owner_api, project)

    assert event_recorder.list_types(client_user) == ["message.created", "project.updated"]
    assert get_project(client_api, project)["status"] == "archived"


def test_each_status_change_posts_one_notice(project, owner_api):
    for action in ("archive", "archive", "unarchive", "unarchive"):
        owner_api.post(f"/projects/{project.id}/{action}")

    kinds = [message["systemEvent"]["kind"] for message in list_messages(owner_api, project)]
    assert kinds == ["projectArchived", "projectUnarchived"]


@pytest.mark.parametrize(
    "send_request",
    [send_message, upload_file, upload_plan, post_change_order, share_measurement, create_invite],
)
def test_archived_project_refuses_posts_and_invites(project, owner_api, send_request):
    archive_project(owner_api, project)

    assert get_error(send_request(owner_api, project)) == PROJECT_ARCHIVED


@pytest.mark.parametrize("action", ["approve", "reject", "withdraw"])
def test_archived_project_refuses_decisions(project, owner_api, client_api, action):
    change_order = get_json(post_change_order(owner_api, project))["changeOrder"]
    archive_project(owner_api, project)
    api = owner_api if action == "withdraw" else client_api

    assert get_error(api.post(f"/change-orders/{change_order['id']}/{action}")) == PROJECT_ARCHIVED


def test_archived_project_refuses_new_members(project, owner_api, non_member_api):
    code = get_json(create_invite(owner_api, project))["code"]
    archive_project(owner_api, project)

    assert get_error(non_member_api.post("/invites/accept", {"code": code})) == PROJECT_ARCHIVED


def test_archived_project_refuses_message_deletion(project, owner_api):
    message = get_json(send_message(owner_api, project))
    archive_project(owner_api, project)

    assert get_error(owner_api.delete(f"/messages/{message['id']}")) == PROJECT_ARCHIVED


def test_archived_project_refuses_edits(project, owner_api):
    archive_project(owner_api, project)

    response = owner_api.patch(f"/projects/{project.id}", {"name": "New"})

    assert get_error(response) == PROJECT_ARCHIVED


def test_repeat_of_a_message_from_before_archiving_returns_the_original(project, owner_api):
    message = get_json(send_message(owner_api, project, clientTempId="temp-1"))
    archive_project(owner_api, project)

    assert get_json(send_message(owner_api, project, clientTempId="temp-1")) == message


def test_archived_project_can_be_marked_read(project, owner_api, client_api):
    archive_project(owner_api, project)

    assert update_membership(client_api, project, lastReadSequence=1)["unreadCount"] == 0


def test_member_can_be_removed_from_an_archived_project(project, owner_api, member):
    archive_project(owner_api, project)

    assert owner_api.delete(f"/projects/{project.id}/members/{member.id}").status_code == 204


def test_unarchived_project_accepts_messages(project, owner_api):
    archive_project(owner_api, project)
    owner_api.post(f"/projects/{project.id}/unarchive")

    assert send_message(owner_api, project).status_code == 201
