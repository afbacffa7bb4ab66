import pytest

from projects.models import Role
from tests.support.api import get_json
from tests.support.factories import MembershipFactory
from tests.support.requests import post_change_order, update_membership


@pytest.fixture(autouse=True)
def other_members(project, member, client_user):
    MembershipFactory.create(project=project, role=Role.MEMBER, user__email="crew@example.com")
    MembershipFactory.create(project=project, role=Role.CLIENT, user__email="sam@example.com")


@pytest.fixture
def change_order_path(project, member_api, mailoutbox):
    change_order = get_json(post_change_order(member_api, project))["changeOrder"]
    mailoutbox.clear()
    return f"/change-orders/{change_order['id']}"


def list_recipients(mailoutbox):
    return sorted(email.to[0].removesuffix("@example.com") for email in mailoutbox)


def test_each_client_is_asked_once(project, owner_api, mailoutbox):
    post_change_order(owner_api, project, clientTempId="temp-1")
    post_change_order(owner_api, project, clientTempId="temp-1")

    assert list_recipients(mailoutbox) == ["dana", "sam"]
    assert mailoutbox[0].subject == "Change order #1 needs your answer: Smith Kitchen Floor"


@pytest.mark.parametrize(
    ("amount", "expected"), [("1240.5", "1,240.50 USD"), ("-75", "75.00 USD credit")]
)
def test_email_states_the_amount(project, owner_api, mailoutbox, amount, expected):
    post_change_order(owner_api, project, amount=amount)

    assert expected in mailoutbox[0].body.splitlines()


def test_decision_goes_to_the_poster_the_owner_and_the_deciding_client(
    client_api, change_order_path, mailoutbox
):
    client_api.post(f"{change_order_path}/approve")

    assert list_recipients(mailoutbox) == ["alex", "dana", "marco"]
    assert "Approved by Dana Smith" in mailoutbox[0].body


def test_withdrawal_also_goes_to_all_clients(member_api, change_order_path, mailoutbox):
    member_api.post(f"{change_order_path}/withdraw")

    assert list_recipients(mailoutbox) == ["alex", "dana", "marco", "sam"]


def test_reason_stays_text(client_api, change_order_path, mailoutbox):
    client_api.post(f"{change_order_path}/reject", {"reason": "<i>Too much</i>"})

    assert "Reason: <i>Too much</i>" in mailoutbox[0].body
    assert "Reason: &lt;i&gt;Too much" in mailoutbox[0].alternatives[0].content


def test_toggle_stops_the_email(project, owner_api, client_api, mailoutbox):
    client_api.patch("/me", {"notifyChangeOrders": False})

    post_change_order(owner_api, project)

    assert list_recipients(mailoutbox) == ["sam"]


def test_mute_stops_the_email(project, owner_api, client_api, mailoutbox):
    update_membership(client_api, project, muted=True)

    post_change_order(owner_api, project)

    assert list_recipients(mailoutbox) == ["sam"]


def test_removed_poster_gets_no_email(
    project, owner_api, member, client_api, change_order_path, mailoutbox
):
    owner_api.delete(f"/projects/{project.id}/members/{member.id}")

    client_api.post(f"{change_order_path}/approve")

    assert list_recipients(mailoutbox) == ["alex", "dana"]
