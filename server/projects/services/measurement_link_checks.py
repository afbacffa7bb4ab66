"""Keeps shared measurement projects current. On any failure a link keeps its stored values."""

from contextlib import suppress
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet

from core.services.after_commit import enqueue_task
from measurements.errors import MeasurementError
from measurements.models import ExternalConnection
from measurements.provider.projects import ExternalProject
from measurements.services.connections import get_connection
from measurements.services.external_projects import find_external_projects, has_valid_viewer_url
from projects import tasks
from projects.models import MeasurementLink, Message, Project, ProjectStatus
from projects.services.access import lock_project
from projects.services.message_log import mark_messages_changed


def enqueue_link_checks() -> None:
    for project_id in _select_checkable_links().values_list("project_id", flat=True).distinct():
        enqueue_task(tasks.check_measurement_links, project_id)


def check_measurement_links(*, project_id: UUID) -> None:
    """Compare each link of a project with the provider, through the account of its sharer."""
    links = _select_checkable_links().filter(project_id=project_id)
    for user_id in links.values_list("shared_by", flat=True).distinct():
        with suppress(MeasurementError):
            _check_links(user_id, list(links.filter(shared_by=user_id)))


def build_link_fields(
    project: ExternalProject, connection: ExternalConnection
) -> dict[str, object]:
    return {
        "name": project.name,
        "viewer_url": project.viewer_url,
        "modified_at": project.modified_at,
        "is_deleted": False,
        "connection_id": connection.id,
    }


def mark_link_changed(project: Project, link: MeasurementLink) -> None:
    """Update the cards of `link`, and the replies that quote its name."""
    mark_messages_changed(project, link.messages.all())
    mark_messages_changed(project, Message.objects.filter(reply_to__measurement_link=link))


def _select_checkable_links() -> QuerySet[MeasurementLink]:
    return MeasurementLink.objects.filter(
        project__status=ProjectStatus.ACTIVE,
        shared_by__externalconnection__isnull=False,
        project__memberships__user=F("shared_by"),
        project__memberships__removed_at=None,
    )


def _check_links(user_id: UUID, links: list[MeasurementLink]) -> None:
    connection = get_connection(user_id=user_id)
    external_projects = find_external_projects(
        connection=connection, project_ids=[link.external_project_id for link in links]
    )
    for link in links:
        external_project = external_projects.get(link.external_project_id)
        if external_project and has_valid_viewer_url(external_project):
            _update_link(link, **build_link_fields(external_project, connection))
        elif external_project is None and link.connection_id == connection.id:
            _update_link(link, is_deleted=True)


def _update_link(link: MeasurementLink, **fields: object) -> None:
    if all(getattr(link, name) == value for name, value in fields.items()):
        return
    with transaction.atomic():
        project = lock_project(project_id=link.project_id)
        # A share or a check that finished in the meantime may have stored newer values.
        unchanged_links = MeasurementLink.objects.filter(id=link.id, modified_at=link.modified_at)
        if project and unchanged_links.update(**fields):
            link.refresh_from_db()
            mark_link_changed(project, link)
