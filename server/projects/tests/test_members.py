import json
from functools import partial

import pytest

from tests.support.api import get_error, get_field_errors, get_json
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


def remove_member(api, project, user):
    return api.delete(f"/projects/{project.id}/members/{user.id}")


def change_role(api, project, user, role):
    return api.patch(f"/projects/{project.id}/members/{user.id}", {"role": role})


def list_emails(api, project):
    return [member["email"] for member in get_members_by_name(api, project).values()]


def test_team_sees_all_email_addresses(project, member_api, client_user):
    assert list_emails(member_api, project) == [
        "alex@example.com",
        "marco@example.com",
        "dana@example.com",
    ]


def test_client_sees_only_their_own_email_address(project, member, client_api):
    assert list_emails(client_api, project) == [None, None, "dana@example.com"]


def test_no_response_event_or_email_gives_a_client_another_address(
    project, owner_api, non_member_api, client_user, client_api, event_recorder, mailoutbox
):
    invite = get_json(create_invite(owner_api, project, email="priya@example.com"))
    non_member_api.post("/invites/accept", {"code": invite["code"]})
    for send_request in (send_message, upload_file, post_change_order):
        send_request(owner_api, project)

    resources = ["", "/members", "/invites", "/messages", "/documents", "/change-orders"]
    texts = [client_api.get(f"/projects/{project.id}{resource}").text for resource in resources]
    texts.append(json.dumps(event_recorder.list_events(client_user)))
    texts += [
        f"{email.recipients()} {email.body}"
        for email in mailoutbox
        if client_user.email in email.to
    ]

    assert "@" not in "".join(texts).replace(client_user.email, "")


def test_role_change_takes_effect(project, owner_api, member, member_api):
    assert get_json(change_role(owner_api, project, member, "client"))["role"] == "client"
    assert post_change_order(member_api, project).status_code == 403


def test_role_change_posts_one_notice(project, owner_api, member):
    change_role(owner_api, project, member, "client")
    change_role(owner_api, project, member, "client")

    [event] = [message["systemEvent"] for message in list_messages(owner_api, project)]
    assert event["kind"] == "roleChanged"
    assert event["subjectUserId"] == str(member.id)
    assert event["role"] == "client"


def test_role_change_revokes_only_the_share_code_of_the_previous_role(project, owner_api, member):
    create_invite(owner_api, project, role="member")
    client_invite = get_json(create_invite(owner_api, project, role="client"))

    change_role(owner_api, project, member, "client")

    assert get_json(owner_api.get(f"/projects/{project.id}/invites")) == [client_invite]


def test_nobody_can_be_made_a_second_owner(project, owner_api, member):
    response = change_role(owner_api, project, member, "owner")

    assert get_field_errors(response) == {"role": "invalid_choice"}


def test_owner_cannot_change_their_own_role(project, owner, owner_api):
    assert change_role(owner_api, project, owner, "client").status_code == 403


def test_owner_cannot_leave(project, owner, owner_api):
    assert remove_member(owner_api, project, owner).status_code == 403


def test_leaving_posts_a_notice(project, owner_api, client_user, client_api):
    remove_member(client_api, project, client_user)

    [notice] = list_messages(owner_api, project)
    assert notice["systemEvent"]["kind"] == "memberLeft"
    assert notice["senderId"] == str(client_user.id)


def test_removal_posts_a_notice(project, owner_api, member):
    remove_member(owner_api, project, member)

    [event] = [message["systemEvent"] for message in list_messages(owner_api, project)]
    assert (event["kind"], event["subjectUserId"]) == ("memberRemoved", str(member.id))


def test_removal_ends_access(project, owner_api, member, member_api):
    document = get_json(upload_file(member_api, project))["document"]

    remove_member(owner_api, project, member)

    assert get_json(member_api.get("/projects")) == []
    assert member_api.get(f"/projects/{project.id}/messages").status_code == 404
    assert member_api.get(f"/documents/{document['id']}/content").status_code == 404
    assert send_message(member_api, project).status_code == 404


def test_removed_member_receives_only_the_event_that_ends_access(
    project, owner_api, member, event_recorder
):
    remove_member(owner_api, project, member)
    send_message(owner_api, project)

    assert event_recorder.list_types(member) == ["project.updated"]


def test_removal_revokes_share_codes_but_not_email_invites(project, owner_api, member, member_api):
    code = get_json(create_invite(owner_api, project))["code"]
    email_invite = get_json(create_invite(owner_api, project, email="sam@example.com"))

    remove_member(owner_api, project, member)

    assert get_error(member_api.post("/invites/accept", {"code": code})) == (409, "invite_revoked")
    assert get_json(owner_api.get(f"/projects/{project.id}/invites")) == [email_invite]


def test_removed_member_is_listed_by_name_only(project, owner_api, member, member_api):
    set_avatar(member_api)
    member_api.patch("/me", {"companyName": "Ruiz Tile"})

    remove_member(owner_api, project, member)

    removed = get_members_by_name(owner_api, project)["Marco Ruiz"]
    assert removed["removedAt"] is not None
    assert (removed["email"], removed["avatarUrl"], removed["companyName"]) == (None, None, "")


def test_removed_member_can_rejoin_with_a_new_invite(project, owner_api, member, member_api):
    remove_member(owner_api, project, member)
    code = get_json(create_invite(owner_api, project, role="client"))["code"]

    member_api.post("/invites/accept", {"code": code})

    assert get_project(member_api, project)["role"] == "client"


@pytest.mark.django_db(transaction=True)
def test_no_message_follows_the_removal_of_its_sender(project, owner_api, member, member_api):
    sends = [partial(send_message, member_api, project)] * 8

    run_concurrently([*sends, partial(remove_member, owner_api, project, member)])

    assert list_messages(owner_api, project)[-1]["type"] == "system"
