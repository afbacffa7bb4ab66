"""The authorization code grant with PKCE, refresh token rotation and revocation."""

import hashlib
import secrets
from base64 import b64encode, urlsafe_b64encode
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import urlencode, urlsplit

from fake_measurement_provider.credentials import CLIENT_ID, CLIENT_SECRET
from fake_measurement_provider.http_messages import HttpError
from fake_measurement_provider.tokens import Grant, TokenIssuer

ACCESS_TOKEN_LIFETIME_SECONDS = 60 * 60
REFRESH_TOKEN_LIFETIME_SECONDS = 365 * 24 * 60 * 60


@dataclass(frozen=True, kw_only=True)
class AuthorizationRequest:
    redirect_uri: str
    state: str
    code_challenge: str

    def build_redirect_url(self, **parameters: str) -> str:
        return f"{self.redirect_uri}?{urlencode({**parameters, 'state': self.state})}"


def parse_authorization_request(query: dict[str, str]) -> AuthorizationRequest:
    is_valid = (
        query.get("response_type") == "code"
        and query.get("client_id") == CLIENT_ID
        and query.get("code_challenge_method") == "S256"
        and query.keys() >= {"redirect_uri", "state", "code_challenge"}
        and urlsplit(query["redirect_uri"]).scheme in {"http", "https"}
    )
    if not is_valid:
        raise HttpError(HTTPStatus.BAD_REQUEST, "invalid_request")
    return AuthorizationRequest(
        redirect_uri=query["redirect_uri"],
        state=query["state"],
        code_challenge=query["code_challenge"],
    )


def authenticate_client(authorization: str) -> None:
    credentials = b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
    if authorization != f"Basic {credentials}":
        raise HttpError(HTTPStatus.UNAUTHORIZED, "invalid_client")


def compute_code_challenge(code_verifier: str) -> str:
    return urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")


class AuthorizationServer:
    def __init__(self) -> None:
        self.access_tokens = TokenIssuer(
            token_type="access", lifetime_seconds=ACCESS_TOKEN_LIFETIME_SECONDS
        )
        self.refresh_tokens = TokenIssuer(
            token_type="refresh", lifetime_seconds=REFRESH_TOKEN_LIFETIME_SECONDS
        )
        self.refresh_count = 0
        self.revocation_count = 0
        self._pending_codes: dict[str, tuple[AuthorizationRequest, Grant]] = {}
        self._revoked_grants: set[Grant] = set()

    def issue_code(self, request: AuthorizationRequest, *, email: str) -> str:
        code = secrets.token_urlsafe()
        self._pending_codes[code] = (request, Grant(email=email))
        return code

    def issue_tokens(self, form: dict[str, str]) -> dict[str, object]:
        match form["grant_type"]:
            case "authorization_code":
                grant = self._redeem_code(form)
            case "refresh_token":
                grant = self._redeem_refresh_token(form["refresh_token"])
            case _:
                raise HttpError(HTTPStatus.BAD_REQUEST, "unsupported_grant_type")
        if grant is None or grant in self._revoked_grants:
            raise HttpError(HTTPStatus.BAD_REQUEST, "invalid_grant")
        return {
            "token_type": "Bearer",
            "access_token": self.access_tokens.issue_token(grant),
            "expires_in": self.access_tokens.lifetime_seconds,
            "refresh_token": self.refresh_tokens.issue_token(grant),
        }

    def revoke_grant(self, token: str) -> None:
        self.revocation_count += 1
        if grant := self.refresh_tokens.find_grant(token) or self.access_tokens.find_grant(token):
            self._revoked_grants.add(grant)

    def authenticate_user(self, authorization: str) -> str:
        """Return the e-mail address of the user whose bearer token is in `authorization`."""
        grant = self.access_tokens.find_grant(authorization.removeprefix("Bearer "))
        if grant is None or grant in self._revoked_grants:
            raise HttpError(HTTPStatus.UNAUTHORIZED, "invalid_token")
        return grant.email

    def _redeem_code(self, form: dict[str, str]) -> Grant | None:
        if form["code"] not in self._pending_codes:
            return None
        request, grant = self._pending_codes.pop(form["code"])
        is_valid = (
            form.get("redirect_uri") == request.redirect_uri
            and compute_code_challenge(form.get("code_verifier", "")) == request.code_challenge
        )
        return grant if is_valid else None

    def _redeem_refresh_token(self, refresh_token: str) -> Grant | None:
        self.refresh_count += 1
        grant = self.refresh_tokens.find_grant(refresh_token)
        self.refresh_tokens.revoke_token(refresh_token)
        return grant
