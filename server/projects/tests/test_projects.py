import pytest

from tests.support.api import get_field_errors, get_json
from tests.support.factories import ProjectFactory
from tests.support.requests import get_project, send_message


def create_project(api, **fields):
    return api.post("/projects", {"name": "Harbor Dental", "clientTempId": "temp-1", **fields})


def list_project_names(api):
    return [project["name"] for project in get_json(api.get("/projects"))]


def test_creator_owns_the_new_project(non_member, non_member_api):
    project = get_json(create_project(non_member_api, siteAddress="12 Pier Road"))

    assert (project["role"], project["ownerId"]) == ("owner", str(non_member.id))
    assert get_json(non_member_api.get("/projects")) == [project]


def test_new_project_has_no_messages(non_member_api):
    project = get_json(create_project(non_member_api))

    assert (project["revision"], project["lastMessage"], project["unreadCount"]) == (0, None, 0)


def test_repeated_creation_returns_the_original(non_member_api):
    first = create_project(non_member_api)
    repeat = create_project(non_member_api)

    assert (first.status_code, repeat.status_code) == (201, 200)
    assert repeat.json() == first.json()


def test_name_length_counts_code_points(non_member_api):
    name = "a" * 79 + "🏠"

    assert get_json(create_project(non_member_api, name=name))["name"] == name


def test_pasted_name_becomes_one_line(non_member_api):
    response = create_project(non_member_api, name=" Harbor\r\n\u00a0Dental\t")

    assert get_json(response)["name"] == "Harbor Dental"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "   ", "blank"),
        ("name", "a" * 81, "max_length"),
        ("siteAddress", "a" * 201, "max_length"),
        ("description", "a" * 501, "max_length"),
    ],
)
def test_invalid_field_is_named(non_member_api, field, value, expected_code):
    response = create_project(non_member_api, **{field: value})

    assert get_field_errors(response) == {field: expected_code}


def test_list_holds_only_own_projects(project, non_member_api):
    assert list_project_names(non_member_api) == []


def test_list_is_sorted_by_last_activity(project, owner, owner_api):
    ProjectFactory.create(name="Harbor Dental", owner__user=owner)
    assert list_project_names(owner_api) == ["Harbor Dental", "Smith Kitchen Floor"]

    send_message(owner_api, project)

    assert list_project_names(owner_api) == ["Smith Kitchen Floor", "Harbor Dental"]


def test_last_message_is_the_newest_with_its_sender_name(project, owner_api, member_api):
    send_message(owner_api, project, "First")
    message = get_json(send_message(member_api, project, "Second"))

    assert get_project(owner_api, project)["lastMessage"] == {**message, "senderName": "Marco Ruiz"}


def test_edit_changes_only_the_given_fields(project, owner_api):
    before = get_json(owner_api.patch(f"/projects/{project.id}", {"siteAddress": "48 Elm Street"}))

    after = get_json(owner_api.patch(f"/projects/{project.id}", {"name": "Smith Kitchen"}))

    assert after == {**before, "name": "Smith Kitchen"}


def test_edit_is_published_to_members(project, owner_api, client_user, event_recorder):
    owner_api.patch(f"/projects/{project.id}", {"name": "Smith Kitchen"})

    assert event_recorder.list_events(client_user) == [
        {"type": "project.updated", "projectId": str(project.id)}
    ]
