"""Runs requests to the provider under a deadline and maps their failures."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable
from functools import cache
from ssl import SSLContext
from typing import TypeVar

import httpx2
from asgiref.sync import async_to_sync
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from django.conf import settings
from rest_framework.exceptions import ValidationError

from core.database import release_database_connection
from core.public_urls import build_public_url
from measurements.errors import ProviderUnreachable

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

MAX_CONCURRENT_REQUESTS = 5


def get_redirect_uri() -> str:
    return build_public_url("measurement-callback")


@cache
def get_ssl_context() -> SSLContext:
    """Each client would otherwise load the certificate authorities again, which takes 30 ms."""
    return httpx2.create_ssl_context()


def build_client() -> AsyncOAuth2Client:
    return AsyncOAuth2Client(
        client_id=settings.MEASUREMENT_PROVIDER["client_id"],
        client_secret=settings.MEASUREMENT_PROVIDER["client_secret"],
        scope=settings.MEASUREMENT_PROVIDER["scope"] or None,
        redirect_uri=get_redirect_uri(),
        code_challenge_method="S256",
        verify=get_ssl_context(),
        limits=httpx2.Limits(max_connections=MAX_CONCURRENT_REQUESTS),
        # httpx2's timeouts apply to each read, so `call_provider` sets an overall one instead.
        timeout=None,
    )


def start_deadline() -> float:
    """Return the `time.monotonic()` by which all calls of one operation must have finished."""
    return time.monotonic() + settings.MEASUREMENT_TIMEOUT_SECONDS


def call_provider(
    send_requests: Callable[[AsyncOAuth2Client], Awaitable[Result]], *, deadline: float
) -> Result:
    client = build_client()

    async def send_before_deadline() -> Result:
        async with client, asyncio.timeout(deadline - time.monotonic()):
            return await send_requests(client)

    # Requests that wait for a slow provider must not use up the connection pool.
    release_database_connection()
    try:
        return async_to_sync(send_before_deadline)()
    except (TimeoutError, httpx2.HTTPError, AuthlibBaseError, ValueError, ValidationError) as error:
        # Only the type is logged, because the message can quote a response that holds tokens.
        logger.warning("Measurement provider request failed: %s", type(error).__name__)
        raise ProviderUnreachable from None
