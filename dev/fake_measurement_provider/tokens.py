"""Signed, self-contained tokens, so that a connection survives a restart of the stand-in."""

import hmac
import json
import secrets
import time
from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import asdict, dataclass, field

from fake_measurement_provider.credentials import CLIENT_SECRET


@dataclass(frozen=True, kw_only=True)
class Grant:
    """One user's consent, shared by every token that descends from it."""

    email: str
    id: str = field(default_factory=secrets.token_urlsafe)


class TokenIssuer:
    """Issues and verifies the tokens of one type."""

    def __init__(self, *, token_type: str, lifetime_seconds: int) -> None:
        self.lifetime_seconds = lifetime_seconds
        self._signing_key = f"{token_type}:{CLIENT_SECRET}".encode()
        self._revoked_tokens: set[str] = set()
        # None accepts every generation, including those of earlier processes.
        self._generation: str | None = None

    def issue_token(self, grant: Grant) -> str:
        claims = {
            "grant": asdict(grant),
            "expires_at": time.time() + self.lifetime_seconds,
            "generation": self._generation,
            "nonce": secrets.token_hex(8),
        }
        return self._sign_payload(urlsafe_b64encode(json.dumps(claims).encode()).decode())

    def find_grant(self, token: str) -> Grant | None:
        """Return None when `token` is forged, expired or revoked."""
        payload = token.partition(".")[0]
        if token != self._sign_payload(payload) or token in self._revoked_tokens:
            return None
        claims = json.loads(urlsafe_b64decode(payload))
        is_current = self._generation in {None, claims["generation"]}
        if not is_current or claims["expires_at"] < time.time():
            return None
        return Grant(**claims["grant"])

    def revoke_token(self, token: str) -> None:
        self._revoked_tokens.add(token)

    def revoke_all_tokens(self) -> None:
        self._generation = secrets.token_hex(8)

    def _sign_payload(self, payload: str) -> str:
        return f"{payload}.{hmac.digest(self._signing_key, payload.encode(), 'sha256').hex()}"
