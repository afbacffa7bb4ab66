import re
from unittest.mock import Mock

from projects.models import Invite
from projects.services import invites
from tests.support.api import ApiClient, get_error, get_field_errors, get_json
from tests.support.clock import advance_clock
from tests.support.rate_limits import set_rate_limit
from tests.support.requests import create_invite


def list_invites(api, project):
    return get_json(api.get(f"/projects/{project.id}/invites"))


def test_role_is_required(project, owner_api):
    response = owner_api.post(f"/projects/{project.id}/invites", {})

    assert get_field_errors(response) == {"role": "required"}


def test_codes_have_six_characters_without_look_alikes(project, owner_api):
    for index in range(30):
        invite = get_json(create_invite(owner_api, project, email=f"guest{index}@example.com"))

        assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", invite["code"])


def test_link_has_a_128_bit_token(project, owner_api):
    invite = get_json(create_invite(owner_api, project))

    assert re.fullmatch(r"https://chalkline\.test/invite/[0-9a-f]{32}", invite["url"])


def test_code_of_a_deleted_invite_is_not_reissued(project, owner_api, monkeypatch):
    monkeypatch.setattr(
        invites, "get_random_string", Mock(side_effect=["K7M4QX", "K7M4QX", "P3T9WD"])
    )
    create_invite(owner_api, project)
    Invite.objects.all().delete()

    assert get_json(create_invite(owner_api, project))["code"] == "P3T9WD"


def test_each_role_has_one_pending_share_code(project, owner_api):
    client_invite = get_json(create_invite(owner_api, project, role="client"))
    member_invite = get_json(create_invite(owner_api, project, role="member"))

    assert get_json(create_invite(owner_api, project, role="client")) == client_invite
    assert list_invites(owner_api, project) == [member_invite, client_invite]


def test_inviting_an_address_again_replaces_its_invite(project, owner_api):
    create_invite(owner_api, project, email="sam@example.com", role="client")

    second = get_json(create_invite(owner_api, project, email=" Sam@Example.com ", role="member"))

    assert list_invites(owner_api, project) == [second]


def test_address_of_a_member_is_refused(project, owner_api, member):
    response = create_invite(owner_api, project, email=member.email)

    assert get_field_errors(response) == {"email": "already_member"}


def test_revoked_invite_leaves_the_list(project, owner_api):
    invite = get_json(create_invite(owner_api, project))

    owner_api.delete(f"/invites/{invite['id']}")

    assert list_invites(owner_api, project) == []


def test_invite_leaves_the_list_after_7_days(project, owner, owner_api):
    invite = get_json(create_invite(owner_api, project))

    with advance_clock(days=6, hours=23):
        assert list_invites(ApiClient.sign_in_as(owner), project) == [invite]
    with advance_clock(days=7):
        assert list_invites(ApiClient.sign_in_as(owner), project) == []


def test_changes_are_published_to_the_owner_only(project, owner, owner_api, member, event_recorder):
    invite = get_json(create_invite(owner_api, project))
    owner_api.delete(f"/invites/{invite['id']}")

    assert event_recorder.list_types(owner) == ["invite.changed", "invite.changed"]
    assert event_recorder.list_types(member) == []


def test_email_has_the_code_and_link_as_text_and_html(project, owner_api, mailoutbox):
    invite = get_json(create_invite(owner_api, project, email="sam@example.com"))

    [email] = mailoutbox
    assert email.to == ["sam@example.com"]
    assert email.subject == "Alex Rivera invited you to Smith Kitchen Floor"
    for body in (email.body, email.alternatives[0].content):
        assert invite["code"] in body
        assert invite["url"] in body


def test_project_name_stays_text_in_the_email(project, owner_api, mailoutbox):
    owner_api.patch(f"/projects/{project.id}", {"name": "<b>Tom & Jo</b>\nBcc: x@example.com"})

    create_invite(owner_api, project, email="sam@example.com")

    [email] = mailoutbox
    assert email.subject.endswith("<b>Tom & Jo</b> Bcc: x@example.com")
    assert "<b>Tom & Jo</b>" in email.body
    assert "<b>" not in email.alternatives[0].content


def test_invite_emails_are_limited_per_account(project, owner_api, settings):
    set_rate_limit(settings, "invite_emails_per_account", 1)
    create_invite(owner_api, project, email="first@example.com")

    response = create_invite(owner_api, project, email="second@example.com")

    assert get_error(response) == (429, "throttled")
