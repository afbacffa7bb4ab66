from functools import partial

import pytest
from django.contrib.auth import authenticate

from accounts.services import sessions
from accounts.services.password_reset import reset_password
from tests.support.api import get_error, get_json
from tests.support.clock import advance_clock
from tests.support.rate_limits import set_rate_limit
from tests.support.requests import sign_in
from tests.support.threads import run_concurrently


def fail_sign_ins(email, count, **options):
    return [sign_in(email, "wrong password", **options).status_code for _ in range(count)]


@pytest.mark.parametrize(
    "email", [" Dana@Example.com ", "dana@example.com\u200b", "\u202adana@example.com \u202c"]
)
def test_email_ignores_case_outer_spaces_and_format_characters(client_user, email):
    assert get_json(sign_in(email))["user"]["id"] == str(client_user.id)


def test_wrong_password_gets_401(owner):
    assert get_error(sign_in(owner.email, "wrong password")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_answer_as_a_wrong_password(owner):
    assert sign_in("nobody@example.com").json() == sign_in(owner.email, "wrong password").json()


def test_password_reset_during_a_sign_in_refuses_the_old_password(owner, monkeypatch):
    def authenticate_then_reset(**credentials):
        user = authenticate(**credentials)
        reset_password(user=owner, password="herringbone in oak")
        return user

    monkeypatch.setattr(sessions, "authenticate", authenticate_then_reset)

    assert get_error(sign_in(owner.email)) == (401, "invalid_credentials")


def test_account_is_throttled_after_10_failures(owner):
    assert fail_sign_ins(owner.email, 10) == [401] * 10

    response = sign_in(owner.email, REMOTE_ADDR="203.0.113.9")

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response["Retry-After"]) <= 15 * 60


def test_throttle_ends_after_15_minutes(owner):
    fail_sign_ins(owner.email, 11)

    with advance_clock(minutes=15):
        assert sign_in(owner.email).status_code == 200


def test_successful_sign_ins_are_not_counted(owner):
    assert [sign_in(owner.email).status_code for _ in range(12)] == [200] * 12


def test_ip_address_is_throttled_after_100_failures(owner):
    statuses = [sign_in(f"guess{index}@example.com").status_code for index in range(101)]

    assert statuses == [401] * 100 + [429]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("203.0.113.1", "203.0.113.2", 200),
        ("203.0.113.1", "::ffff:203.0.113.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
    ],
)
def test_ip_limit_counts_one_subscriber(
    owner, settings, first_address, second_address, expected_status
):
    set_rate_limit(settings, "sign_in_failures_per_ip", 1)
    fail_sign_ins(owner.email, 1, REMOTE_ADDR=first_address)

    assert sign_in(owner.email, REMOTE_ADDR=second_address).status_code == expected_status


def test_forwarded_for_header_does_not_reset_the_ip_limit(owner, settings):
    set_rate_limit(settings, "sign_in_failures_per_ip", 1)
    fail_sign_ins(owner.email, 1)

    assert sign_in(owner.email, HTTP_X_FORWARDED_FOR="203.0.113.9").status_code == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_do_not_exceed_the_limit(owner):
    responses = run_concurrently([partial(sign_in, owner.email, "wrong password")] * 14)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 4
