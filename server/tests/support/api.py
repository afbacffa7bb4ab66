from asgiref.sync import async_to_sync
from django.test import TestCase
from rest_framework.test import APIClient

from accounts.services.sessions import start_session


class ApiClient(APIClient):
    """Sends JSON to paths below /api/v1, and runs each request's after-commit callbacks."""

    default_format = "json"

    def __init__(self, access_token=None):
        super().__init__(raise_request_exception=False)
        self.access_token = access_token
        if access_token:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")

    @classmethod
    def sign_in_as(cls, user):
        return cls(start_session(user=user).access_token)

    def generic(self, method, path, *args, **kwargs):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().generic(method, f"/api/v1{path}", *args, **kwargs)


def get_json(response):
    """Return the body of a response that must be a success."""
    assert response.status_code in (200, 201), response.content
    return response.json()


def get_error(response):
    """Return the status and the code of a response with exactly one error."""
    [error] = response.json()["errors"]
    return response.status_code, error["code"]


def get_field_errors(response):
    assert response.status_code == 400, response.content
    return {error["attr"]: error["code"] for error in response.json()["errors"]}


@async_to_sync
async def read_download(response):
    return b"".join([chunk async for chunk in response])
