"""The routes with which a test or a developer injects faults and changes."""

from datetime import UTC, datetime

from fake_measurement_provider.http_messages import (
    NO_CONTENT,
    Request,
    Response,
    build_json_response,
)
from fake_measurement_provider.state import Mode, ProviderState


def set_mode(state: ProviderState, request: Request) -> Response:
    state.mode = Mode(request.parse_json()["mode"])
    return NO_CONTENT


def revoke_tokens(state: ProviderState, request: Request) -> Response:
    state.oauth.refresh_tokens.revoke_all_tokens()
    return expire_access_tokens(state, request)


def expire_access_tokens(state: ProviderState, request: Request) -> Response:
    state.oauth.access_tokens.revoke_all_tokens()
    return NO_CONTENT


def modify_project(state: ProviderState, request: Request, project_id: str) -> Response:
    """Apply the given fields. `modifiedAt` defaults to the current time."""
    project = state.projects[project_id]
    changes = request.parse_json()
    modified_at = changes.get("modifiedAt", datetime.now(UTC).isoformat())
    project.modified_at = datetime.fromisoformat(modified_at).astimezone(UTC)
    project.name = changes.get("name", project.name)
    project.viewer_url = changes.get("viewerUrl", project.viewer_url)
    return build_json_response(project.serialize())


def delete_project(state: ProviderState, request: Request, project_id: str) -> Response:
    del state.projects[project_id]
    return NO_CONTENT


def reset_state(state: ProviderState, request: Request) -> Response:
    state.restore_defaults()
    return NO_CONTENT


def get_stats(state: ProviderState, request: Request) -> Response:
    return build_json_response(
        {"refreshCount": state.oauth.refresh_count, "revocationCount": state.oauth.revocation_count}
    )
