import logging
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services.users import lock_user
from core.errors import ErrorCode, InvalidField
from measurements.encryption import decrypt_token, encrypt_token
from measurements.errors import MeasurementError, NotConnected, ProviderNotConfigured
from measurements.models import ExternalConnection, PendingAuthorization
from measurements.provider import oauth
from measurements.provider.transport import call_provider, get_redirect_uri, start_deadline
from measurements.services.tokens import build_token_fields

logger = logging.getLogger(__name__)

# Time to look up a password and sign in at the provider.
AUTHORIZATION_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class Authorization:
    authorization_url: str
    redirect_uri: str


@dataclass(frozen=True)
class ConnectionStatus:
    is_configured: bool
    is_connected: bool
    connected_at: datetime | None


def get_connection(*, user_id: UUID) -> ExternalConnection:
    _require_provider()
    try:
        return ExternalConnection.objects.get(user_id=user_id)
    except ExternalConnection.DoesNotExist:
        raise NotConnected from None


def get_connection_status(*, user: User) -> ConnectionStatus:
    connection = ExternalConnection.objects.filter(user=user).first()
    return ConnectionStatus(
        is_configured=bool(settings.MEASUREMENT_PROVIDER),
        is_connected=connection is not None,
        connected_at=connection.created_at if connection else None,
    )


def start_authorization(*, user: User) -> Authorization:
    _require_provider()
    _delete_expired_authorizations()
    state = secrets.token_urlsafe(32)
    code_verifier = secrets.token_urlsafe(48)
    PendingAuthorization.objects.create(
        user=user, state=state, encrypted_code_verifier=encrypt_token(code_verifier)
    )
    url = oauth.build_authorization_url(state=state, code_verifier=code_verifier)
    return Authorization(authorization_url=url, redirect_uri=get_redirect_uri())


def connect_account(*, user: User, code: str, state: str) -> None:
    _require_provider()
    code_verifier = _consume_authorization(user, state)
    exchange_code = partial(oauth.exchange_code, code=code, code_verifier=code_verifier)
    tokens = call_provider(exchange_code, deadline=start_deadline())
    with transaction.atomic():
        lock_user(user_id=user.id)
        ExternalConnection.objects.filter(user=user).delete()
        ExternalConnection.objects.create(user=user, **build_token_fields(tokens))


def disconnect_account(*, user: User) -> None:
    """Delete the user's tokens, and revoke them if the provider can be reached."""
    connection = ExternalConnection.objects.filter(user=user).first()
    if connection is None:
        return
    connection.delete()
    try:
        _require_provider()
        _revoke_tokens(connection)
    except MeasurementError as error:
        logger.warning("Measurement tokens of user %s were not revoked: %s", user.id, error)


def _revoke_tokens(connection: ExternalConnection) -> None:
    deadline = start_deadline()
    tokens_by_type = {
        "refresh_token": decrypt_token(connection.encrypted_refresh_token),
        "access_token": decrypt_token(connection.encrypted_access_token),
    }
    for token_type, token in tokens_by_type.items():
        if token:
            revoke_token = partial(oauth.revoke_token, token=token, token_type=token_type)
            call_provider(revoke_token, deadline=deadline)


def _consume_authorization(user: User, state: str) -> str:
    """Delete the pending authorization with `state` and return its PKCE code verifier."""
    _delete_expired_authorizations()
    with transaction.atomic():
        authorizations = PendingAuthorization.objects.select_for_update()
        authorization = authorizations.filter(user=user, state=state).first()
        if authorization is None:
            raise InvalidField(
                "state", "state is unknown, used or expired", ErrorCode.MEASUREMENT_STATE_INVALID
            )
        authorization.delete()
    return decrypt_token(authorization.encrypted_code_verifier)


def _delete_expired_authorizations() -> None:
    cutoff = timezone.now() - AUTHORIZATION_LIFETIME
    PendingAuthorization.objects.filter(created_at__lt=cutoff).delete()


def _require_provider() -> None:
    if not settings.MEASUREMENT_PROVIDER:
        raise ProviderNotConfigured
