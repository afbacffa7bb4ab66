"""Fixtures for all server tests. The helpers that they build on are in tests/support."""

import logging

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from django.db import connections
from fake_measurement_provider import FakeMeasurementProvider, credentials

from core.services.after_commit import circuit_breaker
from projects.models import Role
from tests.support.api import ApiClient
from tests.support.events import EventRecorder
from tests.support.factories import MembershipFactory, ProjectFactory, UserFactory
from tests.support.measurements import ProviderControl
from tests.support.sockets import Socket


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path_factory):
    settings.MEDIA_ROOT = tmp_path_factory.mktemp("media")
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def fail_on_logged_errors(request, caplog):
    """Tasks and events log their exceptions instead of raising, which a test would overlook."""
    yield
    circuit_breaker.open_until = 0
    if not request.node.get_closest_marker("logs_errors"):
        records = caplog.get_records("call")
        assert [record.getMessage() for record in records if record.levelno >= logging.ERROR] == []


@pytest.fixture
def project(db):
    return ProjectFactory.create(
        name="Smith Kitchen Floor",
        owner__user__display_name="Alex Rivera",
        owner__user__email="alex@example.com",
    )


@pytest.fixture
def owner(project):
    return project.memberships.get(role=Role.OWNER).user


@pytest.fixture
def member(project):
    user = UserFactory.create(display_name="Marco Ruiz", email="marco@example.com")
    return MembershipFactory.create(project=project, user=user, role=Role.MEMBER).user


@pytest.fixture
def client_user(project):
    user = UserFactory.create(display_name="Dana Smith", email="dana@example.com")
    return MembershipFactory.create(project=project, user=user, role=Role.CLIENT).user


@pytest.fixture
def non_member(db):
    return UserFactory.create(display_name="Priya Shah", email="priya@example.com")


@pytest.fixture
def owner_api(owner):
    return ApiClient.sign_in_as(owner)


@pytest.fixture
def member_api(member):
    return ApiClient.sign_in_as(member)


@pytest.fixture
def client_api(client_user):
    return ApiClient.sign_in_as(client_user)


@pytest.fixture
def non_member_api(non_member):
    return ApiClient.sign_in_as(non_member)


@pytest.fixture
def signed_out_api(db):
    return ApiClient()


@pytest.fixture
def event_recorder(monkeypatch):
    recorder = EventRecorder()
    monkeypatch.setattr(get_channel_layer(), "group_send", recorder.group_send)
    return recorder


@pytest.fixture
def stopped_worker(settings):
    """Sends tasks to an in-memory broker that no worker reads."""
    settings.CELERY_TASK_ALWAYS_EAGER = False


@pytest.fixture
async def async_db(transactional_db):
    """Database access for async tests, whose worker thread would keep its connection open."""
    yield
    await sync_to_async(connections.close_all)()


@pytest.fixture
async def open_socket(async_db):
    sockets = []

    async def open_socket(access_token):
        sockets.append(Socket(access_token))
        await sockets[-1].connect()
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture(scope="session")
def fake_provider():
    with FakeMeasurementProvider() as fake_provider:
        yield fake_provider


@pytest.fixture
def measurement_provider(fake_provider, settings):
    settings.MEASUREMENT_PROVIDER = {
        "client_id": credentials.CLIENT_ID,
        "client_secret": credentials.CLIENT_SECRET,
        "authorization_url": f"{fake_provider.url}/oauth/authorize",
        "token_url": f"{fake_provider.url}/oauth/token",
        "revocation_url": f"{fake_provider.url}/oauth/revoke",
        "api_url": f"{fake_provider.url}/api",
        "scope": "",
    }
    control = ProviderControl(fake_provider)
    yield control
    control.send_command("POST", "reset")
