from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from accounts.models import User
from projects.models import Membership, Project, Role, SystemEventKind
from projects.serializers.events import EventType
from projects.services.access import (
    lock_project_as_member,
    lock_project_as_owner,
    require_active,
    require_role,
)
from projects.services.events import publish_project_event
from projects.services.invites import revoke_invites
from projects.services.message_log import append_system_message


@transaction.atomic
def change_member_role(*, project_id: UUID, user: User, member_id: UUID, role: str) -> Membership:
    project = lock_project_as_owner(project_id=project_id, user=user)
    membership = _get_non_owner_membership(project, member_id)
    require_active(project)
    if membership.role != role:
        # The person could leave and rejoin with the share code of their previous role.
        revoke_invites(project, Q(email=None, role=membership.role))
        membership.role = role
        membership.save(update_fields=["role"])
        append_system_message(
            project, SystemEventKind.ROLE_CHANGED, actor=user, subject_user_id=member_id, role=role
        )
        publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)
    return membership


@transaction.atomic
def remove_member(*, project_id: UUID, user: User, member_id: UUID) -> None:
    project = lock_project_as_owner(project_id=project_id, user=user)
    membership = _get_non_owner_membership(project, member_id)
    _end_membership(project, membership)
    # A share code that the person knows, or an invite to their address, would let them rejoin.
    revoke_invites(project, Q(email=None) | Q(email=membership.user.email))
    append_system_message(
        project, SystemEventKind.MEMBER_REMOVED, actor=user, subject_user_id=member_id
    )


@transaction.atomic
def leave_project(*, project_id: UUID, user: User) -> None:
    project, membership = lock_project_as_member(project_id=project_id, user=user)
    require_role(membership, [Role.MEMBER, Role.CLIENT])
    _end_membership(project, membership)
    append_system_message(project, SystemEventKind.MEMBER_LEFT, actor=user)


@transaction.atomic
def update_membership(
    *, project_id: UUID, user: User, muted: bool | None = None, last_read_sequence: int = 0
) -> None:
    """Set the caller's mute flag or advance their read marker, also in an archived project."""
    project, membership = lock_project_as_member(project_id=project_id, user=user)
    if muted is not None and muted != membership.muted:
        membership.muted = muted
        membership.save(update_fields=["muted"])
        publish_project_event(
            EventType.PROJECT_UPDATED, project_id=project.id, recipient_ids=[user.id]
        )

    # A marker beyond the revision would hide messages that have not been sent yet.
    last_read_sequence = min(last_read_sequence, project.revision)
    if last_read_sequence > membership.last_read_sequence:
        membership.last_read_sequence = last_read_sequence
        membership.save(update_fields=["last_read_sequence"])
        publish_project_event(
            EventType.MEMBERSHIP_READ,
            project_id=project.id,
            user_id=user.id,
            last_read_sequence=last_read_sequence,
        )


def _get_non_owner_membership(project: Project, user_id: UUID) -> Membership:
    membership = get_object_or_404(project.memberships.current(), user_id=user_id)
    if membership.role == Role.OWNER:
        raise PermissionDenied("userId must not be the owner of the project")
    return membership


def _end_membership(project: Project, membership: Membership) -> None:
    # Published first, so that the recipients still include the person whose access ends.
    publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)
    membership.removed_at = timezone.now()
    membership.save(update_fields=["removed_at"])
