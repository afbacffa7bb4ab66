import json

from asgiref.testing import ApplicationCommunicator

from config import asgi
from tests.support.sockets import TIMEOUT_SECONDS


class HttpRequest(ApplicationCommunicator):
    def __init__(self, method, path, headers, application=asgi.application):
        encoded_headers = [(name.encode(), str(value).encode()) for name, value in headers.items()]
        scope = {
            "type": "http",
            "method": method,
            "path": f"/api/v1{path}",
            "headers": encoded_headers,
        }
        super().__init__(application, scope)

    async def send_body(self, body, *, is_complete=True):
        await self.send_input({"type": "http.request", "body": body, "more_body": not is_complete})

    async def receive_response(self):
        start = await self.receive_output(TIMEOUT_SECONDS)
        body = await self.receive_output(TIMEOUT_SECONDS)
        await self.wait(TIMEOUT_SECONDS)
        return {**start, "json": json.loads(body["body"])}

    async def receive_error(self):
        response = await self.receive_response()
        return response["status"], response["json"]["errors"][0]["code"]
