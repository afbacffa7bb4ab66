from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from typing import IO

from asgiref.sync import sync_to_async
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.exceptions import RequestAborted
from django.core.handlers.asgi import ASGIHandler
from django.core.signals import request_started
from django.http import HttpResponseBase

# More than the database pool, because a request that waits for the measurement provider or the
# object store holds no connection. Further requests queue, without a thread, in arrival order.
MAX_THREAD_COUNT = 64


class ThreadPoolHandler(ASGIHandler):
    """Runs a request's signals, middleware and view in one call to a pooled thread.

    The base class starts a thread per request and switches to it for each of those steps, which
    costs more than most views here. A streamed response must have an asynchronous iterator.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        self.build_response_in_thread = sync_to_async(
            self.build_response,
            thread_sensitive=False,
            executor=ThreadPoolExecutor(MAX_THREAD_COUNT),
        )

    async def handle(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        with suppress(RequestAborted):
            with await self.read_body(receive) as body_file:
                response = await self.build_response_in_thread(scope, body_file)
            await self.send_response(response, send)

    def build_response(self, scope: Scope, body_file: IO[bytes]) -> HttpResponseBase:
        request_started.send(sender=type(self), scope=scope)
        request, response = self.create_request(scope, body_file)
        if request:
            response = self.get_response(request)
        assert response, "create_request must return a request or an error response"
        # Closing sends `request_finished`, which returns this thread's database connection.
        response.close()
        return response
