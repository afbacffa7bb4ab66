from functools import partial

import pytest

from tests.support.api import get_error, get_field_errors, get_json
from tests.support.factories import ProjectFactory
from tests.support.files import build_image, build_pdf
from tests.support.requests import get_project, post_change_order
from tests.support.threads import run_concurrently


def create_change_order(api, project, **fields):
    return get_json(post_change_order(api, project, **fields))["changeOrder"]


def list_change_orders(api, project):
    return get_json(api.get(f"/projects/{project.id}/change-orders"))


def test_first_change_order_is_number_1_and_pending(project, owner_api):
    change_order = create_change_order(owner_api, project)

    assert (change_order["number"], change_order["state"]) == (1, "pending")


def test_each_project_has_its_own_numbers(project, owner, owner_api):
    other_project = ProjectFactory.create(owner__user=owner)

    numbers = [
        create_change_order(owner_api, target)["number"]
        for target in (project, other_project, project)
    ]

    assert numbers == [1, 1, 2]


def test_repeat_allocates_no_number(project, owner_api):
    numbers = [
        create_change_order(owner_api, project, clientTempId=temp_id)["number"] for temp_id in "aab"
    ]

    assert numbers == [1, 1, 2]


@pytest.mark.parametrize(
    ("amount", "expected"),
    [
        ("240.5", "240.50"),
        ("-75", "-75.00"),
        ("-0.00", "0.00"),
        (" 1240 ", "1240.00"),
        ("9999999999.99", "9999999999.99"),
    ],
)
def test_amount_is_normalized(project, owner_api, amount, expected):
    assert create_change_order(owner_api, project, amount=amount)["amount"] == expected


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [
        ("1e3", "invalid"),
        ("NaN", "invalid"),
        ("1,240", "invalid"),
        ("1_240", "invalid"),
        (240.5, "invalid"),
        ("0.005", "max_decimal_places"),
        ("10000000000", "max_whole_digits"),
    ],
)
def test_invalid_amount_is_refused_with_the_cause(project, owner_api, amount, expected_code):
    response = post_change_order(owner_api, project, amount=amount)

    assert get_field_errors(response) == {"amount": expected_code}


def test_title_is_required(project, owner_api):
    assert get_field_errors(post_change_order(owner_api, project, title=" ")) == {"title": "blank"}


def test_first_change_order_fixes_the_currency(project, owner_api):
    post_change_order(owner_api, project, currency="cad")

    assert get_project(owner_api, project)["currency"] == "CAD"

    response = post_change_order(owner_api, project, currency="USD")

    assert get_field_errors(response) == {"currency": "currency_mismatch"}


@pytest.mark.usefixtures("stopped_worker")
@pytest.mark.parametrize(
    ("content", "expected_kind"),
    [(build_image(), "photo"), (build_pdf(), "file")],
    ids=["image", "pdf"],
)
def test_content_decides_the_kind_of_the_attachment(project, owner_api, content, expected_kind):
    message = get_json(post_change_order(owner_api, project, attachment=content))

    assert message["changeOrder"]["document"]["kind"] == expected_kind
    assert message["document"] is None


def test_list_has_exact_totals_by_state(project, owner_api, client_api):
    for amount, action in [
        ("0.10", "approve"),
        ("0.20", "approve"),
        ("99", "reject"),
        ("-75", None),
        ("10", None),
    ]:
        change_order = create_change_order(owner_api, project, amount=amount)
        if action:
            client_api.post(f"/change-orders/{change_order['id']}/{action}")

    result = list_change_orders(client_api, project)

    assert result["approvedTotal"] == "0.30"
    assert result["pendingTotal"] == "-65.00"
    assert result["currency"] == "USD"


def test_total_may_exceed_the_largest_amount(project, owner_api):
    for _ in range(2):
        post_change_order(owner_api, project, amount="9999999999.99")

    assert list_change_orders(owner_api, project)["pendingTotal"] == "19999999999.98"


def test_empty_list_has_zero_totals(project, owner_api):
    assert list_change_orders(owner_api, project) == {
        "results": [],
        "approvedTotal": "0.00",
        "pendingTotal": "0.00",
        "currency": None,
    }


def test_project_counts_pending_change_orders(project, owner_api):
    create_change_order(owner_api, project)
    owner_api.post(f"/change-orders/{create_change_order(owner_api, project)['id']}/withdraw")

    assert get_project(owner_api, project)["pendingChangeOrderCount"] == 1


@pytest.mark.parametrize("method", ["PUT", "PATCH", "DELETE"])
def test_record_cannot_be_edited_or_deleted(project, owner_api, method):
    path = f"/change-orders/{create_change_order(owner_api, project)['id']}"

    assert get_error(owner_api.generic(method, path)) == (405, "method_not_allowed")


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_and_repeats_leave_no_gap(project, owner_api):
    run_concurrently(
        partial(post_change_order, owner_api, project, clientTempId=temp_id)
        for temp_id in "abcde" * 2
    )

    change_orders = list_change_orders(owner_api, project)["results"]
    assert [change_order["number"] for change_order in change_orders] == [5, 4, 3, 2, 1]
