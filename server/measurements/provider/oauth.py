"""OAuth 2 with the provider: authorization code with PKCE, refresh and revocation."""

from collections.abc import Awaitable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from django.conf import settings
from django.utils import timezone
from rest_framework import serializers

from core.serializers import Serializer
from measurements.errors import TokenRejected
from measurements.provider.transport import build_client


@dataclass(frozen=True, repr=False)
class Tokens:
    access_token: str
    refresh_token: str
    expires_at: datetime | None


class TokenResponseSerializer(Serializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField(default=None, allow_null=True)
    expires_in = serializers.IntegerField(default=None, allow_null=True)


def build_authorization_url(*, state: str, code_verifier: str) -> str:
    url, _ = build_client().create_authorization_url(
        settings.MEASUREMENT_PROVIDER["authorization_url"], state=state, code_verifier=code_verifier
    )
    return url


async def exchange_code(client: AsyncOAuth2Client, *, code: str, code_verifier: str) -> Tokens:
    url = settings.MEASUREMENT_PROVIDER["token_url"]
    return await _parse_tokens(client.fetch_token(url, code=code, code_verifier=code_verifier))


async def refresh_tokens(client: AsyncOAuth2Client, *, refresh_token: str) -> Tokens:
    if not refresh_token:
        raise TokenRejected("measurement provider issued no refresh token")
    url = settings.MEASUREMENT_PROVIDER["token_url"]
    return await _parse_tokens(client.refresh_token(url, refresh_token=refresh_token))


async def revoke_token(client: AsyncOAuth2Client, *, token: str, token_type: str) -> None:
    url = settings.MEASUREMENT_PROVIDER["revocation_url"]
    response = await client.revoke_token(url, token=token, token_type_hint=token_type)
    response.raise_for_status()


async def _parse_tokens(token_request: Awaitable[Any]) -> Tokens:
    try:
        fields = TokenResponseSerializer.parse_input(await token_request)
    except OAuthError as error:
        if error.error == "invalid_grant":
            raise TokenRejected from None
        raise
    lifetime = timedelta(seconds=fields["expires_in"] or 0)
    return Tokens(
        access_token=fields["access_token"],
        refresh_token=fields["refresh_token"] or "",
        expires_at=timezone.now() + lifetime if lifetime else None,
    )
