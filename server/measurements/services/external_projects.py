from collections.abc import Collection
from functools import partial

from django.conf import settings
from django.core.exceptions import ValidationError
from django.core.validators import URLValidator

from measurements.models import ExternalConnection
from measurements.provider.projects import (
    ExternalProject,
    ExternalProjectPage,
    fetch_page,
    fetch_projects,
)
from measurements.provider.transport import start_deadline
from measurements.services.tokens import call_with_access_token


def find_external_projects(
    *, connection: ExternalConnection, project_ids: Collection[str], deadline: float | None = None
) -> dict[str, ExternalProject]:
    """Return those of `project_ids` that exist in the connected account, by id."""
    projects = call_with_access_token(
        partial(fetch_projects, project_ids=project_ids),
        connection=connection,
        deadline=deadline or start_deadline(),
    )
    return {project.id: project for project in projects}


def list_external_projects(
    *, connection: ExternalConnection, pinned_ids: Collection[str], query: str, cursor: str
) -> ExternalProjectPage:
    """Return a page, newest first, with the projects of `pinned_ids` leading the first page."""
    deadline = start_deadline()
    page = call_with_access_token(
        partial(fetch_page, query=query, cursor=cursor), connection=connection, deadline=deadline
    )
    unpinned = [project for project in page.projects if project.id not in pinned_ids]
    if cursor:
        return ExternalProjectPage(unpinned, page.next_cursor)

    pinned = [project for project in page.projects if project.id in pinned_ids]
    if page.next_cursor:
        remaining_ids = set(pinned_ids) - {project.id for project in pinned}
        remaining = find_external_projects(
            connection=connection, project_ids=remaining_ids, deadline=deadline
        ).values()
        pinned += [project for project in remaining if query.casefold() in project.name.casefold()]
    pinned.sort(key=lambda project: project.modified_at, reverse=True)
    return ExternalProjectPage(pinned + unpinned, page.next_cursor)


def has_valid_viewer_url(project: ExternalProject) -> bool:
    try:
        URLValidator(schemes=settings.MEASUREMENT_VIEWER_URL_SCHEMES)(project.viewer_url)
    except ValidationError:
        return False
    return True
