import logging
import shutil
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from core.database import release_database_connection
from core.services.after_commit import enqueue_task
from core.services.files import schedule_file_deletion
from projects import tasks
from projects.models import Document, Message, PreviewState
from projects.previews.rendering import (
    PreviewUnavailable,
    RenderedPreviews,
    RenderingInterrupted,
    render_previews,
)
from projects.services.access import lock_project
from projects.services.message_log import mark_messages_changed

logger = logging.getLogger(__name__)


def create_previews(*, document_id: UUID) -> None:
    """Render and store a document's thumbnail and pages, unless another worker is doing so."""
    unclaimed_documents = _select_unclaimed_documents().filter(id=document_id)
    document = unclaimed_documents.first()
    if document is None or not unclaimed_documents.update(preview_started_at=timezone.now()):
        return

    release_database_connection()
    try:
        previews = _render_to_storage(document)
    except RenderingInterrupted as error:
        logger.warning("Preview of document %s will be retried: %s", document_id, error)
        Document.objects.filter(id=document_id).update(preview_started_at=None)
    except PreviewUnavailable as error:
        logger.warning("Document %s has no preview: %s", document_id, error)
        _record_result(document, preview_state=PreviewState.UNAVAILABLE)
    else:
        _record_result(
            document,
            preview_state=PreviewState.READY,
            page_count=len(previews.page_paths),
            total_page_count=previews.total_page_count,
            width=document.width or previews.width,
            height=document.height or previews.height,
        )


def enqueue_pending_previews() -> None:
    for document_id in _select_unclaimed_documents().values_list("id", flat=True):
        enqueue_task(tasks.create_previews, document_id)


def _select_unclaimed_documents() -> QuerySet[Document]:
    return Document.objects.filter(preview_state=PreviewState.PENDING).exclude(
        preview_started_at__gt=timezone.now() - settings.PREVIEW_RETRY_DELAY
    )


def _render_to_storage(document: Document) -> RenderedPreviews:
    with TemporaryDirectory() as directory:
        source_path = Path(directory, "source")
        with default_storage.open(document.content_key) as content, source_path.open("wb") as copy:
            shutil.copyfileobj(content, copy)
        previews = render_previews(source_path=source_path, output_directory=Path(directory))

        _store_image(document.thumbnail_key, previews.thumbnail_path)
        for page_number, page_path in enumerate(previews.page_paths, start=1):
            _store_image(document.get_page_key(page_number), page_path)
    return previews


def _store_image(storage_key: str, path: Path) -> None:
    with path.open("rb") as image:
        default_storage.save(storage_key, image)


@transaction.atomic
def _record_result(document: Document, **fields: object) -> None:
    project = lock_project(project_id=document.project_id)
    if project and Document.objects.filter(id=document.id).update(**fields):
        mark_messages_changed(project, Message.objects.filter(document_id=document.id))
    else:
        # The document was deleted while it was being rendered.
        schedule_file_deletion(directories=[document.storage_directory])
