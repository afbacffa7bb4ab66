from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from projects.models import Membership, Project


def get_membership(*, project_id: UUID, user: User) -> Membership:
    """Authorize a read: return the user's current membership, or raise 404."""
    return get_object_or_404(Membership.objects.current(), project_id=project_id, user=user)


def get_project_revision(*, project_id: UUID, user: User) -> int:
    """Authorize a read: return the project's revision, or raise 404."""
    projects = Project.objects.filter(memberships__user=user, memberships__removed_at=None)
    return get_object_or_404(projects.only("revision"), id=project_id).revision


def select_project_ids(*, user: User) -> QuerySet[Membership, UUID]:
    return Membership.objects.current().filter(user=user).values_list("project_id", flat=True)


def list_member_ids(*, project_id: UUID) -> list[UUID]:
    memberships = Membership.objects.current().filter(project_id=project_id)
    return list(memberships.values_list("user_id", flat=True))


def list_members(*, project_id: UUID) -> list[Membership]:
    """Return current members and people who left, in the order in which they joined."""
    memberships = Membership.objects.filter(project_id=project_id).select_related("user")
    return list(memberships.order_by("joined_at", "id"))
