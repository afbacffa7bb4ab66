"""Calls every route as owner, member, client, non-member and signed-out user."""

from pathlib import Path

import pytest
import yaml
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction

from tests.support.api import ApiClient, get_json
from tests.support.factories import PASSWORD, MembershipFactory
from tests.support.files import build_image
from tests.support.requests import (
    create_invite,
    get_invite_token,
    post_change_order,
    send_message,
    set_avatar,
    upload_photo,
)

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.yaml"

# The message and the change order are the member's; {userId} is another team member.
# fmt: off
EXPECTED_STATUSES = {
    #                                                   owner member client non-member signed-out
    "GET /health":                                      (200, 200, 200, 200, 200),
    "POST /auth/sign-up":                               (201, 201, 201, 201, 201),
    "POST /auth/sign-in":                               (200, 200, 200, 200, 200),
    "POST /auth/platform-sign-in":                      (400, 400, 400, 400, 400),
    "POST /auth/refresh":                               (400, 400, 400, 400, 400),
    "POST /auth/password-reset":                        (204, 204, 204, 204, 204),
    "POST /auth/sign-out":                              (204, 204, 204, 204, 401),
    "GET /me":                                          (200, 200, 200, 200, 401),
    "PATCH /me":                                        (200, 200, 200, 200, 401),
    "DELETE /me":                                       (204, 204, 204, 204, 401),
    "GET /me/deletion-preview":                         (200, 200, 200, 200, 401),
    "PUT /me/avatar":                                   (200, 200, 200, 200, 401),
    "DELETE /me/avatar":                                (200, 200, 200, 200, 401),
    "PUT /me/device-token":                             (204, 204, 204, 204, 401),
    "DELETE /me/device-token":                          (204, 204, 204, 204, 401),
    "GET /users/{userId}/avatar":                       (200, 200, 200, 404, 401),
    "POST /measurement/authorization":                  (200, 200, 200, 200, 401),
    "GET /measurement/connection":                      (200, 200, 200, 200, 401),
    "PUT /measurement/connection":                      (400, 400, 400, 400, 401),
    "DELETE /measurement/connection":                   (204, 204, 204, 204, 401),
    "GET /projects":                                    (200, 200, 200, 200, 401),
    "POST /projects":                                   (201, 201, 201, 201, 401),
    "GET /projects/{projectId}":                        (200, 200, 200, 404, 401),
    "PATCH /projects/{projectId}":                      (200, 403, 403, 404, 401),
    "DELETE /projects/{projectId}":                     (204, 403, 403, 404, 401),
    "POST /projects/{projectId}/archive":               (200, 403, 403, 404, 401),
    "POST /projects/{projectId}/unarchive":             (200, 403, 403, 404, 401),
    "GET /projects/{projectId}/members":                (200, 200, 200, 404, 401),
    "PATCH /projects/{projectId}/members/{userId}":     (200, 403, 403, 404, 401),
    "DELETE /projects/{projectId}/members/{userId}":    (204, 403, 403, 404, 401),
    "PATCH /projects/{projectId}/membership":           (200, 200, 200, 404, 401),
    "GET /projects/{projectId}/invites":                (200, 403, 403, 404, 401),
    "POST /projects/{projectId}/invites":               (201, 403, 403, 404, 401),
    "DELETE /invites/{inviteId}":                       (204, 403, 403, 404, 401),
    "POST /invites/accept":                             (200, 200, 200, 200, 401),
    "POST /invites/preview":                            (200, 200, 200, 200, 200),
    "GET /projects/{projectId}/messages":               (200, 200, 200, 404, 401),
    "POST /projects/{projectId}/messages":              (201, 201, 201, 404, 401),
    "GET /projects/{projectId}/messages/changes":       (200, 200, 200, 404, 401),
    "GET /messages/search":                             (200, 200, 200, 200, 401),
    "DELETE /messages/{messageId}":                     (403, 200, 403, 404, 401),
    "GET /projects/{projectId}/documents":              (200, 200, 200, 404, 401),
    "POST /projects/{projectId}/documents":             (201, 201, 201, 404, 401),
    "GET /documents/{documentId}/content":              (200, 200, 200, 404, 401),
    "GET /documents/{documentId}/thumbnail":            (200, 200, 200, 404, 401),
    "GET /documents/{documentId}/pages/{pageNumber}":   (200, 200, 200, 404, 401),
    "GET /documents/{documentId}/versions":             (200, 200, 200, 404, 401),
    "GET /projects/{projectId}/change-orders":          (200, 200, 200, 404, 401),
    "POST /projects/{projectId}/change-orders":         (201, 201, 403, 404, 401),
    "GET /change-orders/{changeOrderId}":               (200, 200, 200, 404, 401),
    "POST /change-orders/{changeOrderId}/approve":      (403, 403, 200, 404, 401),
    "POST /change-orders/{changeOrderId}/reject":       (403, 403, 200, 404, 401),
    "POST /change-orders/{changeOrderId}/withdraw":     (200, 200, 403, 404, 401),
    "GET /projects/{projectId}/measurement-projects":   (200, 200, 403, 404, 401),
    "POST /projects/{projectId}/measurement-links":     (201, 201, 403, 404, 401),
}
# fmt: on

