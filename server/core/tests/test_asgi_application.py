import asyncio
from threading import Barrier

import pytest
from asgiref.sync import sync_to_async
from django.db import connection

from core.views.api import HealthView
from tests.support.api import get_json
from tests.support.asgi import HttpRequest
from tests.support.requests import upload_file
from tests.support.sockets import TIMEOUT_SECONDS

pytestmark = pytest.mark.usefixtures("async_db")


async def fetch_response(path, **headers):
    request = HttpRequest("GET", path, headers)
    await request.send_body(b"")
    return await request.receive_response()


async def test_response_passes_through_the_middleware():
    response = await fetch_response("/health")

    assert (b"X-Content-Type-Options", b"nosniff") in response["headers"]


async def test_download_is_streamed(project, owner_api):
    message = get_json(await sync_to_async(upload_file)(owner_api, project, b'"content"'))

    response = await fetch_response(
        f"/documents/{message['document']['id']}/content",
        authorization=f"Bearer {owner_api.access_token}",
    )

    assert response["json"] == "content"


async def test_concurrent_requests_share_the_database_pool(monkeypatch):
    request_count = connection.settings_dict["OPTIONS"]["pool"]["max_size"] + 1
    barrier = Barrier(request_count, timeout=TIMEOUT_SECONDS)
    monkeypatch.setattr(HealthView, "check_permissions", lambda *_: barrier.wait())

    responses = await asyncio.gather(*(fetch_response("/health") for _ in range(request_count)))

    assert {response["status"] for response in responses} == {200}
