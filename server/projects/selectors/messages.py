from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, OuterRef, Q, QuerySet, prefetch_related_objects

from accounts.models import User
from projects.models import Message
from projects.selectors.memberships import get_project_revision

PAGE_SIZE = 50
# Beyond this many changes, loading the newest page is cheaper for the app than merging.
MAX_CHANGE_COUNT = 200

PREFETCH_LOOKUPS_BY_COLUMN = {
    "reply_to_id": "reply_to",
    "document_id": "document__plan",
    "change_order_id": "change_order__document",
    "measurement_link_id": "measurement_link",
}


@dataclass(frozen=True)
class MessagePage:
    messages: list[Message]
    has_older_messages: bool
    has_newer_messages: bool
    revision: int


@dataclass(frozen=True)
class MessageChanges:
    messages: list[Message]
    revision: int
    is_truncated: bool


@dataclass(frozen=True)
class CursorPage:
    results: list[Message]
    next_cursor: str | None


def load_messages(rows: Iterable[Message]) -> list[Message]:
    """Return `rows` with everything that they embed, in one query per kind of embedded row."""
    messages = list(rows)
    for column, lookup in PREFETCH_LOOKUPS_BY_COLUMN.items():
        prefetch_related_objects([row for row in messages if getattr(row, column)], lookup)
    return messages


def load_message_previews(messages: QuerySet[Message]) -> list[Message]:
    return load_messages(messages.annotate(sender_name=F("sender__display_name")))


def select_unread_messages() -> QuerySet[Message]:
    """Return a subquery of the messages that are unread for the outer query's membership."""
    return Message.objects.filter(
        ~Q(sender=OuterRef("user")),
        project=OuterRef("project"),
        sequence__gt=OuterRef("last_read_sequence"),
    )


def get_message_page(
    *,
    project_id: UUID,
    user: User,
    before_sequence: int | None = None,
    after_sequence: int | None = None,
    anchor_sequence: int | None = None,
) -> MessagePage:
    # The revision is read first, so the page holds at least every change up to it.
    revision = get_project_revision(project_id=project_id, user=user)
    messages = Message.objects.filter(project_id=project_id)
    if anchor_sequence is not None:
        after_sequence = _find_page_start(messages, anchor_sequence) - 1

    if after_sequence is not None:
        rows = list(
            messages.filter(sequence__gt=after_sequence).order_by("sequence")[: PAGE_SIZE + 1]
        )
        return MessagePage(
            messages=load_messages(rows[:PAGE_SIZE]),
            has_older_messages=_has_messages(messages.filter(sequence__lte=after_sequence)),
            has_newer_messages=len(rows) > PAGE_SIZE,
            revision=revision,
        )

    has_newer_messages = False
    if before_sequence is not None:
        has_newer_messages = _has_messages(messages.filter(sequence__gte=before_sequence))
        messages = messages.filter(sequence__lt=before_sequence)
    rows = list(messages.order_by("-sequence")[: PAGE_SIZE + 1])
    return MessagePage(
        messages=load_messages(reversed(rows[:PAGE_SIZE])),
        has_older_messages=len(rows) > PAGE_SIZE,
        has_newer_messages=has_newer_messages,
        revision=revision,
    )


def _has_messages(messages: QuerySet[Message]) -> bool:
    # `exists()` drops the ordering, without which PostgreSQL scans the table for a large project.
    return messages.order_by("sequence").values("sequence").first() is not None


def _find_page_start(messages: QuerySet[Message], anchor_sequence: int) -> int:
    """Return the first sequence of the page that is centered on `anchor_sequence` and full."""
    sequences = messages.values_list("sequence", flat=True)
    newer_count = len(
        sequences.filter(sequence__gte=anchor_sequence).order_by("sequence")[: PAGE_SIZE // 2]
    )
    older_sequences = sequences.filter(sequence__lt=anchor_sequence).order_by("-sequence")
    return min(older_sequences[: PAGE_SIZE - newer_count], default=anchor_sequence)


def get_message_changes(*, project_id: UUID, user: User, since_revision: int) -> MessageChanges:
    revision = get_project_revision(project_id=project_id, user=user)
    messages = Message.objects.filter(project_id=project_id, revision__gt=since_revision)
    rows = list(messages.order_by("revision")[: MAX_CHANGE_COUNT + 1])
    # An app is ahead of the server only after the database was restored from a backup.
    if len(rows) > MAX_CHANGE_COUNT or since_revision > revision:
        return MessageChanges(messages=[], revision=revision, is_truncated=True)
    return MessageChanges(messages=load_messages(rows), revision=revision, is_truncated=False)
