from tests.support.api import get_field_errors, get_json
from tests.support.requests import get_members_by_name


def test_other_members_see_a_changed_name_and_company(project, owner_api, client_api):
    owner_api.patch("/me", {"displayName": "Alex R.", "companyName": "Rivera Flooring"})

    assert get_members_by_name(client_api, project)["Alex R."]["companyName"] == "Rivera Flooring"


def test_name_change_is_published_to_members_of_shared_projects(
    owner_api, client_user, non_member, event_recorder
):
    owner_api.patch("/me", {"displayName": "Alex R."})

    assert event_recorder.list_types(client_user) == ["project.updated"]
    assert event_recorder.list_types(non_member) == []


def test_toggle_changes_no_other_field(owner_api):
    before = get_json(owner_api.patch("/me", {"companyName": "Rivera Flooring"}))

    owner_api.patch("/me", {"notifyPlanUpdates": False})

    assert get_json(owner_api.get("/me")) == {**before, "notifyPlanUpdates": False}


def test_email_cannot_be_changed(owner_api):
    response = owner_api.patch("/me", {"email": "new@example.com"})

    assert get_json(response)["email"] == "alex@example.com"


def test_name_must_not_be_blank(owner_api):
    response = owner_api.patch("/me", {"displayName": " "})

    assert get_field_errors(response) == {"displayName": "blank"}
