"""The measurement picker, and sharing from it."""

from dataclasses import dataclass
from uuid import UUID

from accounts.models import User
from core.services.after_commit import enqueue_task
from measurements.errors import ProjectNotFound, ViewerUrlInvalid
from measurements.provider.projects import ExternalProject
from measurements.services.connections import get_connection
from measurements.services.external_projects import (
    find_external_projects,
    has_valid_viewer_url,
    list_external_projects,
)
from projects import tasks
from projects.models import MeasurementLink, Message, MessageType, Project
from projects.models.project import TEAM_ROLES
from projects.selectors.memberships import get_membership
from projects.services.access import require_role
from projects.services.measurement_link_checks import build_link_fields, mark_link_changed
from projects.services.posts import PostKey, PostResult, commit_post, precheck_post


@dataclass(frozen=True)
class PickerItem:
    project: ExternalProject
    link: MeasurementLink | None

    @property
    def is_shared(self) -> bool:
        return self.link is not None

    @property
    def is_updated(self) -> bool:
        return self.link is not None and self.project.modified_at > self.link.shared_modified_at


@dataclass(frozen=True)
class PickerPage:
    results: list[PickerItem]
    next_cursor: str | None


def list_measurement_projects(
    *, project_id: UUID, user: User, query: str = "", cursor: str = ""
) -> PickerPage:
    require_role(get_membership(project_id=project_id, user=user), TEAM_ROLES)
    links = MeasurementLink.objects.filter(project_id=project_id)
    links_by_external_id = {link.external_project_id: link for link in links}
    page = list_external_projects(
        connection=get_connection(user_id=user.id),
        pinned_ids=links_by_external_id,
        query=query,
        cursor=cursor,
    )
    is_opening_picker = not query and not cursor
    if links and is_opening_picker:
        enqueue_task(tasks.check_measurement_links, project_id)
    items = [PickerItem(project, links_by_external_id.get(project.id)) for project in page.projects]
    return PickerPage(items, page.next_cursor)


def share_measurement_project(
    *, key: PostKey, external_project_id: str, body: str = ""
) -> PostResult:
    if original := precheck_post(key, roles=TEAM_ROLES):
        return original

    connection = get_connection(user_id=key.sender.id)
    found_projects = find_external_projects(
        connection=connection, project_ids=[external_project_id]
    )
    external_project = found_projects.get(external_project_id)
    if external_project is None:
        raise ProjectNotFound
    if not has_valid_viewer_url(external_project):
        raise ViewerUrlInvalid

    def build_message(project: Project) -> Message:
        link, _ = project.measurement_links.update_or_create(
            external_project_id=external_project_id,
            defaults={
                **build_link_fields(external_project, connection),
                "shared_by": key.sender,
                "shared_modified_at": external_project.modified_at,
            },
        )
        mark_link_changed(project, link)
        return Message(type=MessageType.MEASUREMENT, body=body, measurement_link=link)

    return commit_post(key, roles=TEAM_ROLES, build_message=build_message)
