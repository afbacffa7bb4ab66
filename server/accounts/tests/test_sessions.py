import jwt
import pytest

from accounts import tasks
from accounts.models import DeviceSession
from accounts.services.sessions import start_session
from tests.support.api import ApiClient, get_error, get_json
from tests.support.clock import advance_clock


@pytest.fixture
def auth_result(owner):
    return start_session(user=owner)


def refresh_access_token(refresh_token):
    return ApiClient().post("/auth/refresh", {"refreshToken": refresh_token})


def get_profile(access_token):
    return ApiClient(access_token).get("/me")


def test_access_token_expires_after_one_hour(auth_result):
    with advance_clock(minutes=59):
        assert get_profile(auth_result.access_token).status_code == 200
    with advance_clock(minutes=61):
        assert get_error(get_profile(auth_result.access_token)) == (401, "token_not_valid")


def test_refresh_returns_a_working_access_token(auth_result):
    with advance_clock(hours=2):
        access_token = get_json(refresh_access_token(auth_result.refresh_token))["accessToken"]

        assert get_profile(access_token).status_code == 200


def test_refresh_token_still_works_after_a_lost_response(auth_result):
    refresh_access_token(auth_result.refresh_token)

    assert refresh_access_token(auth_result.refresh_token).status_code == 200


def test_refresh_ignores_an_expired_authorization_header(auth_result):
    with advance_clock(hours=2):
        response = ApiClient(auth_result.access_token).post(
            "/auth/refresh", {"refreshToken": auth_result.refresh_token}
        )

    assert response.status_code == 200


def test_session_ends_after_60_idle_days(auth_result):
    with advance_clock(days=60, minutes=1):
        response = refresh_access_token(auth_result.refresh_token)

        assert get_error(response) == (401, "token_not_valid")


def test_session_in_use_ends_after_one_year(auth_result):
    statuses = []
    for day in range(50, 401, 50):
        with advance_clock(days=day):
            statuses.append(refresh_access_token(auth_result.refresh_token).status_code)

    assert statuses == [200] * 7 + [401]


def test_token_types_are_not_interchangeable(auth_result):
    assert get_profile(auth_result.refresh_token).status_code == 401
    assert refresh_access_token(auth_result.access_token).status_code == 401


def test_token_with_a_wrong_signature_is_rejected(auth_result):
    claims = jwt.decode(auth_result.access_token, options={"verify_signature": False})

    assert get_profile(jwt.encode(claims, "another key".ljust(32))).status_code == 401


def test_sign_out_ends_both_tokens(auth_result):
    ApiClient(auth_result.access_token).post("/auth/sign-out")

    assert get_profile(auth_result.access_token).status_code == 401
    assert refresh_access_token(auth_result.refresh_token).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(auth_result, owner_api):
    owner_api.post("/auth/sign-out")

    assert get_profile(auth_result.access_token).status_code == 200


def test_periodic_task_deletes_only_idle_sessions(auth_result, member):
    with advance_clock(days=61):
        start_session(user=member)
        tasks.delete_idle_sessions()

    assert DeviceSession.objects.get().user == member
