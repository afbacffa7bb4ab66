from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from core.errors import TokenNotValid


def decode_access_token(encoded_token: str) -> AccessToken:
    """Verify the signature, type and expiry of `encoded_token`, but not its session."""
    try:
        return AccessToken(encoded_token)  # type: ignore[arg-type]  # Mistyped in simplejwt.
    except TokenError as error:
        raise TokenNotValid from error


def decode_authorization_header(header: str) -> AccessToken:
    scheme, _, encoded_token = header.partition(" ")
    if scheme.lower() != "bearer":
        raise TokenNotValid("Authorization header must be 'Bearer <accessToken>'")
    return decode_access_token(encoded_token.strip())
