from functools import partial

import pytest

from tests.support.api import get_field_errors, get_json, read_download
from tests.support.files import build_image, build_pdf
from tests.support.requests import (
    download_document,
    list_documents,
    send_message,
    upload_plan,
)
from tests.support.threads import run_concurrently

pytestmark = pytest.mark.usefixtures("stopped_worker")


@pytest.fixture
def version_1(project, owner_api):
    response = upload_plan(owner_api, project, planName="Level 1", body="First draft")
    return get_json(response)["document"]


def test_first_version_is_1(version_1):
    assert (version_1["version"], version_1["latestVersion"]) == (1, 1)
    assert version_1["latestDocumentId"] == version_1["id"]


@pytest.mark.parametrize(
    "plan_name", ["Level 1", "level  1 ", "LEVEL1", "Level\u00a01", "\u200eLevel 1"]
)
def test_same_name_in_any_spelling_makes_the_next_version(
    project, member_api, version_1, plan_name
):
    document = get_json(upload_plan(member_api, project, planName=plan_name))["document"]

    assert (document["planName"], document["version"]) == ("Level 1", 2)


@pytest.mark.parametrize("names", [("Level 1", "Level 2"), ("Unit 1 2", "Unit 12")])
def test_other_name_starts_another_plan(project, owner_api, names):
    messages = [get_json(upload_plan(owner_api, project, planName=name)) for name in names]

    assert [message["document"]["version"] for message in messages] == [1, 1]


def test_new_version_outdates_the_old_card_live(
    project, owner_api, client_user, version_1, event_recorder
):
    version_2 = get_json(upload_plan(owner_api, project))["document"]

    [event] = event_recorder.list_events(client_user, "message.updated")
    assert event["message"]["document"] == {
        **version_1,
        "latestVersion": 2,
        "latestDocumentId": version_2["id"],
    }


def test_documents_show_only_the_latest_version(project, owner_api, version_1):
    upload_plan(owner_api, project)

    [item] = list_documents(owner_api, project)
    assert (item["type"], item["document"]["version"], item["nextVersion"]) == ("plan", 2, 3)


def test_history_lists_all_versions_with_their_notes(project, owner_api, version_1):
    upload_plan(owner_api, project, body="Pantry moved")

    history = get_json(owner_api.get(f"/documents/{version_1['id']}/versions"))

    assert [(item["document"]["version"], item["body"]) for item in history] == [
        (2, "Pantry moved"),
        (1, "First draft"),
    ]


def test_versions_with_one_file_name_keep_their_own_content(project, owner_api):
    contents = [build_pdf("Old"), build_pdf("New")]

    documents = [
        get_json(upload_plan(owner_api, project, content))["document"] for content in contents
    ]

    responses = [download_document(owner_api, document) for document in documents]

    assert [read_download(response) for response in responses] == contents


def test_repeat_allocates_no_version(project, owner_api):
    upload_plan(owner_api, project, clientTempId="temp-1")
    upload_plan(owner_api, project, clientTempId="temp-1")

    [item] = list_documents(owner_api, project)
    assert (item["document"]["version"], item["nextVersion"]) == (1, 2)


def test_number_of_a_deleted_version_is_not_reused(project, owner_api):
    owner_api.delete(f"/messages/{get_json(upload_plan(owner_api, project))['id']}")

    assert get_json(upload_plan(owner_api, project))["document"]["version"] == 2


def test_deleting_the_latest_version_makes_the_previous_one_current(project, owner_api, version_1):
    owner_api.delete(f"/messages/{get_json(upload_plan(owner_api, project))['id']}")

    assert [item["document"] for item in list_documents(owner_api, project)] == [version_1]


def test_old_version_stays_outdated_when_posted_again(project, owner_api, version_1):
    upload_plan(owner_api, project)

    message = get_json(send_message(owner_api, project, "", documentId=version_1["id"]))

    assert message["type"] == "planUpdate"
    assert (message["document"]["version"], message["document"]["latestVersion"]) == (1, 2)


def test_quote_of_a_plan_has_its_name(project, owner_api):
    plan_message = get_json(upload_plan(owner_api, project, planName="Level 1"))

    response = send_message(owner_api, project, replyToId=plan_message["id"])

    assert get_json(response)["replyTo"]["title"] == "Level 1"


def test_plan_may_be_an_image(project, owner_api):
    assert upload_plan(owner_api, project, build_image(image_format="PNG")).status_code == 201


def test_plan_of_another_type_is_refused(project, owner_api):
    response = upload_plan(owner_api, project, b"AC1032")

    assert get_field_errors(response) == {"file": "plan_type_unsupported"}


def test_plan_needs_a_name(project, owner_api):
    response = upload_plan(owner_api, project, planName=" ")

    assert get_field_errors(response) == {"planName": "required"}


def test_client_cannot_post_a_plan(project, client_api):
    assert upload_plan(client_api, project).status_code == 403


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_get_distinct_versions(project, owner_api):
    responses = run_concurrently([partial(upload_plan, owner_api, project, build_pdf())] * 6)

    versions = [get_json(response)["document"]["version"] for response in responses]
    assert sorted(versions) == [1, 2, 3, 4, 5, 6]
