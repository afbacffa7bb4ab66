"""Everything that a request can change."""

import threading
from enum import StrEnum

from fake_measurement_provider.catalog import build_projects
from fake_measurement_provider.oauth import AuthorizationServer


class Mode(StrEnum):
    """How every route outside `/control` answers."""

    NORMAL = "normal"
    UNREACHABLE = "unreachable"
    SLOW = "slow"
    MALFORMED = "malformed"


class ProviderState:
    def __init__(self, *, public_url: str) -> None:
        # Held while a request is handled, and notified after each, which may have changed `mode`.
        self.condition = threading.Condition()
        self._public_url = public_url
        self.restore_defaults()

    def restore_defaults(self) -> None:
        self.mode = Mode.NORMAL
        self.oauth = AuthorizationServer()
        self.projects = build_projects(public_url=self._public_url)
