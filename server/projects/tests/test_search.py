import pytest
from django.db import connection
from django.utils import timezone

from projects.models import Message
from projects.selectors.search import filter_by_text
from tests.support.api import get_json
from tests.support.factories import ProjectFactory, create_text_messages
from tests.support.requests import list_all_results, post_change_order, send_message, upload_file


def search_messages(api, query, **parameters):
    return get_json(api.get("/messages/search", {"query": query, **parameters}))["results"]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("Extra UNDERLAYMENT needed", "underlay"),
        ("Tile arrives Tuesday", "tuesday  tile"),
        ("Küche fertig", "kuche"),
        ("Cafe floor", "CAFÉ"),
        ("Hauptstraße 5", "hauptstrasse"),
        ("Ask Søren", "soren"),
        ("Новый план", "ПЛАН"),
        ("厨房地板明天到", "地板"),
        ("Dana’s hall", "dana's"),
        ("The self-leveling compound", "leveling"),
        ('Use 3/8" plywood', '3/8"'),
        ("Use 3/8” plywood", "3/8"),
        ("Use ⅜″ plywood", '3/8"'),
        ('Trim is 1½"', "1 1/2"),
        ("Porcelain 12x24", "12x24"),
        ("Porcelain 12x24", "12 x 24"),
        ("Porcelain 12x24", "24"),
        ("Porcelain 12x24", "12 x"),
        ('Porcelain 12" X 24"', "12x24"),
        ("Porcelain 12×24", "12x"),
        ("Total is $1,240.50.", "1,240"),
        ("Total is $1,240.50.", "1240"),
        ("Did Dana see CO#3?", "co 3"),
        ("Rooms 101,102,103", "102"),
        ("Order 12x24,18x18", "18x18"),
        ("Mail dana@example.com", "dana@example.com"),
        ("a" * 4000, "a" * 200),
    ],
    ids=lambda text: text[:24],
)
def test_query_finds_the_message(project, owner_api, body, query):
    send_message(owner_api, project, body)

    assert [result["body"] for result in search_messages(owner_api, query)] == [body]


@pytest.mark.parametrize(
    ("body", "query"),
    [
        ("Extra underlayment", "layment"),
        ("Tile arrives Tuesday", "tile monday"),
        ("3 boxes at 8", '3/8"'),
        ('Use 5/8" plywood', '3/8"'),
        ("12 boxes, 24 left", "12x24"),
        ("Tile", ""),
        ("Tile", "%"),
        ("Tile", "' | !( :* \\"),
    ],
)
def test_query_does_not_find_the_message(project, owner_api, body, query):
    send_message(owner_api, project, body)

    assert search_messages(owner_api, query) == []


def test_search_covers_file_names_and_change_orders_newest_first(project, owner_api):
    upload_file(owner_api, project, fileName="oak_underlayment.xlsx")
    post_change_order(owner_api, project, title="Extra underlayment")

    results = search_messages(owner_api, "underlay")

    assert [result["type"] for result in results] == ["changeOrder", "file"]


@pytest.mark.parametrize("query", ["CO #2", "CO 2", "co2", "1,150", "1150", "$1,150.00"])
def test_change_order_is_found_by_its_number_or_amount(project, owner_api, query):
    post_change_order(owner_api, project, amount="240")
    post_change_order(owner_api, project, amount="1150")

    results = search_messages(owner_api, query)

    assert [result["changeOrder"]["number"] for result in results] == [2]


def test_search_spans_own_projects_unless_one_is_given(project, owner, owner_api):
    send_message(owner_api, project)
    send_message(owner_api, ProjectFactory.create(owner__user=owner))

    assert len(search_messages(owner_api, "tile")) == 2
    assert len(search_messages(owner_api, "tile", projectId=project.id)) == 1


def test_non_member_finds_nothing(project, owner_api, non_member_api):
    send_message(owner_api, project)

    assert search_messages(non_member_api, "tile") == []
    assert search_messages(non_member_api, "tile", projectId=project.id) == []


def test_cursor_returns_each_match_once_despite_equal_times(project, owner, owner_api):
    create_text_messages(project, owner, 70)
    Message.objects.filter(sequence__gt=20).update(created_at=timezone.now())

    results = list_all_results(owner_api, "/messages/search", query="message")

    assert sorted(result["sequence"] for result in results) == list(range(1, 71))


def test_search_can_use_its_index(db):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")

    assert "message_search" in filter_by_text(Message.objects.all(), "underlay").explain()
