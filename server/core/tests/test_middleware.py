"""Sends requests through the ASGI application, in the way that uvicorn does."""

from datetime import timedelta

import pytest
from asgiref.sync import sync_to_async
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
from django.utils import timezone

from core.uploads import MAX_FILE_BYTES, MAX_UPLOAD_REQUEST_BYTES
from tests.support.asgi import HttpRequest
from tests.support.files import list_stored_files
from tests.support.requests import list_messages
from tests.support.sockets import TIMEOUT_SECONDS

MEBIBYTE = 1024 * 1024

pytestmark = pytest.mark.usefixtures("async_db")


@pytest.fixture
def start_upload(project, owner_api):
    def start_upload(content_length, access_token=owner_api.access_token):
        headers = {
            "authorization": f"Bearer {access_token}",
            "content-length": content_length,
            "content-type": MULTIPART_CONTENT,
        }
        return HttpRequest("POST", f"/projects/{project.id}/documents", headers)

    return start_upload


def encode_upload(byte_count, **fields):
    file = SimpleUploadedFile("upload", bytes(byte_count))
    defaults = {"clientTempId": "temp-1", "kind": "file", "fileName": "scan.bin", "file": file}
    return encode_multipart(BOUNDARY, defaults | fields)


async def test_upload_may_exceed_the_limit_of_other_requests(start_upload):
    body = encode_upload(3 * MEBIBYTE)
    request = start_upload(len(body))

    await request.send_body(body)

    assert (await request.receive_response())["json"]["document"]["sizeBytes"] == 3 * MEBIBYTE


async def test_upload_limit_leaves_room_for_the_longest_fields():
    body = encode_upload(0, body="🏠" * 4000, fileName="🏠" * 1024, planName="🏠" * 80)

    assert len(body) + MAX_FILE_BYTES <= MAX_UPLOAD_REQUEST_BYTES


async def test_oversized_upload_is_refused_before_its_body(start_upload):
    assert await start_upload(101 * MEBIBYTE).receive_error() == (413, "file_too_large")


async def test_upload_with_an_invalid_token_is_refused_before_its_body(start_upload):
    assert await start_upload(MEBIBYTE, "invalid").receive_error() == (401, "token_not_valid")


async def test_upload_that_outlasts_its_access_token_succeeds(start_upload, time_machine):
    body = encode_upload(1000)
    time_machine.move_to(timezone.now() + timedelta(minutes=59))
    request = start_upload(len(body))
    await request.send_body(body[:500], is_complete=False)
    assert await request.receive_nothing()

    time_machine.shift(timedelta(minutes=20))
    await request.send_body(body[500:])

    assert (await request.receive_response())["status"] == 201


async def test_interrupted_upload_creates_nothing(project, owner_api, start_upload, media_root):
    body = encode_upload(3 * MEBIBYTE)
    request = start_upload(len(body))

    await request.send_body(body[: len(body) // 2], is_complete=False)
    await request.send_input({"type": "http.disconnect"})
    await request.wait(TIMEOUT_SECONDS)

    assert await sync_to_async(list_messages)(owner_api, project) == []
    assert list_stored_files(media_root) == []


async def test_oversized_request_is_refused_before_its_body():
    request = HttpRequest("POST", "/auth/sign-in", {"content-length": MEBIBYTE + 1})

    assert await request.receive_error() == (413, "request_too_large")


async def test_body_without_a_declared_length_is_counted():
    request = HttpRequest("POST", "/auth/sign-in", {"transfer-encoding": "chunked"})

    await request.send_body(bytes(MEBIBYTE), is_complete=False)
    await request.send_body(b"0", is_complete=False)

    assert await request.receive_error() == (413, "request_too_large")


async def test_api_response_must_not_be_cached():
    request = HttpRequest("GET", "/health", {})

    await request.send_body(b"")

    assert (b"cache-control", b"no-store") in (await request.receive_response())["headers"]
