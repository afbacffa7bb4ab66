import asyncio
from contextlib import ExitStack
from unittest.mock import AsyncMock, Mock

import psycopg
import pytest
from channels.layers import get_channel_layer
from django.db import OperationalError, connection

from core import tasks
from tests.support.api import get_error, get_json
from tests.support.factories import ProjectFactory
from tests.support.requests import create_invite, list_messages, send_message

pytestmark = pytest.mark.logs_errors


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("failure", [ConnectionError, wait_forever])
def test_message_is_sent_while_redis_is_down(project, owner_api, monkeypatch, failure):
    monkeypatch.setattr(get_channel_layer(), "group_send", AsyncMock(side_effect=failure))

    message = get_json(send_message(owner_api, project))

    assert list_messages(owner_api, project) == [message]


def test_stalled_redis_costs_a_request_one_timeout(owner, owner_api, monkeypatch):
    ProjectFactory.create_batch(10, owner__user=owner)
    group_send = AsyncMock(side_effect=wait_forever)
    monkeypatch.setattr(get_channel_layer(), "group_send", group_send)

    assert owner_api.patch("/me", {"displayName": "Alex R."}).status_code == 200
    assert group_send.call_count == 1


def test_failed_enqueue_does_not_fail_the_request(project, owner_api, monkeypatch):
    monkeypatch.setattr(tasks.send_email, "delay", Mock(side_effect=ConnectionError))

    assert create_invite(owner_api, project, email="sam@example.com").status_code == 201


@pytest.mark.parametrize("path", ["/health", "/projects"])
def test_database_outage_gets_503(owner_api, path):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        assert get_error(owner_api.get(path)) == (503, "service_unavailable")


@pytest.mark.django_db(transaction=True)
def test_database_restart_fails_at_most_one_request(signed_out_api, monkeypatch):
    connection.close()
    pool = connection.pool
    with ExitStack() as stack:
        pooled_connections = [stack.enter_context(pool.connection()) for _ in range(pool.max_size)]
    with psycopg.connect(**pool.kwargs) as admin_connection:
        for pooled_connection in pooled_connections:
            admin_connection.execute(
                "SELECT pg_terminate_backend(%s)", [pooled_connection.info.backend_pid]
            )

    with monkeypatch.context() as patch:
        patch.setattr(pool, "timeout", 0.1)
        signed_out_api.get("/health")

    assert signed_out_api.get("/health").status_code == 200
