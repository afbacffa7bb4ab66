"""The owner's side of invites. `invite_acceptance` holds the invitee's side."""

import secrets
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import User
from core.errors import ErrorCode, InvalidField
from core.services.emails import queue_email
from core.services.rate_limits import consume_rate_limit
from projects.models import Invite, IssuedInviteCode, Project, Role
from projects.models.invite import INVITE_CODE_LENGTH
from projects.selectors.memberships import get_membership
from projects.serializers.events import EventType
from projects.services.access import lock_project_as_owner, require_active, require_role
from projects.services.events import publish_project_event

INVITE_LIFETIME = timedelta(days=7)
# Leaves out 0, O, 1, I and L, which are easily mistaken for one another.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_TOKEN_BYTES = 16


def list_pending_invites(*, project_id: UUID, user: User) -> list[Invite]:
    require_role(get_membership(project_id=project_id, user=user), [Role.OWNER])
    return list(Invite.objects.pending().filter(project_id=project_id).order_by("-created_at"))


@transaction.atomic
def create_invite(
    *, project_id: UUID, user: User, role: str, email: str | None = None
) -> tuple[Invite, bool]:
    """Return the invite, and whether it is new rather than the role's pending share code."""
    project = lock_project_as_owner(project_id=project_id, user=user)
    require_active(project)
    if email is None:
        if share_invite := project.invites.pending().filter(email=None, role=role).first():
            return share_invite, False
        return _issue_invite(project, user, role, email=None), True

    if project.memberships.current().filter(user__email=email).exists():
        raise InvalidField("email", "email belongs to a current member", ErrorCode.ALREADY_MEMBER)
    consume_rate_limit(name="invite_emails_per_account", subject=user.id)
    revoke_invites(project, Q(email=email))
    invite = _issue_invite(project, user, role, email=email)
    queue_email(
        recipient=email,
        subject=f"{user.display_name} invited you to {project.name}",
        template_name="projects/emails/invite",
        context={"invite": invite, "action_url": invite.url, "lifetime": INVITE_LIFETIME},
    )
    return invite, True


@transaction.atomic
def revoke_invite(*, invite_id: UUID, user: User) -> None:
    invite = get_object_or_404(Invite, id=invite_id)
    project = lock_project_as_owner(project_id=invite.project_id, user=user)
    require_active(project)
    revoke_invites(project, Q(id=invite_id))


def revoke_invites(project: Project, condition: Q) -> None:
    if project.invites.pending().filter(condition).update(revoked_at=timezone.now()):
        publish_invite_changed(project)


def publish_invite_changed(project: Project) -> None:
    owner_ids = project.memberships.filter(role=Role.OWNER).values_list("user_id", flat=True)
    publish_project_event(EventType.INVITE_CHANGED, project_id=project.id, recipient_ids=owner_ids)


def _issue_invite(project: Project, user: User, role: str, *, email: str | None) -> Invite:
    publish_invite_changed(project)
    return project.invites.create(
        created_by=user,
        role=role,
        email=email,
        code=_allocate_code(),
        token=secrets.token_hex(INVITE_TOKEN_BYTES),
        expires_at=timezone.now() + INVITE_LIFETIME,
    )


def _allocate_code() -> str:
    while True:
        code = get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET)
        _, is_unused = IssuedInviteCode.objects.get_or_create(code=code)
        if is_unused:
            return code
