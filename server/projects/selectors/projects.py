from dataclasses import dataclass
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.http import Http404

from accounts.models import User
from core.database import count_rows
from projects.models import ChangeOrder, ChangeOrderState, Membership, Message, Project, Role
from projects.selectors.messages import load_message_previews, select_unread_messages


@dataclass(frozen=True)
class ProjectSummary:
    """A project as the user of `membership` sees it."""

    project: Project
    membership: Membership
    owner_id: UUID
    unread_count: int
    pending_change_order_count: int
    last_message: Message | None


def list_project_summaries(*, user: User) -> list[ProjectSummary]:
    return _load_summaries(user.memberships.current().order_by("-project__last_activity_at"))


def get_project_summary(*, project_id: UUID, user: User) -> ProjectSummary:
    summaries = _load_summaries(user.memberships.current().filter(project_id=project_id))
    if not summaries:
        raise Http404
    return summaries[0]


def _load_summaries(memberships: QuerySet[Membership]) -> list[ProjectSummary]:
    messages = Message.objects.filter(project=OuterRef("project"))
    pending_change_orders = ChangeOrder.objects.filter(
        project=OuterRef("project"), state=ChangeOrderState.PENDING
    )
    owners = Membership.objects.filter(project=OuterRef("project"), role=Role.OWNER)

    # One statement reads the counters and the revision, so they describe the same moment.
    rows = memberships.select_related("project").annotate(
        owner_id=Subquery(owners.values("user")),
        unread_count=count_rows(select_unread_messages()),
        pending_change_order_count=count_rows(pending_change_orders),
        last_message_id=Subquery(messages.order_by("-sequence").values("id")[:1]),
    )
    last_messages = Message.objects.filter(id__in=[row.last_message_id for row in rows])
    last_messages_by_id = {message.id: message for message in load_message_previews(last_messages)}
    return [
        ProjectSummary(
            project=row.project,
            membership=row,
            owner_id=row.owner_id,
            unread_count=row.unread_count,
            pending_change_order_count=row.pending_change_order_count,
            last_message=last_messages_by_id.get(row.last_message_id),
        )
        for row in rows
    ]
