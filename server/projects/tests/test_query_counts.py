"""The number of queries does not grow with the number of rows."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.api import get_json
from tests.support.factories import MembershipFactory, ProjectFactory, create_text_messages
from tests.support.requests import (
    post_change_order,
    send_message,
    share_measurement,
    upload_plan,
)

pytestmark = pytest.mark.usefixtures("stopped_worker")


def count_queries(api, path):
    with CaptureQueriesContext(connection) as queries:
        get_json(api.get(path))
    return len(queries)


def post_each_type(api, project, index):
    plan = get_json(upload_plan(api, project, planName=f"Smith level {index}"))
    get_json(send_message(api, project, "Smith reply", replyToId=plan["id"]))
    get_json(post_change_order(api, project, title="Smith extra", attachment=b"Quote"))
    get_json(share_measurement(api, project))


def test_project_list_takes_3_queries_for_1_and_200_projects(project, owner, owner_api):
    create_text_messages(project, owner, 1)
    assert count_queries(owner_api, "/projects") == 3

    for other_project in ProjectFactory.create_batch(199, owner__user=owner):
        create_text_messages(other_project, owner, 1)

    assert count_queries(owner_api, "/projects") == 3


@pytest.mark.parametrize("message_count", [1, 50])
def test_text_page_takes_3_queries(project, owner, owner_api, message_count):
    create_text_messages(project, owner, message_count)

    assert count_queries(owner_api, f"/projects/{project.id}/messages") == 3


@pytest.mark.parametrize("member_count", [1, 50])
def test_member_list_takes_3_queries(project, owner_api, member_count):
    MembershipFactory.create_batch(member_count, project=project)

    assert count_queries(owner_api, f"/projects/{project.id}/members") == 3


@pytest.mark.parametrize(
    "path_template",
    [
        "/projects/{}/messages",
        "/projects/{}/messages/changes?sinceRevision=0",
        "/projects/{}/documents",
        "/projects/{}/change-orders",
        "/messages/search?query=smith",
    ],
)
def test_mixed_list_takes_as_many_queries_for_1_and_13_of_each_type(
    project, owner_api, measurement_provider, path_template
):
    path = path_template.format(project.id)
    measurement_provider.connect_user(owner_api)
    post_each_type(owner_api, project, 0)
    expected_count = count_queries(owner_api, path)

    for index in range(1, 13):
        post_each_type(owner_api, project, index)

    assert count_queries(owner_api, path) == expected_count


@pytest.mark.parametrize("member_count", [1, 50])
def test_send_takes_10_statements(project, owner_api, member_count, django_assert_num_queries):
    MembershipFactory.create_batch(member_count, project=project)
    send_message(owner_api, project)

    with django_assert_num_queries(10):
        send_message(owner_api, project)
