"""Sends generated valid and invalid requests to every route of openapi.yaml."""

import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.settings.base import BASE_DIR
from tests.support.api import get_json
from tests.support.requests import (
    create_invite,
    post_change_order,
    send_message,
    share_measurement,
    upload_plan,
)

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()


@pytest.fixture
def existing_ids(
    transactional_db, project, owner_api, member, measurement_provider, stopped_worker
):
    """Fill the project with every type of message, and return an id for each path parameter."""
    measurement_provider.connect_user(owner_api)
    plan_message = get_json(upload_plan(owner_api, project))
    reply = get_json(send_message(owner_api, project, replyToId=plan_message["id"]))
    get_json(share_measurement(owner_api, project))
    withdrawn, pending = (
        get_json(post_change_order(owner_api, project, attachment=b"Quote"))["changeOrder"]
        for _ in range(2)
    )
    get_json(owner_api.post(f"/change-orders/{withdrawn['id']}/withdraw"))
    return {
        "changeOrderId": pending["id"],
        "documentId": plan_message["document"]["id"],
        "inviteId": get_json(create_invite(owner_api, project))["id"],
        "messageId": reply["id"],
        "projectId": str(project.id),
        "userId": str(member.id),
    }


@schema.parametrize()
@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
def test_response_conforms_to_the_schema(case, existing_ids, owner_api, client_api):
    # A generated id would only ever get 404.
    for name in case.path_parameters.keys() & existing_ids.keys():
        case.path_parameters[name] = existing_ids[name]
    api = client_api if case.path.endswith(("/approve", "/reject")) else owner_api

    case.call_and_validate(headers={"Authorization": f"Bearer {api.access_token}"}, checks=CHECKS)
