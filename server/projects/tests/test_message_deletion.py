import pytest

from projects.models import Message
from tests.support.api import get_error, get_json
from tests.support.requests import get_project, list_messages, post_change_order, send_message


@pytest.fixture
def message(project, owner_api):
    return get_json(
        send_message(owner_api, project, "Lockbox is under the porch", clientTempId="temp-1")
    )


def delete_message(api, message):
    return api.delete(f"/messages/{message['id']}")


def test_deleted_message_keeps_its_position(owner_api, message):
    deleted = get_json(delete_message(owner_api, message))

    assert deleted == {**message, "body": "", "deleted": True, "revision": 2}


def test_text_is_erased_from_the_database(owner_api, message):
    delete_message(owner_api, message)

    assert "porch" not in str(Message.objects.values().get())


def test_text_is_erased_from_the_preview(project, owner_api, message):
    delete_message(owner_api, message)

    preview = get_project(owner_api, project)["lastMessage"]
    assert (preview["body"], preview["deleted"]) == ("", True)


def test_text_is_erased_from_quotes_live(
    project, owner_api, client_user, client_api, message, event_recorder
):
    send_message(client_api, project, "Thanks", replyToId=message["id"])
    event_recorder.clear()

    delete_message(owner_api, message)

    assert event_recorder.list_types(client_user) == ["message.deleted", "message.updated"]
    quote = event_recorder.list_events(client_user)[1]["message"]["replyTo"]
    assert (quote["body"], quote["deleted"]) == ("", True)


def test_queued_reply_to_a_deleted_message_is_accepted(project, owner_api, client_api, message):
    delete_message(owner_api, message)

    response = send_message(client_api, project, replyToId=message["id"])

    assert get_json(response)["replyTo"]["deleted"] is True


def test_repeated_deletion_changes_nothing(owner_api, message):
    deleted = get_json(delete_message(owner_api, message))

    assert get_json(delete_message(owner_api, message)) == deleted


def test_late_repeat_of_the_send_does_not_restore_the_message(project, owner_api, message):
    deleted = get_json(delete_message(owner_api, message))

    response = send_message(owner_api, project, message["body"], clientTempId="temp-1")

    assert get_json(response) == deleted


def test_change_order_cannot_be_deleted(project, owner_api):
    change_order_message = get_json(post_change_order(owner_api, project))

    response = delete_message(owner_api, change_order_message)

    assert get_error(response) == (409, "message_not_deletable")


def test_system_notice_cannot_be_deleted(project, owner_api, member):
    owner_api.delete(f"/projects/{project.id}/members/{member.id}")
    [notice] = list_messages(owner_api, project)

    assert get_error(delete_message(owner_api, notice)) == (409, "message_not_deletable")
