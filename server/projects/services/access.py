"""Locking and authorization of writes.

Every write locks its project's row before it reads anything else of the project. Locks are taken
in this order: the user, projects by ascending id, then other rows.
"""

from collections.abc import Collection
from uuid import UUID

from django.http import Http404
from rest_framework.exceptions import PermissionDenied

from accounts.models import User
from core.errors import Conflict, ErrorCode
from projects.models import Membership, Project, ProjectStatus, Role
from projects.selectors.memberships import get_membership


def lock_project(*, project_id: UUID) -> Project | None:
    """Lock a project without authorizing anyone. Return None if it has been purged."""
    try:
        return Project.objects.select_for_update(no_key=True).get(id=project_id)
    except Project.DoesNotExist:
        return None


def lock_project_as_member(*, project_id: UUID, user: User) -> tuple[Project, Membership]:
    project = lock_project(project_id=project_id)
    if project is None:
        raise Http404
    membership = get_membership(project_id=project_id, user=user)
    membership.project = project
    return project, membership


def lock_project_as_owner(*, project_id: UUID, user: User) -> Project:
    project, membership = lock_project_as_member(project_id=project_id, user=user)
    require_role(membership, [Role.OWNER])
    return project


def require_role(membership: Membership, roles: Collection[Role]) -> None:
    if membership.role not in roles:
        expected = " or ".join(f"'{role}'" for role in roles)
        raise PermissionDenied(f"role must be {expected}, got '{membership.role}'")


def require_active(project: Project) -> None:
    if project.status != ProjectStatus.ACTIVE:
        raise Conflict(
            f"status must be 'active', got '{project.status}'", ErrorCode.PROJECT_ARCHIVED
        )
