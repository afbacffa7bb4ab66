"""Removes a user from all projects when the account is deleted, and transfers ownership."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q

from accounts.models import User
from projects.models import Invite, Membership, Project, ProjectStatus, Role, SystemEventKind
from projects.serializers.events import EventType
from projects.services.events import publish_project_event
from projects.services.message_log import append_system_message
from projects.services.projects import mark_project_deleted


@dataclass(frozen=True)
class OwnershipTransfer:
    project: Project
    # None when nobody else is left, in which case the project is deleted.
    successor: Membership | None


def list_ownership_transfers(*, user: User) -> list[OwnershipTransfer]:
    projects = Project.objects.filter(memberships__user=user, memberships__role=Role.OWNER)
    successors = _find_successors(projects)
    return [
        OwnershipTransfer(project, successors.get(project.id))
        for project in projects.order_by("name")
    ]


def remove_user_from_projects(*, user: User) -> None:
    """Delete all memberships of the locked `user`, who is deleted in the same transaction."""
    # Deleted projects have no memberships, but their purge also writes the user's messages.
    projects = Project.objects.filter(
        Q(id__in=user.memberships.values("project_id")) | Q(status=ProjectStatus.DELETED)
    )
    locked_projects = list(projects.select_for_update(no_key=True).order_by("id"))
    memberships = {membership.project_id: membership for membership in user.memberships.current()}
    successors = _find_successors(locked_projects)
    user.memberships.all().delete()
    Invite.objects.filter(email=user.email).exclude(id__in=Invite.objects.pending()).delete()

    for project in locked_projects:
        publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)
        if membership := memberships.get(project.id):
            append_system_message(project, SystemEventKind.MEMBER_LEFT, actor=None)
            if membership.role == Role.OWNER:
                _transfer_ownership(project, successors.get(project.id))


def _transfer_ownership(project: Project, successor: Membership | None) -> None:
    if successor is None:
        mark_project_deleted(project)
        return
    successor.role = Role.OWNER
    successor.save(update_fields=["role"])
    append_system_message(
        project, SystemEventKind.OWNER_CHANGED, actor=None, subject_user_id=successor.user_id
    )


def _find_successors(projects: Iterable[Project]) -> dict[UUID, Membership]:
    """Return each project's earliest team member, or else its earliest client, by project id."""
    candidates = (
        Membership.objects.current()
        .filter(project__in=projects)
        .exclude(role=Role.OWNER)
        .select_related("user")
        .alias(is_client=Q(role=Role.CLIENT))
        .order_by("project_id", "is_client", "joined_at")
        .distinct("project_id")
    )
    return {membership.project_id: membership for membership in candidates}
