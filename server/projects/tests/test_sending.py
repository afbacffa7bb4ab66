from functools import partial

import pytest

from tests.support.api import ApiClient, get_error, get_field_errors, get_json
from tests.support.factories import MembershipFactory, ProjectFactory
from tests.support.rate_limits import set_rate_limit
from tests.support.requests import list_messages, send_message
from tests.support.threads import run_concurrently


def test_response_event_and_page_hold_the_same_message(
    project, owner_api, client_user, client_api, event_recorder
):
    message = get_json(send_message(owner_api, project, "Tile arrives Tuesday"))

    assert (message["type"], message["body"]) == ("text", "Tile arrives Tuesday")
    assert list_messages(client_api, project) == [message]
    assert event_recorder.list_events(client_user) == [
        {"type": "message.created", "projectId": str(project.id), "message": message}
    ]


def test_repeat_returns_the_original_without_a_second_event(
    project, owner, owner_api, event_recorder
):
    first = send_message(owner_api, project, clientTempId="temp-1")
    repeat = send_message(owner_api, project, clientTempId="temp-1")

    assert (first.status_code, repeat.status_code) == (201, 200)
    assert list_messages(owner_api, project) == [repeat.json()]
    assert event_recorder.list_types(owner) == ["message.created"]


def test_client_temp_id_is_scoped_to_the_sender(project, owner_api, member_api):
    send_message(owner_api, project, clientTempId="temp-1")

    assert send_message(member_api, project, clientTempId="temp-1").status_code == 201


@pytest.mark.parametrize(
    "body",
    ["🏠" * 4000, "Line 1\n\n  Line 2", "<b>'; DROP TABLE x; --"],
    ids=["emoji", "lines", "markup"],
)
def test_body_is_stored_unchanged(project, owner_api, body):
    send_message(owner_api, project, body)

    assert list_messages(owner_api, project)[0]["body"] == body


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ("a" * 4001, "max_length"),
        (" \n ", "blank"),
        (None, "blank"),
        ("a\0", "null_characters_not_allowed"),
    ],
    ids=["long", "blank", "null", "nul character"],
)
def test_invalid_body_is_refused(project, owner_api, body, expected_code):
    assert get_field_errors(send_message(owner_api, project, body)) == {"body": expected_code}


def test_reply_quotes_the_original(project, owner, owner_api, client_api):
    original = get_json(send_message(owner_api, project, "Which grout?"))

    reply = get_json(send_message(client_api, project, "Grey", replyToId=original["id"]))

    assert reply["replyTo"] == {
        "id": original["id"],
        "sequence": 1,
        "senderId": str(owner.id),
        "type": "text",
        "body": "Which grout?",
        "deleted": False,
        "title": "",
    }


def test_reply_cannot_quote_another_project(project, owner, owner_api):
    other_message = get_json(send_message(owner_api, ProjectFactory.create(owner__user=owner)))

    response = send_message(owner_api, project, replyToId=other_message["id"])

    assert get_field_errors(response) == {"replyToId": "reply_target_not_found"}


def test_flushed_queue_of_200_messages_is_not_throttled(project, owner_api):
    assert {send_message(owner_api, project).status_code for _ in range(200)} == {201}


def test_post_limit_refuses_new_posts_but_not_repeats(project, owner_api, settings):
    set_rate_limit(settings, "posts_per_account", 1)
    send_message(owner_api, project, clientTempId="temp-1")

    assert get_error(send_message(owner_api, project)) == (429, "throttled")
    assert send_message(owner_api, project, clientTempId="temp-1").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_senders_get_consecutive_sequences(project, owner, owner_api, event_recorder):
    apis = [
        ApiClient.sign_in_as(membership.user)
        for membership in MembershipFactory.create_batch(20, project=project)
    ]

    run_concurrently(partial(send_message, api, project) for api in apis)

    messages = list_messages(owner_api, project)
    published = [event["message"] for event in event_recorder.list_events(owner)]
    assert [message["sequence"] for message in messages] == list(range(1, 21))
    assert sorted(published, key=lambda message: message["sequence"]) == messages


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_message(project, owner_api):
    responses = run_concurrently(
        [partial(send_message, owner_api, project, clientTempId="temp-1")] * 8
    )

    [message] = list_messages(owner_api, project)
    assert sorted(response.status_code for response in responses) == [200] * 7 + [201]
    assert [response.json() for response in responses] == [message] * 8
