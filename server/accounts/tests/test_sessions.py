import jwt
import pytest

from accounts import tasks
from accounts.models import DeviceSession
from accounts.services.sessions import start_session
from tests.support.api import ApiClient, get_error, get_json
from tests.support.clock import advance_clock


@pytest.fixture
def tokens(owner):
    return start_session(user=owner)


def refresh_access_token(refresh_token):
    return ApiClient().post("/auth/refresh", {"refreshToken": refresh_token})


def get_profile(access_token):
    return ApiClient(access_token).get("/me")


def test_access_token_expires_after_one_hour(tokens):
    with advance_clock(minutes=59):
        assert get_profile(tokens.access_token).status_code == 200
    with advance_clock(minutes=61):
        assert get_error(get_profile(tokens.access_token)) == (401, "token_not_valid")


def test_refresh_returns_a_working_access_token(tokens):
    with advance_clock(hours=2):
        access_token = get_json(refresh_access_token(tokens.refresh_token))["accessToken"]

        assert get_profile(access_token).status_code == 200


def test_refresh_token_still_works_after_a_lost_response(tokens):
    refresh_access_token(tokens.refresh_token)

    assert refresh_access_token(tokens.refresh_token).status_code == 200


def test_refresh_ignores_an_expired_authorization_header(tokens):
    with advance_clock(hours=2):
        response = ApiClient(tokens.access_token).post(
            "/auth/refresh", {"refreshToken": tokens.refresh_token}
        )

    assert response.status_code == 200


def test_session_ends_after_60_idle_days(tokens):
    with advance_clock(days=60, minutes=1):
        assert get_error(refresh_access_token(tokens.refresh_token)) == (401, "token_not_valid")


def test_session_in_use_ends_after_one_year(tokens):
    statuses = []
    for day in range(50, 401, 50):
        with advance_clock(days=day):
            statuses.append(refresh_access_token(tokens.refresh_token).status_code)

    assert statuses == [200] * 7 + [401]


def test_token_types_are_not_interchangeable(tokens):
    assert get_profile(tokens.refresh_token).status_code == 401
    assert refresh_access_token(tokens.access_token).status_code == 401


def test_token_with_a_wrong_signature_is_rejected(tokens):
    claims = jwt.decode(tokens.access_token, options={"verify_signature": False})

    assert get_profile(jwt.encode(claims, "another key".ljust(32))).status_code == 401


def test_sign_out_ends_both_tokens(tokens):
    ApiClient(tokens.access_token).post("/auth/sign-out")

    assert get_profile(tokens.access_token).status_code == 401
    assert refresh_access_token(tokens.refresh_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(tokens, owner_api):
    owner_api.post("/auth/sign-out")

    assert get_profile(tokens.access_token).status_code == 200


def test_periodic_task_deletes_only_idle_sessions(tokens, member):
    with advance_clock(days=61):
        start_session(user=member)
        tasks.delete_idle_sessions()

    assert DeviceSession.objects.get().user == member
