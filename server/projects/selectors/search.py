from uuid import UUID

from django.db.models import BooleanField, F, Func, Q, QuerySet, Subquery, Value

from accounts.models import User
from projects.models import Message
from projects.search_terms import build_search_query
from projects.selectors.memberships import select_project_ids
from projects.selectors.messages import CursorPage, load_message_previews

SEARCH_PAGE_SIZE = 30


class MatchesQuery(Func):
    """`vector @@ query` for a `tsquery` literal, which Django's `SearchQuery` would parse again."""

    template = "(%(expressions)s::tsquery)"
    arg_joiner = " @@ "
    output_field = BooleanField()


def filter_by_text(messages: QuerySet[Message], text: str) -> QuerySet[Message]:
    search_query = build_search_query(text)
    if not search_query:
        return messages.none()
    return messages.filter(MatchesQuery(F("search_vector"), Value(search_query)))


def search_messages(
    *, user: User, query: str, project_id: UUID | None = None, cursor: UUID | None = None
) -> CursorPage:
    """Return matches, newest first. `cursor` is the id of the previous page's last message."""
    project_ids = select_project_ids(user=user)
    if project_id:
        project_ids = project_ids.filter(project_id=project_id)
    # With literal ids the planner knows how many messages the projects hold.
    messages = Message.objects.filter(project_id__in=list(project_ids))
    if cursor:
        created_at = Subquery(messages.filter(id=cursor).values("created_at"))
        messages = messages.filter(
            Q(created_at__lt=created_at) | Q(id__lt=cursor), created_at__lte=created_at
        )

    matches = filter_by_text(messages, query).order_by("-created_at", "-id")
    rows = load_message_previews(matches[: SEARCH_PAGE_SIZE + 1])
    results = rows[:SEARCH_PAGE_SIZE]
    return CursorPage(results, str(results[-1].id) if len(rows) > SEARCH_PAGE_SIZE else None)
