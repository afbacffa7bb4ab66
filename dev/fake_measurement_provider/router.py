"""Applies the failure mode, then dispatches a request to its route."""

import re
from collections.abc import Callable
from http import HTTPStatus

from fake_measurement_provider import control_routes, provider_routes
from fake_measurement_provider.http_messages import (
    HttpError,
    Request,
    Response,
    build_json_response,
)
from fake_measurement_provider.state import Mode, ProviderState

# Longer than the 10 s timeout of the server's provider client.
SLOW_MODE_DELAY_SECONDS = 15

ROUTES: dict[str, Callable[..., Response]] = {
    "GET /oauth/authorize": provider_routes.show_sign_in_page,
    "POST /oauth/authorize": provider_routes.submit_sign_in_form,
    "POST /oauth/token": provider_routes.issue_tokens,
    "POST /oauth/revoke": provider_routes.revoke_grant,
    "GET /api/projects": provider_routes.list_projects,
    "GET /api/projects/([^/]+)": provider_routes.get_project,
    "GET /v/([^/]+)": provider_routes.show_viewer_page,
    "PUT /control/mode": control_routes.set_mode,
    "POST /control/revoke-tokens": control_routes.revoke_tokens,
    "POST /control/expire-access-tokens": control_routes.expire_access_tokens,
    "PATCH /control/projects/([^/]+)": control_routes.modify_project,
    "DELETE /control/projects/([^/]+)": control_routes.delete_project,
    "POST /control/reset": control_routes.reset_state,
    "GET /control/stats": control_routes.get_stats,
}


def handle_request(state: ProviderState, request: Request) -> Response | None:
    """Return None when the connection must close without a response."""
    with state.condition:
        match Mode.NORMAL if request.path.startswith("/control/") else state.mode:
            case Mode.UNREACHABLE:
                return None
            case Mode.MALFORMED:
                return Response(HTTPStatus.OK, "<h1>Down for maintenance</h1>")
            case Mode.SLOW:
                state.condition.wait_for(lambda: state.mode != Mode.SLOW, SLOW_MODE_DELAY_SECONDS)
        try:
            return _dispatch_request(state, request)
        except HttpError as error:
            return build_json_response({"error": error.code}, error.status)
        except (KeyError, ValueError) as error:
            # Routes index and parse parameters directly, so these mean a missing or invalid one.
            body = {"error": "invalid_request", "error_description": repr(error)}
            return build_json_response(body, HTTPStatus.BAD_REQUEST)
        finally:
            state.condition.notify_all()


def _dispatch_request(state: ProviderState, request: Request) -> Response:
    for pattern, route in ROUTES.items():
        if match := re.fullmatch(pattern, f"{request.method} {request.path}"):
            return route(state, request, *match.groups())
    raise HttpError(HTTPStatus.NOT_FOUND, "not_found")
