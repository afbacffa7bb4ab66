import pytest

from accounts.models import User
from tests.support.api import ApiClient, get_error, get_field_errors, get_json
from tests.support.factories import PASSWORD
from tests.support.rate_limits import set_rate_limit
from tests.support.threads import run_concurrently

pytestmark = pytest.mark.django_db


def sign_up(**fields):
    defaults = {"email": "dana.smith@example.com", "password": PASSWORD, "displayName": "Dana"}
    return ApiClient().post("/auth/sign-up", defaults | fields)


def test_sign_up_returns_an_access_token_of_the_new_user():
    result = get_json(sign_up(companyName="Smith Homes"))

    user = get_json(ApiClient(result["accessToken"]).get("/me"))
    assert user == result["user"]
    assert (user["displayName"], user["companyName"]) == ("Dana", "Smith Homes")


def test_password_is_stored_as_a_hash():
    sign_up()

    user = User.objects.get()
    assert PASSWORD not in user.password
    assert user.check_password(PASSWORD)


def test_email_is_taken_regardless_of_case_and_outer_spaces():
    sign_up(email="dana@example.com")

    assert get_field_errors(sign_up(email=" Dana@Example.com ")) == {"email": "email_taken"}


@pytest.mark.parametrize("company_name", ["", "  ", None])
def test_absent_company_name_is_blank(company_name):
    assert get_json(sign_up(companyName=company_name))["user"]["companyName"] == ""


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "dana.example.com", "invalid"),
        ("password", "k7m4qx!", "min_length"),
        ("password", "k" * 129, "max_length"),
        ("password", "password123", "password_too_common"),
        ("password", "73916482055", "password_entirely_numeric"),
        ("password", "dana.smith@example", "password_too_similar"),
        ("displayName", " ", "blank"),
        ("displayName", "D" * 81, "max_length"),
        ("displayName", "Dana\0", "null_characters_not_allowed"),
    ],
)
def test_invalid_field_is_named(field, value, expected_code):
    assert get_field_errors(sign_up(**{field: value})) == {field: expected_code}


def test_sign_ups_are_limited_per_ip_address(settings):
    set_rate_limit(settings, "sign_ups_per_ip", 1)
    sign_up(email="first@example.com")

    assert get_error(sign_up(email="second@example.com")) == (429, "throttled")


@pytest.mark.django_db(transaction=True)
def test_concurrent_sign_ups_create_one_account():
    responses = run_concurrently([sign_up] * 4)

    assert sorted(response.status_code for response in responses) == [201, 400, 400, 400]
