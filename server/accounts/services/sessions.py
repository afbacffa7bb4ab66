from dataclasses import dataclass
from datetime import timedelta

from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.authentication import SESSION_ID_CLAIM
from accounts.models import DeviceSession, User
from accounts.services.users import lock_user
from core.errors import ErrorCode, TokenNotValid
from core.services.events import close_sockets
from core.services.rate_limits import limit_failures

# Outlasts the gap between two jobs, but ends the session on a phone that is no longer used.
SESSION_IDLE_TIMEOUT = timedelta(days=60)


class InvalidCredentials(AuthenticationFailed):
    default_detail = "email or password is wrong"
    default_code = ErrorCode.INVALID_CREDENTIALS


@dataclass(frozen=True)
class AuthResult:
    access_token: str
    refresh_token: str
    user: User


def start_session(*, user: User) -> AuthResult:
    session = DeviceSession.objects.create(user=user)
    token = RefreshToken.for_user(user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return AuthResult(access_token=str(token.access_token), refresh_token=str(token), user=user)


def sign_in(*, email: str, password: str, client_address: str) -> AuthResult:
    with limit_failures(sign_in_failures_per_account=email, sign_in_failures_per_ip=client_address):
        user = authenticate(email=email, password=password)
        if user is None:
            raise InvalidCredentials
    with transaction.atomic():
        # A password reset that committed while `password` was being hashed must end this attempt.
        if lock_user(user_id=user.id).password != user.password:
            raise InvalidCredentials
        return start_session(user=user)


def refresh_access_token(*, refresh_token: str) -> str:
    """Issue an access token. `refresh_token` stays valid, so a lost response signs nobody out."""
    try:
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]  # Mistyped in simplejwt.
    except TokenError as error:
        raise TokenNotValid from error
    now = timezone.now()
    sessions = DeviceSession.objects.filter(
        id=token[SESSION_ID_CLAIM], refreshed_at__gt=now - SESSION_IDLE_TIMEOUT
    )
    if not sessions.update(refreshed_at=now):
        raise TokenNotValid
    return str(token.access_token)


@transaction.atomic
def end_session(*, session: DeviceSession) -> None:
    lock_user(user_id=session.user_id)
    close_sockets(user_id=session.user_id, session_id=session.id)
    session.delete()


def end_all_sessions(*, user: User) -> None:
    for session in user.device_sessions.all():
        end_session(session=session)


def delete_idle_sessions() -> None:
    DeviceSession.objects.filter(refreshed_at__lte=timezone.now() - SESSION_IDLE_TIMEOUT).delete()
