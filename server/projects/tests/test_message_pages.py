import pytest

from tests.support.api import get_error, get_json
from tests.support.factories import create_text_messages


def get_page(api, project, **query):
    return api.get(f"/projects/{project.id}/messages", query)


@pytest.mark.parametrize(
    ("query", "first_sequence", "last_sequence"),
    [
        ({}, 71, 120),
        ({"beforeSequence": 71}, 21, 70),
        ({"beforeSequence": 51}, 1, 50),
        ({"beforeSequence": 21}, 1, 20),
        ({"beforeSequence": 999}, 71, 120),
        ({"afterSequence": 0}, 1, 50),
        ({"afterSequence": 50}, 51, 100),
        ({"afterSequence": 70}, 71, 120),
        ({"anchorSequence": 60}, 35, 84),
        ({"anchorSequence": 0}, 1, 50),
        ({"anchorSequence": 3}, 1, 50),
        ({"anchorSequence": 118}, 71, 120),
    ],
    ids=str,
)
def test_page_of_120_messages(project, owner, owner_api, query, first_sequence, last_sequence):
    create_text_messages(project, owner, 120)

    page = get_json(get_page(owner_api, project, **query))

    sequences = [message["sequence"] for message in page["messages"]]
    assert sequences == list(range(first_sequence, last_sequence + 1))
    assert page["hasOlderMessages"] == (first_sequence > 1)
    assert page["hasNewerMessages"] == (last_sequence < 120)
    assert page["revision"] == 120


def test_empty_project_has_an_empty_page(project, owner_api):
    response = get_page(owner_api, project)

    assert get_json(response) == {
        "messages": [],
        "hasOlderMessages": False,
        "hasNewerMessages": False,
        "revision": 0,
    }


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ({"beforeSequence": 5, "afterSequence": 1}, "invalid"),
        ({"beforeSequence": "abc"}, "invalid"),
        ({"afterSequence": -1}, "min_value"),
        ({"anchorSequence": 2**64}, "max_value"),
    ],
)
def test_invalid_query_is_refused(project, owner_api, query, expected_code):
    assert get_error(get_page(owner_api, project, **query)) == (400, expected_code)
