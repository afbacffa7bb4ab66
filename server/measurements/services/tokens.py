"""Calls the provider with a connection's access token, which is refreshed when needed."""

import time
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from core.database import release_database_connection
from measurements.encryption import decrypt_token, encrypt_token
from measurements.errors import NotConnected, ProviderUnreachable, TokenRejected
from measurements.models import ExternalConnection
from measurements.provider import oauth
from measurements.provider.transport import Result, call_provider

REFRESH_POLL_INTERVAL_SECONDS = 0.1


def build_token_fields(tokens: oauth.Tokens) -> dict[str, object]:
    return {
        "encrypted_access_token": encrypt_token(tokens.access_token),
        "encrypted_refresh_token": encrypt_token(tokens.refresh_token),
        "expires_at": tokens.expires_at,
    }


def call_with_access_token(
    send_requests: Callable[..., Awaitable[Result]],
    *,
    connection: ExternalConnection,
    deadline: float,
) -> Result:
    """Call `send_requests(client, access_token=…)`, with at most one refresh."""

    def call_with_current_token() -> Result:
        access_token = decrypt_token(connection.encrypted_access_token)
        return call_provider(partial(send_requests, access_token=access_token), deadline=deadline)

    if connection.expires_at is None or connection.expires_at > timezone.now():
        try:
            return call_with_current_token()
        except TokenRejected:
            pass  # The provider may end an access token early; the refresh token decides.
    _refresh_once(connection, deadline)
    try:
        connection.refresh_from_db()
    except ExternalConnection.DoesNotExist:
        raise NotConnected from None
    return call_with_current_token()


def _refresh_once(connection: ExternalConnection, deadline: float) -> None:
    """Replace the stored tokens of `connection`, or wait until a concurrent request has.

    A refresh token works once. Its use is guarded by a lease, because a row lock would hold a
    pooled database connection for as long as the provider takes.
    """
    lease_duration = timedelta(seconds=2 * settings.MEASUREMENT_TIMEOUT_SECONDS)
    unrefreshed = ExternalConnection.objects.filter(
        id=connection.id, refresh_count=connection.refresh_count
    )
    while unrefreshed.exists():
        if time.monotonic() >= deadline:
            raise ProviderUnreachable
        now = timezone.now()
        unleased = unrefreshed.exclude(refresh_started_at__gt=now - lease_duration)
        if unleased.update(refresh_started_at=now):
            try:
                refresh_token = decrypt_token(connection.encrypted_refresh_token)
                refresh_tokens = partial(oauth.refresh_tokens, refresh_token=refresh_token)
                tokens = call_provider(refresh_tokens, deadline=deadline)
                unrefreshed.update(
                    refresh_count=connection.refresh_count + 1, **build_token_fields(tokens)
                )
            finally:
                ExternalConnection.objects.filter(id=connection.id).update(refresh_started_at=None)
            return
        release_database_connection()
        time.sleep(REFRESH_POLL_INTERVAL_SECONDS)


@transaction.atomic
def reencrypt_tokens() -> int:
    """Encrypt every stored token with the first key, and return the number of connections."""
    connection_count = 0
    for connection in ExternalConnection.objects.select_for_update():
        try:
            access_token = decrypt_token(connection.encrypted_access_token)
            refresh_token = decrypt_token(connection.encrypted_refresh_token)
        except TokenRejected:
            continue  # Its key is lost, so its user is asked to reconnect.
        connection.encrypted_access_token = encrypt_token(access_token)
        connection.encrypted_refresh_token = encrypt_token(refresh_token)
        connection.save()
        connection_count += 1
    return connection_count
