"""ASGI middleware that wraps Django's HTTP handler."""

import asyncio
import json
import re
from collections.abc import Awaitable, Callable, Mapping
from contextlib import AsyncExitStack
from typing import Any

from rest_framework.exceptions import APIException

from core.access_tokens import decode_authorization_header
from core.errors import TokenNotValid, format_client_error
from core.uploads import MAX_REQUEST_BYTES, MAX_UPLOAD_REQUEST_BYTES, FileTooLarge, RequestTooLarge

Scope = dict[str, Any]
Receive = Callable[[], Awaitable[Mapping[str, Any]]]
Send = Callable[[Mapping[str, Any]], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

# The scope key of an upload's access token, which counts as of the arrival of the headers.
VERIFIED_TOKEN_KEY = "verified_access_token"


class NoStoreMiddleware:
    """Keeps API responses out of a phone's HTTP cache, which would outlast a sign-out."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Mapping[str, Any]) -> None:
            if message["type"] == "http.response.start" and scope["path"].startswith("/api/"):
                headers = [*message["headers"], (b"cache-control", b"no-store")]
                message = {**message, "headers": headers}
            await send(message)

        await self.application(scope, receive, send_with_header)


class ConcurrencyLimitMiddleware:
    """Queues the requests beyond `limit`, for each of which Django would start a thread.

    A request counts from the end of its body to the start of its response, so slow uploads and
    downloads delay no other request.
    """

    def __init__(self, application: Application, *, limit: int) -> None:
        self.application = application
        self.semaphore = asyncio.Semaphore(limit)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        exit_stack = AsyncExitStack()

        async def receive_then_acquire() -> Mapping[str, Any]:
            message = await receive()
            if message["type"] == "http.request" and not message.get("more_body"):
                await exit_stack.enter_async_context(self.semaphore)
            return message

        async def release_then_send(message: Mapping[str, Any]) -> None:
            await exit_stack.aclose()
            await send(message)

        async with exit_stack:
            await self.application(scope, receive_then_acquire, release_then_send)


class BodyLimitMiddleware:
    """Limits request bodies, which Django's ASGI handler spools whole before any view runs."""

    def __init__(self, application: Application, *, upload_path_pattern: str) -> None:
        self.application = application
        self.upload_path_pattern = re.compile(upload_path_pattern)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = {name: value.decode("latin-1") for name, value in scope["headers"]}
        is_multipart = headers.get(b"content-type", "").lower().startswith("multipart/form-data")
        is_upload = is_multipart and self.upload_path_pattern.fullmatch(scope["path"])
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if is_upload and byte_count > MAX_UPLOAD_REQUEST_BYTES:
                raise FileTooLarge
            if not is_upload and byte_count > MAX_REQUEST_BYTES:
                raise RequestTooLarge

        async def receive_within_limit() -> Mapping[str, Any]:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        try:
            check_size(int(headers.get(b"content-length", 0)))
            if is_upload:
                token = decode_authorization_header(headers.get(b"authorization", ""))
                scope = {**scope, VERIFIED_TOKEN_KEY: token}
            await self.application(scope, receive_within_limit, send)
        except (RequestTooLarge, TokenNotValid) as error:
            await _send_error(send, error)


async def _send_error(send: Send, error: APIException) -> None:
    body = json.dumps(format_client_error(error)).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
