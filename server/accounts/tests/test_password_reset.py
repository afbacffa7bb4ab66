import re

import pytest
from django.test import Client

from tests.support.api import ApiClient, get_error
from tests.support.clock import advance_clock
from tests.support.requests import sign_in

NEW_PASSWORD = "herringbone in oak"


def request_reset(email, **options):
    return ApiClient().post("/auth/password-reset", {"email": email}, **options)


def submit_password(link, password=NEW_PASSWORD, confirmation=None):
    browser = Client(enforce_csrf_checks=True)
    page = browser.get(link, follow=True)
    form = {
        "csrfmiddlewaretoken": str(page.context["csrf_token"]),
        "password": password,
        "confirmation": confirmation or password,
    }
    return browser.post(page.request["PATH_INFO"], form, follow=True)


@pytest.fixture
def reset_link(owner, mailoutbox):
    request_reset(" Alex@Example.com ")
    return re.search(r"https://chalkline\.test(/reset-password/\S+)", mailoutbox[0].body)[1]


def test_link_replaces_the_password(owner, reset_link):
    page = submit_password(reset_link)

    assert "Password changed" in page.text
    assert sign_in(owner.email, NEW_PASSWORD).status_code == 200
    assert sign_in(owner.email).status_code == 401


def test_reset_signs_out_every_device(owner, reset_link):
    device_apis = [ApiClient.sign_in_as(owner), ApiClient.sign_in_as(owner)]

    submit_password(reset_link)

    assert [api.get("/me").status_code for api in device_apis] == [401, 401]


def test_reset_clears_the_sign_in_throttle(owner, reset_link):
    for _ in range(10):
        sign_in(owner.email, "forgotten password")

    submit_password(reset_link)

    assert sign_in(owner.email, NEW_PASSWORD).status_code == 200


def test_link_works_once(reset_link, client):
    submit_password(reset_link)

    assert "This link no longer works" in client.get(reset_link, follow=True).text


def test_link_expires_after_one_hour(reset_link, client):
    with advance_clock(minutes=61):
        assert "This link no longer works" in client.get(reset_link, follow=True).text


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_text"),
    [
        ("k7m4qx", None, "Use at least 8 characters."),
        ("password123", None, "This password is too common."),
        (NEW_PASSWORD, "herringbone in ash", "The two passwords don&#x27;t match."),
    ],
)
def test_form_names_the_problem(reset_link, password, confirmation, expected_text):
    assert expected_text in submit_password(reset_link, password, confirmation).text


def test_unknown_address_gets_204_and_no_email(db, mailoutbox):
    assert request_reset("nobody@example.com").status_code == 204
    assert mailoutbox == []


@pytest.mark.parametrize("email", ["alex@example.com", "nobody@example.com"])
def test_requests_are_limited_for_known_and_unknown_addresses_alike(owner, email):
    assert [request_reset(email).status_code for _ in range(6)] == [204] * 5 + [429]


def test_requests_are_limited_per_ip_address(db):
    for index in range(30):
        request_reset(f"user{index}@example.com")

    assert get_error(request_reset("alex@example.com")) == (429, "throttled")
