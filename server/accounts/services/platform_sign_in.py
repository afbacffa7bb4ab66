from functools import cache
from typing import Any

import jwt
from django.conf import settings
from django.db import transaction
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import MAX_NAME_LENGTH, PlatformIdentity
from accounts.services.sessions import AuthResult, start_session
from accounts.services.users import create_user
from core.database import release_database_connection
from core.errors import ErrorCode, ServiceUnavailable
from core.services.rate_limits import limit_failures

KEY_SET_TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 30
# Apple gives the name only once. A name derived from the e-mail address would show it to clients.
DEFAULT_DISPLAY_NAME = "New member"


class InvalidIdToken(AuthenticationFailed):
    default_code = ErrorCode.INVALID_ID_TOKEN


def sign_in_with_platform(
    *, provider: str, id_token: str, display_name: str = "", client_address: str
) -> AuthResult:
    """Sign in the subject of `id_token`, and create its account on first use.

    An account that merely has the same e-mail address is never joined: that gives `email_taken`.
    """
    with limit_failures(sign_in_failures_per_ip=client_address):
        claims = _verify_id_token(provider, id_token)

    identity = PlatformIdentity.objects.filter(provider=provider, subject=claims["sub"]).first()
    if identity:
        return start_session(user=identity.user)

    # Apple encodes this boolean as a string in some tokens.
    if not claims.get("email") or claims.get("email_verified") not in (True, "true"):
        raise InvalidIdToken("idToken must contain a verified e-mail address")
    claimed_name = " ".join(claims.get("name", "").split())[:MAX_NAME_LENGTH]
    with transaction.atomic():
        user = create_user(
            email=claims["email"].lower(),
            password=None,
            display_name=display_name or claimed_name or DEFAULT_DISPLAY_NAME,
            client_address=client_address,
        )
        PlatformIdentity.objects.create(user=user, provider=provider, subject=claims["sub"])
    return start_session(user=user)


def _verify_id_token(provider: str, id_token: str) -> dict[str, Any]:
    configuration = settings.PLATFORM_SIGN_IN_PROVIDERS[provider]
    if not configuration["client_ids"]:
        raise InvalidIdToken(f"provider '{provider}' has no client id on this server")

    release_database_connection()
    try:
        key = _get_key_set_client(configuration["key_set_url"]).get_signing_key_from_jwt(id_token)
        return jwt.decode(
            id_token,
            key,
            algorithms=["RS256"],
            audience=configuration["client_ids"],
            issuer=configuration["issuers"],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise ServiceUnavailable(f"key set of provider '{provider}' is unreachable") from error
    except jwt.PyJWTError as error:
        raise InvalidIdToken(f"idToken was rejected: {type(error).__name__}") from error


@cache
def _get_key_set_client(url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(url, timeout=KEY_SET_TIMEOUT_SECONDS)
