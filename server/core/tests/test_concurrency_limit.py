import asyncio

import pytest

from core.middleware import ConcurrencyLimitMiddleware
from tests.support.asgi import HttpRequest
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
def resume_event():
    return asyncio.Event()


@pytest.fixture
def start_request(resume_event):
    async def handle_request(scope, receive, send):
        while (await receive())["more_body"]:
            pass
        if scope["path"].endswith("/slow-view"):
            await resume_event.wait()
        if scope["path"].endswith("/no-response"):
            return
        await send({"type": "http.response.start", "status": 200})
        if scope["path"].endswith("/slow-download"):
            await resume_event.wait()

    application = ConcurrencyLimitMiddleware(handle_request, limit=1)

    async def start_request(path):
        request = HttpRequest("POST", path, {}, application)
        await request.send_body(b"", is_complete=path != "/slow-upload")
        return request

    return start_request


async def test_request_beyond_the_limit_waits(start_request, resume_event):
    _active_request = await start_request("/slow-view")
    request = await start_request("/health")
    assert await request.receive_nothing()

    resume_event.set()

    assert (await request.receive_output(TIMEOUT_SECONDS))["status"] == 200


@pytest.mark.parametrize("path", ["/slow-upload", "/slow-download", "/no-response"])
async def test_request_outside_its_view_does_not_count(start_request, path):
    _other_request = await start_request(path)

    request = await start_request("/health")

    assert (await request.receive_output(TIMEOUT_SECONDS))["status"] == 200
