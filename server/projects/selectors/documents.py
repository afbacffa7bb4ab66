"""The Documents tab. Each item is the oldest remaining message that shows a document or link."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import Exists, F, OuterRef, QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from projects.models import AttachmentType, Document, Message, Plan
from projects.models.message import HAS_ATTACHMENT
from projects.selectors.memberships import get_membership, select_project_ids
from projects.selectors.messages import PAGE_SIZE, CursorPage, load_messages
from projects.selectors.search import filter_by_text


def get_document(*, document_id: UUID, user: User) -> Document:
    return get_object_or_404(Document, id=document_id, project__in=select_project_ids(user=user))


def list_documents(
    *,
    project_id: UUID,
    user: User,
    attachment_type: str | None = None,
    query: str = "",
    cursor: str | None = None,
) -> CursorPage:
    """Return a page, newest first. `cursor` is the sequence of the previous page's last item."""
    get_membership(project_id=project_id, user=user)
    messages = _select_items(project_id)
    if attachment_type == AttachmentType.MEASUREMENT:
        messages = messages.filter(measurement_link__project_id=project_id)
    elif attachment_type == AttachmentType.PLAN:
        plans = Plan.objects.filter(project_id=project_id)
        # With a subquery instead of literal ids, the planner scans every project's attachments.
        latest_document_ids = list(plans.values_list("latest_document_id", flat=True))
        messages = messages.filter(document__in=latest_document_ids)
    elif attachment_type:
        messages = messages.filter(document__project_id=project_id, document__kind=attachment_type)
    else:
        outdated_versions = Document.objects.filter(
            plan__project_id=project_id, version__lt=F("plan__latest_version")
        )
        messages = messages.exclude(document__in=outdated_versions)
    if query:
        messages = filter_by_text(messages, query)
    if cursor:
        messages = messages.filter(sequence__lt=int(cursor))

    rows = list(messages.order_by("-sequence")[: PAGE_SIZE + 1])
    next_cursor = str(rows[PAGE_SIZE - 1].sequence) if len(rows) > PAGE_SIZE else None
    return CursorPage(_load_items(rows[:PAGE_SIZE]), next_cursor)


def list_document_versions(*, document_id: UUID, user: User) -> list[Message]:
    """Return a plan's versions, newest first. Any other document is its own only version."""
    document = get_document(document_id=document_id, user=user)
    messages = _select_items(document.project_id)
    if document.plan_id is None:
        return _load_items(messages.filter(document=document))
    return _load_items(
        messages.filter(document__plan_id=document.plan_id).order_by("-document__version")
    )


def _select_items(project_id: UUID) -> QuerySet[Message]:
    older_messages = Message.objects.filter(sequence__lt=OuterRef("sequence"))
    return Message.objects.filter(
        HAS_ATTACHMENT,
        ~Exists(older_messages.filter(document=OuterRef("document"))),
        ~Exists(older_messages.filter(measurement_link=OuterRef("measurement_link"))),
        project_id=project_id,
    )


def _load_items(rows: Iterable[Message]) -> list[Message]:
    # An attachment can be deleted between the query of `rows` and its own.
    return [item for item in load_messages(rows) if item.document or item.measurement_link]
