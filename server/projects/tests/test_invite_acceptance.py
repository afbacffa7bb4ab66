from functools import partial

import pytest

from projects.models import Invite
from tests.support.api import ApiClient, get_error, get_json
from tests.support.clock import advance_clock
from tests.support.factories import UserFactory
from tests.support.rate_limits import set_rate_limit
from tests.support.requests import create_invite, get_invite_token, list_messages
from tests.support.threads import run_concurrently

WRONG_CODE = "000000"


@pytest.fixture
def share_invite(project, owner_api):
    return get_json(create_invite(owner_api, project, role="client"))


@pytest.fixture
def email_invite(project, owner_api):
    return get_json(create_invite(owner_api, project, role="member", email="priya@example.com"))


def create_user_api():
    return ApiClient.sign_in_as(UserFactory.create())


def accept_code(api, code, **options):
    return api.post("/invites/accept", {"code": code}, **options)


def test_code_gives_the_role_of_the_invite(project, share_invite, non_member_api):
    joined = get_json(accept_code(non_member_api, share_invite["code"]))

    assert (joined["id"], joined["role"]) == (str(project.id), "client")


def test_token_gives_the_role_of_the_invite(email_invite, non_member_api):
    response = non_member_api.post("/invites/accept", {"token": get_invite_token(email_invite)})

    assert get_json(response)["role"] == "member"


@pytest.mark.parametrize(
    "typed_code", ["k7m-4qx", " K7M 4QX\n", "K7M–4QX.", "Ｋ７Ｍ４ＱＸ", "K7M\u200b4QX"]
)
def test_code_may_be_typed_in_any_form(share_invite, non_member_api, typed_code):
    Invite.objects.update(code="K7M4QX")

    assert accept_code(non_member_api, typed_code).status_code == 200


def test_joining_posts_a_notice(project, share_invite, non_member, non_member_api):
    accept_code(non_member_api, share_invite["code"])

    [notice] = list_messages(non_member_api, project)
    assert notice["senderId"] == str(non_member.id)
    assert notice["systemEvent"]["kind"] == "memberJoined"
    assert notice["systemEvent"]["role"] == "client"


def test_joining_is_published_to_the_owner(owner, email_invite, non_member_api, event_recorder):
    accept_code(non_member_api, email_invite["code"])

    assert event_recorder.list_types(owner) == [
        "invite.changed",
        "message.created",
        "project.updated",
    ]


def test_share_code_works_for_many_people(share_invite):
    statuses = [accept_code(create_user_api(), share_invite["code"]).status_code for _ in range(3)]

    assert statuses == [200, 200, 200]


def test_share_code_also_accepts_an_email_invite_to_the_same_user(
    project, owner_api, share_invite, email_invite, non_member_api
):
    accept_code(non_member_api, share_invite["code"])

    assert get_json(owner_api.get(f"/projects/{project.id}/invites")) == [share_invite]


def test_email_invite_works_once(email_invite, non_member_api):
    accept_code(non_member_api, email_invite["code"])

    assert get_error(accept_code(create_user_api(), email_invite["code"])) == (409, "invite_used")


def test_repeat_after_a_lost_response_opens_the_project(email_invite, non_member_api):
    first = get_json(accept_code(non_member_api, email_invite["code"]))

    assert get_json(accept_code(non_member_api, email_invite["code"])) == first


def test_existing_member_changes_nothing(project, owner_api, client_api, email_invite):
    opened = get_json(accept_code(client_api, email_invite["code"]))

    assert (opened["role"], opened["revision"]) == ("client", 0)
    assert get_json(owner_api.get(f"/projects/{project.id}/invites")) == [email_invite]


def test_expired_code_gets_invite_expired(share_invite):
    with advance_clock(days=7):
        response = accept_code(create_user_api(), share_invite["code"])

        assert get_error(response) == (409, "invite_expired")


def test_revoked_code_gets_invite_revoked(owner_api, share_invite, non_member_api):
    owner_api.delete(f"/invites/{share_invite['id']}")

    assert get_error(accept_code(non_member_api, share_invite["code"])) == (409, "invite_revoked")


def test_unknown_code_gets_invite_not_found(non_member_api):
    assert get_error(accept_code(non_member_api, WRONG_CODE)) == (404, "invite_not_found")


@pytest.mark.parametrize("body", [{}, {"code": "K7M4QX", "token": "abc"}])
def test_exactly_one_of_code_and_token_is_required(non_member_api, body):
    assert get_error(non_member_api.post("/invites/accept", body)) == (400, "invalid")


def test_preview_needs_no_account(share_invite, signed_out_api):
    response = signed_out_api.post("/invites/preview", {"token": get_invite_token(share_invite)})

    assert get_json(response) == {
        "projectName": "Smith Kitchen Floor",
        "inviterName": "Alex Rivera",
        "role": "client",
    }


def test_preview_does_not_accept_a_code(share_invite, signed_out_api):
    response = signed_out_api.post("/invites/preview", {"token": share_invite["code"]})

    assert response.status_code == 404


def test_account_is_throttled_after_10_wrong_codes(share_invite, non_member_api):
    assert [accept_code(non_member_api, WRONG_CODE).status_code for _ in range(10)] == [404] * 10
    assert accept_code(non_member_api, share_invite["code"]).status_code == 429


def test_ip_address_is_throttled_after_30_wrong_codes(db):
    statuses = [accept_code(create_user_api(), WRONG_CODE).status_code for _ in range(31)]

    assert statuses == [404] * 30 + [429]


def test_links_work_while_the_whole_server_is_throttled(share_invite, non_member_api, settings):
    set_rate_limit(settings, "invite_code_failures_per_server", 1)
    accept_code(create_user_api(), WRONG_CODE, REMOTE_ADDR="203.0.113.9")

    code_response = accept_code(non_member_api, share_invite["code"])
    link_response = non_member_api.post(
        "/invites/accept", {"token": get_invite_token(share_invite)}
    )

    assert (code_response.status_code, link_response.status_code) == (429, 200)


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_users_gets_an_email_invite(email_invite):
    responses = run_concurrently(
        partial(accept_code, create_user_api(), email_invite["code"]) for _ in range(4)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
