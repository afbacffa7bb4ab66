from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import Token

from accounts.models import DeviceSession, User
from core.access_tokens import decode_authorization_header
from core.errors import TokenNotValid
from core.middleware import VERIFIED_TOKEN_KEY

SESSION_ID_CLAIM = "session_id"


class AuthenticatedRequest(Request):
    """The type of a request that has passed `DeviceSessionAuthentication`."""

    user: User
    auth: DeviceSession


def get_device_session(token: Token) -> DeviceSession:
    try:
        return DeviceSession.objects.select_related("user").get(id=token[SESSION_ID_CLAIM])
    except DeviceSession.DoesNotExist:
        raise TokenNotValid from None


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        header = request.META.get("HTTP_AUTHORIZATION")
        if not header:
            return None
        # A slow upload can outlast the token that was valid when it started.
        verified_token = getattr(request, "scope", {}).get(VERIFIED_TOKEN_KEY)
        session = get_device_session(verified_token or decode_authorization_header(header))
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class DeviceSessionScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceSessionAuthentication
    name = "accessToken"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
