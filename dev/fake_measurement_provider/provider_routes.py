"""The routes that a real provider would have."""

from http import HTTPStatus

from fake_measurement_provider import pages
from fake_measurement_provider.credentials import is_valid_login
from fake_measurement_provider.http_messages import (
    HttpError,
    Request,
    Response,
    build_json_response,
)
from fake_measurement_provider.oauth import authenticate_client, parse_authorization_request
from fake_measurement_provider.state import ProviderState

DEFAULT_PAGE_SIZE = 50


def show_sign_in_page(state: ProviderState, request: Request) -> Response:
    parse_authorization_request(request.query)
    return Response(HTTPStatus.OK, pages.render_sign_in_page())


def submit_sign_in_form(state: ProviderState, request: Request) -> Response:
    authorization_request = parse_authorization_request(request.query)
    form = request.parse_form()
    email = form.get("email", "").strip().lower()
    if form.get("decision") == "deny":
        redirect_url = authorization_request.build_redirect_url(error="access_denied")
    elif is_valid_login(email=email, password=form.get("password", "")):
        code = state.oauth.issue_code(authorization_request, email=email)
        redirect_url = authorization_request.build_redirect_url(code=code)
    else:
        page = pages.render_sign_in_page(email=email, error="Wrong e-mail or password.")
        return Response(HTTPStatus.OK, page)
    return Response(HTTPStatus.OK, pages.render_redirect_page(redirect_url))


def issue_tokens(state: ProviderState, request: Request) -> Response:
    authenticate_client(request.authorization)
    return build_json_response(state.oauth.issue_tokens(request.parse_form()))


def revoke_grant(state: ProviderState, request: Request) -> Response:
    authenticate_client(request.authorization)
    state.oauth.revoke_grant(request.parse_form()["token"])
    return build_json_response({})


def list_projects(state: ProviderState, request: Request) -> Response:
    email = state.oauth.authenticate_user(request.authorization)
    search_text = request.query.get("query", "").casefold()
    projects = [
        project
        for project in state.projects.values()
        if project.owner_email == email and search_text in project.name.casefold()
    ]
    projects.sort(key=lambda project: project.modified_at, reverse=True)
    start_index = int(request.query.get("cursor", 0))
    end_index = start_index + int(request.query.get("limit", DEFAULT_PAGE_SIZE))
    return build_json_response(
        {
            "projects": [project.serialize() for project in projects[start_index:end_index]],
            "nextCursor": str(end_index) if end_index < len(projects) else None,
        }
    )


def get_project(state: ProviderState, request: Request, project_id: str) -> Response:
    email = state.oauth.authenticate_user(request.authorization)
    project = state.projects.get(project_id)
    if project is None or project.owner_email != email:
        raise HttpError(HTTPStatus.NOT_FOUND, "not_found")
    return build_json_response(project.serialize())


def show_viewer_page(state: ProviderState, request: Request, project_id: str) -> Response:
    if project_id not in state.projects:
        return Response(HTTPStatus.NOT_FOUND, pages.render_missing_project_page())
    return Response(HTTPStatus.OK, pages.render_viewer_page(state.projects[project_id]))
