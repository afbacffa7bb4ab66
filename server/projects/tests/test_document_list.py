import pytest

from projects.selectors.messages import load_messages
from tests.support.api import get_field_errors, get_json
from tests.support.factories import ProjectFactory
from tests.support.files import list_stored_files
from tests.support.requests import (
    download_document,
    list_all_results,
    list_documents,
    post_change_order,
    send_message,
    share_measurement,
    upload_file,
    upload_photo,
    upload_plan,
)


@pytest.fixture
def item_of_each_type(project, owner_api, measurement_provider, stopped_worker):
    measurement_provider.connect_user(owner_api)
    send_message(owner_api, project, "Kitchen is next")
    upload_photo(owner_api, project, body="Crack in the subfloor")
    upload_file(owner_api, project, fileName="Küche_quote.xlsx")
    upload_plan(owner_api, project, planName="Level 1")
    share_measurement(owner_api, project)


@pytest.mark.usefixtures("item_of_each_type")
@pytest.mark.parametrize(
    ("query", "expected_types"),
    [
        ({}, ["measurement", "plan", "file", "photo"]),
        ({"query": ""}, ["measurement", "plan", "file", "photo"]),
        ({"type": "photo"}, ["photo"]),
        ({"type": "file"}, ["file"]),
        ({"type": "plan"}, ["plan"]),
        ({"type": "measurement"}, ["measurement"]),
        ({"query": "subfl"}, ["photo"]),
        ({"query": "kuche quote"}, ["file"]),
        ({"query": "LEVEL"}, ["plan"]),
        ({"query": "kitchen"}, ["measurement"]),
        ({"query": "kitchen", "type": "file"}, []),
    ],
    ids=str,
)
def test_list_is_filtered_and_newest_first(project, owner_api, query, expected_types):
    assert [item["type"] for item in list_documents(owner_api, project, **query)] == expected_types


def test_cursor_returns_each_item_once(project, owner_api):
    for _ in range(52):
        upload_file(owner_api, project)

    items = list_all_results(owner_api, f"/projects/{project.id}/documents")

    assert len(list_documents(owner_api, project)) == 50
    assert [item["messageSequence"] for item in items] == list(range(52, 0, -1))


def test_change_order_attachment_is_listed(project, owner_api):
    change_order_message = get_json(post_change_order(owner_api, project, attachment=b"Quote"))

    [item] = list_documents(owner_api, project)
    assert item["messageId"] == change_order_message["id"]
    assert item["document"] == change_order_message["changeOrder"]["document"]


def test_document_posted_again_is_listed_once(project, owner_api, client_api):
    original = get_json(upload_file(owner_api, project))

    repost = get_json(send_message(client_api, project, "", documentId=original["document"]["id"]))

    assert (repost["type"], repost["document"]) == ("file", original["document"])
    assert [item["messageId"] for item in list_documents(owner_api, project)] == [original["id"]]


def test_document_of_another_project_cannot_be_posted(project, owner, owner_api):
    other_project = ProjectFactory.create(owner__user=owner)
    document = get_json(upload_file(owner_api, other_project))["document"]

    response = send_message(owner_api, project, "", documentId=document["id"])

    assert get_field_errors(response) == {"documentId": "document_not_found"}


def test_deleting_the_only_message_deletes_the_document_and_its_files(
    project, owner_api, media_root
):
    message = get_json(upload_photo(owner_api, project))

    assert get_json(owner_api.delete(f"/messages/{message['id']}"))["document"] is None

    assert list_documents(owner_api, project) == []
    assert download_document(owner_api, message["document"]).status_code == 404
    assert list_stored_files(media_root) == []


def test_document_survives_while_another_message_shows_it(project, owner_api, media_root):
    original = get_json(upload_file(owner_api, project))
    repost = get_json(send_message(owner_api, project, "", documentId=original["document"]["id"]))

    owner_api.delete(f"/messages/{original['id']}")

    assert [item["messageId"] for item in list_documents(owner_api, project)] == [repost["id"]]
    assert list_stored_files(media_root) == ["content"]


def test_document_survives_while_a_change_order_refers_to_it(project, owner_api):
    original = get_json(post_change_order(owner_api, project, attachment=b"Quote"))
    document = original["changeOrder"]["document"]
    repost = get_json(send_message(owner_api, project, "", documentId=document["id"]))

    owner_api.delete(f"/messages/{repost['id']}")

    assert download_document(owner_api, document).status_code == 200


def test_document_that_is_deleted_while_the_list_loads_is_left_out(project, owner_api, monkeypatch):
    message = get_json(upload_file(owner_api, project))

    def delete_then_load(rows):
        owner_api.delete(f"/messages/{message['id']}")
        return load_messages(rows)

    monkeypatch.setattr("projects.selectors.documents.load_messages", delete_then_load)

    assert list_documents(owner_api, project) == []
