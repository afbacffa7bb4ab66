"""The request, response and error types of the route handlers."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from http import HTTPStatus
from urllib.parse import parse_qsl


class HttpError(Exception):
    """Answered as `{"error": code}` with `status`."""

    def __init__(self, status: HTTPStatus, code: str) -> None:
        super().__init__(code)
        self.status = status
        self.code = code


@dataclass(frozen=True, kw_only=True)
class Request:
    method: str
    path: str
    query: dict[str, str]
    authorization: str
    body: bytes

    def parse_form(self) -> dict[str, str]:
        return dict(parse_qsl(self.body.decode()))

    def parse_json(self) -> dict[str, str]:
        return dict(json.loads(self.body))


@dataclass(frozen=True)
class Response:
    status: HTTPStatus
    body: str = ""
    content_type: str = "text/html; charset=utf-8"


NO_CONTENT = Response(HTTPStatus.NO_CONTENT)


def build_json_response(body: Mapping[str, object], status: HTTPStatus = HTTPStatus.OK) -> Response:
    return Response(status, json.dumps(body), "application/json")
