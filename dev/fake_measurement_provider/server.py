"""Serves the router over HTTP."""

import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler
from socketserver import ThreadingTCPServer
from typing import Self
from urllib.parse import parse_qsl, urlsplit

from fake_measurement_provider.http_messages import Request, Response
from fake_measurement_provider.oauth import parse_authorization_request
from fake_measurement_provider.router import handle_request
from fake_measurement_provider.state import ProviderState

# `shutdown` blocks for up to one interval, which every test that starts a provider pays.
POLL_INTERVAL_SECONDS = 0.01


class FakeMeasurementProvider(ThreadingTCPServer):
    """As a context manager it serves from its own thread. Port 0 selects a free port."""

    allow_reuse_address = True
    daemon_threads = True
    request_queue_size = 64

    def __init__(
        self, *, host: str = "127.0.0.1", port: int = 0, public_url: str | None = None
    ) -> None:
        super().__init__((host, port), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.state = ProviderState(public_url=public_url or self.url)

    def __enter__(self) -> Self:
        threading.Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.shutdown()
        self.server_close()

    def authorize_user(self, authorization_url: str, email: str) -> tuple[str, str]:
        """Return the `code` and `state` of the redirect that follows the consent of `email`."""
        request = parse_authorization_request(dict(parse_qsl(urlsplit(authorization_url).query)))
        return self.state.oauth.issue_code(request, email=email), request.state


class RequestHandler(BaseHTTPRequestHandler):
    server: FakeMeasurementProvider

    def answer_request(self) -> None:
        if response := handle_request(self.server.state, self._read_request()):
            # A client that timed out in slow mode has already closed the connection.
            with suppress(ConnectionError):
                self._write_response(response)

    do_GET = do_POST = do_PUT = do_PATCH = do_DELETE = answer_request

    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Log errors only, because the terminal is shared with Expo."""

    def _read_request(self) -> Request:
        url = urlsplit(self.path)
        return Request(
            method=self.command,
            path=url.path,
            query=dict(parse_qsl(url.query)),
            authorization=self.headers.get("Authorization", ""),
            body=self.rfile.read(int(self.headers.get("Content-Length", 0))),
        )

    def _write_response(self, response: Response) -> None:
        body = response.body.encode()
        self.send_response(response.status)
        self.send_header("Content-Type", response.content_type)
        self.send_header("Content-Length", str(len(body)))
        self.send_header("Cache-Control", "no-store")
        self.end_headers()
        self.wfile.write(body)
