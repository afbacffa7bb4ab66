import pytest

from tests.support.factories import create_text_messages
from tests.support.requests import get_members_by_name, get_project, send_message, update_membership


@pytest.fixture(autouse=True)
def unread_messages(project, owner):
    create_text_messages(project, owner, 3)


def test_unread_count_excludes_own_messages(project, client_api):
    send_message(client_api, project)

    assert get_project(client_api, project)["unreadCount"] == 3


def test_unread_count_includes_messages_of_deleted_accounts(project, owner_api):
    create_text_messages(project, sender=None, count=2)

    assert get_project(owner_api, project)["unreadCount"] == 2


def test_unread_count_starts_after_the_marker(project, client_api):
    assert update_membership(client_api, project, lastReadSequence=2)["unreadCount"] == 1


def test_marker_only_moves_forward(project, client_api):
    update_membership(client_api, project, lastReadSequence=3)

    assert update_membership(client_api, project, lastReadSequence=1)["lastReadSequence"] == 3


def test_marker_stops_at_the_newest_revision(project, client_api):
    assert update_membership(client_api, project, lastReadSequence=99)["lastReadSequence"] == 3


def test_other_members_see_the_marker(project, owner_api, client_api):
    update_membership(client_api, project, lastReadSequence=2)

    assert get_members_by_name(owner_api, project)["Dana Smith"]["lastReadSequence"] == 2


def test_marker_is_published_once_to_members_and_own_devices(
    project, owner, client_user, client_api, event_recorder
):
    update_membership(client_api, project, lastReadSequence=2)
    update_membership(client_api, project, lastReadSequence=2)

    expected = {
        "type": "membership.read",
        "projectId": str(project.id),
        "userId": str(client_user.id),
        "lastReadSequence": 2,
    }
    assert event_recorder.list_events(owner) == [expected]
    assert event_recorder.list_events(client_user) == [expected]


def test_mute_concerns_only_the_caller(
    project, owner, owner_api, client_user, client_api, event_recorder
):
    assert update_membership(client_api, project, muted=True)["muted"] is True
    assert get_project(owner_api, project)["muted"] is False
    assert event_recorder.list_types(client_user) == ["project.updated"]
    assert event_recorder.list_types(owner) == []


def test_moving_the_marker_keeps_the_mute(project, client_api):
    update_membership(client_api, project, muted=True)

    assert update_membership(client_api, project, lastReadSequence=1)["muted"] is True
