import re
import unicodedata
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.models import User
from accounts.services.users import lock_user
from core.errors import Conflict, ErrorCode
from core.services.rate_limits import limit_failures
from projects.models import Invite, InviteState, SystemEventKind
from projects.serializers.events import EventType
from projects.services.access import lock_project, require_active
from projects.services.events import publish_project_event
from projects.services.invites import publish_invite_changed
from projects.services.message_log import append_system_message

ERROR_CODES_BY_STATE = {
    InviteState.ACCEPTED: ErrorCode.INVITE_USED,
    InviteState.REVOKED: ErrorCode.INVITE_REVOKED,
    InviteState.EXPIRED: ErrorCode.INVITE_EXPIRED,
}


def preview_invite(*, token: str) -> Invite:
    invite = _get_invite(token=token)
    _require_usable(invite)
    return invite


def accept_invite_token(*, user: User, token: str) -> UUID:
    return _join_project(user, _get_invite(token=token))


def accept_invite_code(*, user: User, code: str, client_address: str) -> UUID:
    normalized_code = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", code)).upper()
    with limit_failures(
        invite_code_failures_per_account=user.id,
        invite_code_failures_per_ip=client_address,
        invite_code_failures_per_server="",
    ):
        invite = _get_invite(code=normalized_code)
    return _join_project(user, invite)


@transaction.atomic
def _join_project(user: User, invite: Invite) -> UUID:
    """Make `user` a member unless they are one, and return the project's id."""
    lock_user(user_id=user.id)
    lock_project(project_id=invite.project_id)
    invite = _get_invite(id=invite.id)
    project = invite.project
    if project.memberships.current().filter(user=user).exists():
        return project.id
    _require_usable(invite)

    now = timezone.now()
    project.memberships.update_or_create(
        user=user, defaults={"role": invite.role, "joined_at": now, "removed_at": None}
    )
    # An invite to the user's own address also counts as accepted if they joined with a share code.
    email_invites = project.invites.pending().filter(email__in=[invite.email, user.email])
    if email_invites.update(accepted_at=now):
        publish_invite_changed(project)
    append_system_message(project, SystemEventKind.MEMBER_JOINED, actor=user, role=invite.role)
    publish_project_event(EventType.PROJECT_UPDATED, project_id=project.id)
    return project.id


def _get_invite(**lookup: object) -> Invite:
    try:
        return Invite.objects.select_related("project", "created_by").get(**lookup)
    except Invite.DoesNotExist:
        raise NotFound("no invite has this code or token", ErrorCode.INVITE_NOT_FOUND) from None


def _require_usable(invite: Invite) -> None:
    if error_code := ERROR_CODES_BY_STATE.get(invite.state):
        raise Conflict(f"invite state must be 'pending', got '{invite.state}'", error_code)
    require_active(invite.project)
