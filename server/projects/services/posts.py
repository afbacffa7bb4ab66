"""The rules that every kind of post from the app's outbox has in common."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.services.after_commit import enqueue_task
from core.services.rate_limits import consume_rate_limit
from projects import tasks
from projects.models import Membership, Message, PreviewState, Project, Role
from projects.selectors.memberships import get_membership
from projects.services.access import lock_project_as_member, require_active, require_role
from projects.services.message_log import append_message


@dataclass(frozen=True)
class PostKey:
    """Identifies a post forever: a request with a known key returns the original message."""

    project_id: UUID
    sender: User
    client_temp_id: str


@dataclass(frozen=True)
class PostResult:
    message: Message
    is_created: bool


def precheck_post(key: PostKey, *, roles: Collection[Role]) -> PostResult | None:
    """Apply the checks of `commit_post` without the lock, before a slow step such as an upload."""
    return _check_post(key, get_membership(project_id=key.project_id, user=key.sender), roles)


@transaction.atomic
def commit_post(
    key: PostKey, *, roles: Collection[Role], build_message: Callable[[Project], Message]
) -> PostResult:
    """Append the unsaved message that `build_message` returns, which runs under the lock."""
    project, membership = lock_project_as_member(project_id=key.project_id, user=key.sender)
    if original := _check_post(key, membership, roles):
        return original
    consume_rate_limit(name="posts_per_account", subject=key.sender.id)

    message = build_message(project)
    message.sender = key.sender
    message.client_temp_id = key.client_temp_id
    append_message(project, message)
    if message.document and message.document.preview_state == PreviewState.PENDING:
        enqueue_task(tasks.create_previews, message.document.id)
    return PostResult(message, is_created=True)


def _check_post(key: PostKey, membership: Membership, roles: Collection[Role]) -> PostResult | None:
    """Return the original of a repeated post, raise for a forbidden one, or else return None."""
    originals = Message.objects.filter(
        project_id=key.project_id, sender=key.sender, client_temp_id=key.client_temp_id
    )
    # Nearly every post is new, and `exists` is cheaper than selecting all columns.
    if originals.exists():
        return PostResult(originals.get(), is_created=False)
    require_role(membership, roles)
    require_active(membership.project)
    return None
