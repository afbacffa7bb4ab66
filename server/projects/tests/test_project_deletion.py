import pytest
from django.apps import apps
from django.utils.http import urlencode

from projects import tasks
from projects.models import IssuedInviteCode, Project
from tests.support.api import get_error, get_field_errors, get_json
from tests.support.files import list_stored_files
from tests.support.requests import (
    create_invite,
    post_change_order,
    send_message,
    share_measurement,
    upload_plan,
)
from tests.support.tasks import run_task


def delete_project(api, project, name="Smith Kitchen Floor"):
    return api.delete(f"/projects/{project.id}?{urlencode({'confirmationName': name})}")


def test_wrong_name_deletes_nothing(project, owner_api):
    response = delete_project(owner_api, project, "Smith Kitchen")

    assert get_field_errors(response) == {"confirmationName": "confirmation_name_mismatch"}
    assert owner_api.get(f"/projects/{project.id}").status_code == 200


def test_name_may_be_typed_with_other_case_spacing_and_quotes(project, owner_api):
    owner_api.patch(f"/projects/{project.id}", {"name": "Dana's Café"})

    assert delete_project(owner_api, project, "dana’s  cafe\u0301 ").status_code == 204


@pytest.mark.usefixtures("stopped_worker")
def test_project_is_gone_for_members_before_the_purge(project, owner_api, client_api):
    send_message(owner_api, project, "Tile arrives Tuesday")

    delete_project(owner_api, project)

    assert get_json(client_api.get("/projects")) == []
    assert client_api.get(f"/projects/{project.id}/messages").status_code == 404
    assert get_json(client_api.get("/messages/search", {"query": "tile"}))["results"] == []


@pytest.mark.usefixtures("stopped_worker")
def test_invites_end_before_the_purge(project, owner_api, non_member_api):
    code = get_json(create_invite(owner_api, project))["code"]

    delete_project(owner_api, project)

    response = non_member_api.post("/invites/accept", {"code": code})

    assert get_error(response) == (404, "invite_not_found")


def test_deletion_is_published_to_members(project, owner_api, client_user, event_recorder):
    delete_project(owner_api, project)

    assert event_recorder.list_types(client_user) == ["project.updated"]


def test_purge_deletes_all_rows_and_files(project, owner_api, measurement_provider, media_root):
    measurement_provider.connect_user(owner_api)
    plan_message = get_json(upload_plan(owner_api, project))
    get_json(send_message(owner_api, project, replyToId=plan_message["id"]))
    get_json(post_change_order(owner_api, project, attachment=b"Quote"))
    get_json(share_measurement(owner_api, project))
    get_json(create_invite(owner_api, project))

    delete_project(owner_api, project)

    models = apps.get_app_config("projects").get_models()
    assert [model for model in models if model.objects.exists()] == [IssuedInviteCode]
    assert list_stored_files(media_root) == []


@pytest.mark.usefixtures("stopped_worker")
def test_periodic_task_repeats_a_lost_purge(project, owner_api):
    delete_project(owner_api, project)
    assert Project.objects.exists()

    run_task(tasks.enqueue_pending_work)

    assert not Project.objects.exists()
