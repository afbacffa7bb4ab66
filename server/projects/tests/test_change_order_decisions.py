from functools import partial

import pytest

from projects.models import Role
from tests.support.api import ApiClient, get_error, get_json
from tests.support.factories import MembershipFactory
from tests.support.requests import list_messages, post_change_order
from tests.support.threads import run_concurrently

NOT_PENDING = (409, "change_order_not_pending")


@pytest.fixture
def change_order(project, member_api):
    return get_json(post_change_order(member_api, project))["changeOrder"]


@pytest.fixture
def second_client_api(project):
    return ApiClient.sign_in_as(MembershipFactory.create(project=project, role=Role.CLIENT).user)


def send_decision(api, change_order, action, **body):
    return api.post(f"/change-orders/{change_order['id']}/{action}", body or None)


def test_approval_records_who_decided(client_user, client_api, change_order):
    approved = get_json(send_decision(client_api, change_order, "approve"))

    assert (approved["state"], approved["decidedBy"]) == ("approved", str(client_user.id))
    assert approved["decidedAt"] is not None


@pytest.mark.parametrize(
    ("body", "expected_reason"), [({"reason": "Too much"}, "Too much"), ({}, "")]
)
def test_rejection_takes_an_optional_reason(client_api, change_order, body, expected_reason):
    rejected = get_json(send_decision(client_api, change_order, "reject", **body))

    assert (rejected["state"], rejected["reason"]) == ("rejected", expected_reason)


def test_notice_has_the_number_the_amount_and_the_name_of_that_time(
    project, client_api, change_order
):
    send_decision(client_api, change_order, "approve")
    client_api.patch("/me", {"displayName": "Somebody Else"})

    assert list_messages(client_api, project)[-1]["systemEvent"] == {
        "kind": "changeOrderApproved",
        "actorName": "Dana Smith",
        "changeOrderId": change_order["id"],
        "number": 1,
        "amount": "240.00",
        "currency": "USD",
        "subjectUserId": None,
        "role": None,
    }


def test_decision_updates_the_card_live(owner, client_api, change_order, event_recorder):
    approved = get_json(send_decision(client_api, change_order, "approve"))

    assert event_recorder.list_types(owner) == [
        "changeOrder.updated",
        "message.created",
        "project.updated",
    ]
    assert event_recorder.list_events(owner)[0]["message"]["changeOrder"] == approved


def test_own_repeat_changes_nothing(client_api, change_order, event_recorder):
    first = get_json(send_decision(client_api, change_order, "reject", reason="Too much"))
    event_recorder.clear()

    assert get_json(send_decision(client_api, change_order, "reject", reason="Other")) == first
    assert event_recorder.messages == []


def test_decision_cannot_be_reversed(client_api, change_order):
    send_decision(client_api, change_order, "approve")

    assert get_error(send_decision(client_api, change_order, "reject")) == NOT_PENDING


def test_same_decision_by_another_client_gets_409(client_api, second_client_api, change_order):
    send_decision(client_api, change_order, "approve")

    assert get_error(send_decision(second_client_api, change_order, "approve")) == NOT_PENDING


def test_approved_change_order_cannot_be_withdrawn(owner_api, client_api, change_order):
    send_decision(client_api, change_order, "approve")

    assert get_error(send_decision(owner_api, change_order, "withdraw")) == NOT_PENDING


def test_team_member_cannot_withdraw_a_change_order_of_someone_else(project, owner_api, member_api):
    change_order = get_json(post_change_order(owner_api, project))["changeOrder"]

    assert send_decision(member_api, change_order, "withdraw").status_code == 403


@pytest.mark.django_db(transaction=True)
def test_exactly_one_of_concurrent_decisions_wins(
    owner_api, client_api, second_client_api, change_order
):
    decisions = [(client_api, "approve"), (second_client_api, "reject"), (owner_api, "withdraw")]

    responses = run_concurrently(
        partial(send_decision, api, change_order, action) for api, action in decisions
    )

    accepted, *refused = sorted(responses, key=lambda response: response.status_code)
    assert [get_error(response) for response in refused] == [NOT_PENDING, NOT_PENDING]
    assert get_json(owner_api.get(f"/change-orders/{change_order['id']}")) == get_json(accepted)
