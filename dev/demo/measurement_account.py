"""Connects a user to a temporary stand-in, whose tokens every other instance accepts."""

from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urljoin

from django.conf import settings
from django.test import override_settings

from accounts.models import User
from fake_measurement_provider import FakeMeasurementProvider
from fake_measurement_provider.credentials import MANY_PROJECTS_EMAIL
from measurements.services.connections import connect_account, start_authorization


@contextmanager
def run_measurement_provider() -> Iterator[FakeMeasurementProvider]:
    """Viewer URLs name the configured stand-in, which is the one that the app can open later."""
    public_url = urljoin(settings.MEASUREMENT_PROVIDER["authorization_url"], "/").rstrip("/")
    with FakeMeasurementProvider(public_url=public_url) as provider:
        urls = {"token_url": f"{provider.url}/oauth/token", "api_url": f"{provider.url}/api"}
        with override_settings(MEASUREMENT_PROVIDER=settings.MEASUREMENT_PROVIDER | urls):
            yield provider


def connect_measurement_account(provider: FakeMeasurementProvider, user: User) -> None:
    authorization = start_authorization(user=user)
    code, state = provider.authorize_user(authorization.authorization_url, MANY_PROJECTS_EMAIL)
    connect_account(user=user, code=code, state=state)
