from functools import partial
from io import StringIO

import pytest
from django.core.management import call_command

from projects.models import Project, Role
from tests.support.api import get_json
from tests.support.factories import MembershipFactory, ProjectFactory
from tests.support.files import list_stored_files
from tests.support.requests import (
    create_invite,
    get_members_by_name,
    get_project,
    list_messages,
    post_change_order,
    send_message,
    set_avatar,
    upload_file,
)
from tests.support.threads import run_concurrently


def test_preview_names_the_new_owner_of_each_owned_project(project, owner, owner_api, member):
    solo_project = ProjectFactory.create(name="Workshop", owner__user=owner)
    MembershipFactory.create(project=ProjectFactory.create(), user=owner)

    response = owner_api.get("/me/deletion-preview")

    assert get_json(response)["ownedProjects"] == [
        {"id": str(project.id), "name": "Smith Kitchen Floor", "newOwnerName": "Marco Ruiz"},
        {"id": str(solo_project.id), "name": "Workshop", "newOwnerName": None},
    ]


def test_project_moves_to_the_earliest_team_member_before_any_client(
    project, owner_api, client_api, member
):
    MembershipFactory.create(project=project, role=Role.MEMBER)

    owner_api.delete("/me")

    assert get_project(client_api, project)["ownerId"] == str(member.id)


def test_project_moves_to_the_earliest_client_when_the_team_has_left(
    project, owner_api, member, client_api
):
    MembershipFactory.create(project=project, role=Role.CLIENT)
    owner_api.delete(f"/projects/{project.id}/members/{member.id}")

    owner_api.delete("/me")

    assert get_project(client_api, project)["role"] == "owner"


def test_ownership_change_posts_a_notice(project, owner_api, member, member_api):
    owner_api.delete("/me")

    left, owner_changed = (message["systemEvent"] for message in list_messages(member_api, project))
    assert left["kind"] == "memberLeft"
    assert owner_changed["kind"] == "ownerChanged"
    assert owner_changed["subjectUserId"] == str(member.id)


def test_project_is_deleted_when_nobody_is_left(project, owner_api, media_root):
    upload_file(owner_api, project)

    owner_api.delete("/me")

    assert not Project.objects.exists()
    assert list_stored_files(media_root) == []


def test_messages_remain_without_a_sender(project, owner_api, member_api):
    send_message(member_api, project, "Subfloor is level")

    member_api.delete("/me")

    [result] = get_json(owner_api.get("/messages/search", {"query": "subfloor"}))["results"]
    assert (result["senderId"], result["senderName"]) == (None, None)


def test_removal_of_the_member_is_published(project, owner, owner_api, member_api, event_recorder):
    member_api.delete("/me")

    assert "project.updated" in event_recorder.list_types(owner)
    assert list(get_members_by_name(owner_api, project)) == ["Alex Rivera"]


def test_change_order_decision_keeps_the_recorded_name(project, owner_api, client_api):
    change_order_id = get_json(post_change_order(owner_api, project))["changeOrder"]["id"]
    client_api.post(f"/change-orders/{change_order_id}/approve")

    client_api.delete("/me")

    change_order = get_json(owner_api.get(f"/change-orders/{change_order_id}"))
    assert (change_order["decidedBy"], change_order["decidedByName"]) == (None, "Dana Smith")


def test_no_personal_data_remains(
    project, owner_api, non_member, non_member_api, measurement_provider, media_root
):
    invite = get_json(create_invite(owner_api, project, email=non_member.email))
    non_member_api.post("/invites/accept", {"code": invite["code"]})
    non_member_api.put("/me/device-token", {"token": "push-token", "platform": "ios"})
    set_avatar(non_member_api)
    measurement_provider.connect_user(non_member_api)

    non_member_api.delete("/me")

    dump = StringIO()
    call_command("dumpdata", "core", "accounts", "measurements", "projects", stdout=dump)
    for text in (non_member.email, non_member.display_name, "push-token", "externalconnection"):
        assert text not in dump.getvalue()
    assert list_stored_files(media_root) == []


def test_measurement_tokens_are_revoked(owner_api, measurement_provider):
    measurement_provider.connect_user(owner_api)

    owner_api.delete("/me")

    assert measurement_provider.get_stats()["revocationCount"] > 0


def test_access_token_stops_working(owner_api):
    owner_api.delete("/me")

    assert owner_api.get("/me").status_code == 401


@pytest.mark.django_db(transaction=True)
def test_project_keeps_an_owner_when_owner_and_successor_delete_at_once(
    project, owner_api, member_api, client_api
):
    responses = run_concurrently(partial(api.delete, "/me") for api in (owner_api, member_api))

    assert [response.status_code for response in responses] == [204, 204]
    assert get_project(client_api, project)["role"] == "owner"
