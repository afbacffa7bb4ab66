from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services.users import lock_user
from core.errors import ErrorCode, InvalidField
from core.services.after_commit import enqueue_task
from core.services.files import schedule_file_deletion
from projects import tasks
from projects.models import Project, ProjectStatus, Role, SystemEventKind
from projects.names import normalize_name
from projects.serializers.events import EventType
from projects.services.access import lock_project, lock_project_as_owner, require_active
from projects.services.events import publish_project_event
from projects.services.message_log import append_system_message

SYSTEM_EVENT_KINDS_BY_STATUS = {
    ProjectStatus.ARCHIVED: SystemEventKind.PROJECT_ARCHIVED,
    ProjectStatus.ACTIVE: SystemEventKind.PROJECT_UNARCHIVED,
}


@transaction.atomic
def create_project(
    *, user: User, client_temp_id: str, name: str, site_address: str = "", description: str = ""
) -> tuple[Project, bool]:
    """Return the project, and whether it is new rather than a repeat of `client_temp_id`."""
    lock_user(user_id=user.id)
    project, is_created = Project.objects.get_or_create(
        created_by=user,
        client_temp_id=client_temp_id,
        defaults={"name": name, "site_address": site_address, "description": description},
    )
    if is_created:
        project.memberships.create(user=user, role=Role.OWNER)
        publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)
    return project, is_created


@transaction.atomic
def update_project(*, project_id: UUID, user: User, changes: dict[str, str]) -> None:
    project = lock_project_as_owner(project_id=project_id, user=user)
    require_active(project)
    Project.objects.filter(id=project.id).update(**changes)
    publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)


@transaction.atomic
def set_project_status(*, project_id: UUID, user: User, status: ProjectStatus) -> None:
    """Archive or unarchive. Setting the current status changes nothing."""
    project = lock_project_as_owner(project_id=project_id, user=user)
    if project.status == status:
        return
    project.status = status
    project.save(update_fields=["status"])
    append_system_message(project, SYSTEM_EVENT_KINDS_BY_STATUS[status], actor=user)
    publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)


@transaction.atomic
def delete_project(*, project_id: UUID, user: User, confirmation_name: str) -> None:
    project = lock_project_as_owner(project_id=project_id, user=user)
    if normalize_name(confirmation_name) != normalize_name(project.name):
        raise InvalidField(
            "confirmationName",
            "confirmationName must be the project's name",
            ErrorCode.CONFIRMATION_NAME_MISMATCH,
        )
    mark_project_deleted(project)


def mark_project_deleted(project: Project) -> None:
    """End all access to the locked `project` now, and leave the slow purge to a task."""
    publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)
    project.memberships.all().delete()
    project.invites.all().delete()
    project.status = ProjectStatus.DELETED
    project.save(update_fields=["status"])
    enqueue_task(tasks.purge_project, project.id)


@transaction.atomic
def purge_project(*, project_id: UUID) -> None:
    project = lock_project(project_id=project_id)
    if project is None or project.status != ProjectStatus.DELETED:
        return
    documents = project.documents.all()
    schedule_file_deletion(directories=[document.storage_directory for document in documents])
    project.delete()


def enqueue_pending_purges() -> None:
    deleted_projects = Project.objects.filter(status=ProjectStatus.DELETED)
    for project_id in deleted_projects.values_list("id", flat=True):
        enqueue_task(tasks.purge_project, project_id)
