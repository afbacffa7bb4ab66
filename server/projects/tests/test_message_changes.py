import pytest

from projects import tasks
from tests.support.api import get_json
from tests.support.factories import create_text_messages
from tests.support.files import build_image
from tests.support.requests import (
    list_messages,
    post_change_order,
    send_message,
    share_measurement,
    upload_plan,
)
from tests.support.tasks import run_task


def get_changes(api, project, since_revision):
    return get_json(
        api.get(f"/projects/{project.id}/messages/changes", {"sinceRevision": since_revision})
    )


@pytest.mark.parametrize("missed_count", [0, 1, 2, 120, 200])
def test_changes_return_each_missed_message_in_order(project, owner, owner_api, missed_count):
    create_text_messages(project, owner, 5 + missed_count)

    changes = get_changes(owner_api, project, 5)

    sequences = [message["sequence"] for message in changes["messages"]]
    assert sequences == list(range(6, 6 + missed_count))
    assert (changes["revision"], changes["isTruncated"]) == (5 + missed_count, False)


@pytest.mark.parametrize("missed_count", [201, 500])
def test_more_than_200_changes_are_truncated(project, owner, owner_api, missed_count):
    create_text_messages(project, owner, missed_count)

    assert get_changes(owner_api, project, 0) == {
        "messages": [],
        "revision": missed_count,
        "isTruncated": True,
    }


def test_app_that_is_ahead_of_a_restored_server_must_reload(project, owner_api):
    assert get_changes(owner_api, project, 7)["isTruncated"] is True


def test_changes_include_deletion_and_withdrawal_of_cached_messages(project, owner_api, client_api):
    text_message = get_json(send_message(owner_api, project))
    order_message = get_json(post_change_order(owner_api, project))
    owner_api.delete(f"/messages/{text_message['id']}")
    owner_api.post(f"/change-orders/{order_message['changeOrder']['id']}/withdraw")

    changed_text_message, changed_order_message, _notice = get_changes(
        client_api, project, order_message["revision"]
    )["messages"]

    assert changed_text_message["sequence"] == text_message["sequence"]
    assert changed_text_message["deleted"] is True
    assert changed_order_message["sequence"] == order_message["sequence"]
    assert changed_order_message["changeOrder"]["state"] == "withdrawn"


def test_replaying_all_events_equals_a_fresh_page(
    project, owner_api, client_user, client_api, measurement_provider, event_recorder
):
    measurement_provider.connect_user(owner_api)
    upload_plan(owner_api, project)
    plan = get_json(upload_plan(owner_api, project))
    order_message = get_json(post_change_order(owner_api, project, attachment=build_image()))
    link = get_json(share_measurement(owner_api, project))
    for message in (plan, order_message, link):
        send_message(client_api, project, replyToId=message["id"])
    client_api.post(f"/change-orders/{order_message['changeOrder']['id']}/approve")
    owner_api.delete(f"/messages/{plan['id']}")
    measurement_provider.send_command("PATCH", "projects/m1", name="Smith Kitchen and Hall")
    run_task(tasks.enqueue_measurement_link_checks)
    share_measurement(owner_api, project)

    published = [
        event["message"] for event in event_recorder.list_events(client_user) if "message" in event
    ]
    published.sort(key=lambda message: message["revision"])

    assert [message["revision"] for message in published] == list(range(1, len(published) + 1))
    replayed_by_id = {message["id"]: message for message in published}
    assert list(replayed_by_id.values()) == list_messages(client_api, project)