# Each route reads its own fields from these and ignores the others.
QUERY_STRING = "sinceRevision=0&query=smith&confirmationName=Smith+Kitchen+Floor"
BODY = {
    "amount": "240.00",
    "body": "Tile arrives Tuesday",
    "clientTempId": "temp-1",
    "currency": "USD",
    "displayName": "Sam Lee",
    "email": "sam@example.com",
    "externalProjectId": "m1",
    "fileName": "notes.txt",
    "kind": "file",
    "name": "Smith Kitchen",
    "password": PASSWORD,
    "platform": "ios",
    "role": "client",
    "title": "Extra underlayment",
}
UPLOADS = {"PUT /me/avatar": build_image(), "POST /projects/{projectId}/documents": b"Notes"}


def test_every_route_has_a_row():
    paths = yaml.safe_load(OPENAPI_PATH.read_text())["paths"]

    routes = {
        f"{method.upper()} {path.removeprefix('/api/v1')}"
        for path in paths
        for method in paths[path]
    }

    assert routes == set(EXPECTED_STATUSES)


@pytest.fixture
def call_route(route, project, owner_api, member_api, measurement_provider):
    """Create what `route` refers to, and return a function that calls it and rolls back."""
    method, path_template = route.split()
    other_member = MembershipFactory.create(project=project).user
    invite = get_json(create_invite(owner_api, project))
    body = {**BODY, "token": get_invite_token(invite)}
    ids = {"projectId": project.id, "userId": other_member.id, "inviteId": invite["id"]}
    if "{messageId}" in route:
        ids["messageId"] = get_json(send_message(member_api, project))["id"]
    if "{changeOrderId}" in route:
        ids["changeOrderId"] = get_json(post_change_order(member_api, project))["changeOrder"]["id"]
    if "{documentId}" in route:
        ids["documentId"] = get_json(upload_photo(member_api, project))["document"]["id"]
    if "{userId}/avatar" in route:
        set_avatar(ApiClient.sign_in_as(other_member))
    if "/measurement-" in route:
        measurement_provider.connect_user(owner_api)
        measurement_provider.connect_user(member_api)
    if route == "POST /auth/sign-in":
        body["email"] = other_member.email
    url = f"{path_template.format(pageNumber=1, **ids)}?{QUERY_STRING}"

    @transaction.atomic
    def call_route(api):
        send_request = getattr(api, method.lower())
        if route in UPLOADS:
            file = SimpleUploadedFile("upload", UPLOADS[route])
            response = send_request(url, {**body, "file": file}, format="multipart")
        else:
            response = send_request(url, None if method == "GET" else body)
        transaction.set_rollback(True)
        return response.status_code

    return call_route


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_answers_each_role(
    route, call_route, owner_api, member_api, client_api, non_member_api, signed_out_api
):
    apis = (owner_api, member_api, client_api, non_member_api, signed_out_api)

    assert tuple(call_route(api) for api in apis) == EXPECTED_STATUSES[route]
