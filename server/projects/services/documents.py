import mimetypes
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import PurePosixPath
from typing import BinaryIO

from core.errors import ErrorCode, InvalidField
from core.services.files import keep_staged_file, schedule_file_deletion, stage_file
from projects.models import Document, DocumentKind, Message, MessageType, PreviewState, Project
from projects.models.project import ALL_ROLES, TEAM_ROLES
from projects.previews.inspection import inspect_file
from projects.services.plans import allocate_plan_version, update_latest_version
from projects.services.posts import PostKey, PostResult, commit_post, precheck_post

UNKNOWN_MIME_TYPE = "application/octet-stream"
MESSAGE_TYPES_BY_KIND: dict[str, MessageType] = {
    DocumentKind.PHOTO: MessageType.PHOTO,
    DocumentKind.FILE: MessageType.FILE,
    DocumentKind.PLAN: MessageType.PLAN_UPDATE,
}


def upload_document(
    *,
    key: PostKey,
    kind: str,
    file: BinaryIO,
    file_name: str,
    body: str = "",
    plan_name: str = "",
) -> PostResult:
    roles = TEAM_ROLES if kind == DocumentKind.PLAN else ALL_ROLES
    if original := precheck_post(key, roles=roles):
        return original

    with stage_document(key=key, kind=kind, file=file, file_name=file_name) as document:

        def build_message(project: Project) -> Message:
            if kind == DocumentKind.PLAN:
                document.plan, document.version = allocate_plan_version(project, plan_name)
            save_staged_document(project, document)
            return Message(type=MESSAGE_TYPES_BY_KIND[kind], body=body, document=document)

        return commit_post(key, roles=roles, build_message=build_message)


@contextmanager
def stage_document(
    *, key: PostKey, kind: str | None = None, file: BinaryIO, file_name: str
) -> Iterator[Document]:
    """Store `file` and yield its unsaved document. Without `kind`, the content determines it."""
    file_info = inspect_file(file)
    has_preview = file_info.is_image or file_info.is_pdf
    if kind == DocumentKind.PHOTO and not file_info.is_image:
        raise InvalidField("file", "a photo must be an image", ErrorCode.PHOTO_INVALID)
    if kind == DocumentKind.PLAN and not has_preview:
        raise InvalidField(
            "file", "a plan must be a PDF or an image", ErrorCode.PLAN_TYPE_UNSUPPORTED
        )

    document = Document(
        project_id=key.project_id,
        uploader=key.sender,
        kind=kind or (DocumentKind.PHOTO if file_info.is_image else DocumentKind.FILE),
        file_name=file_name,
        mime_type=file_info.mime_type or _guess_mime_type(file_name),
        size_bytes=file.seek(0, os.SEEK_END),
        width=file_info.width,
        height=file_info.height,
        preview_state=PreviewState.PENDING if has_preview else PreviewState.UNAVAILABLE,
    )
    with stage_file(storage_key=document.content_key, content=file):
        yield document


def save_staged_document(project: Project, document: Document) -> None:
    document.save()
    keep_staged_file(storage_key=document.content_key)
    if document.plan:
        update_latest_version(project, document.plan)


def delete_document_if_unused(project: Project, document: Document) -> None:
    if document.messages.exists():
        return
    schedule_file_deletion(directories=[document.storage_directory])
    document.delete()
    if document.plan:
        update_latest_version(project, document.plan)


def _guess_mime_type(file_name: str) -> str:
    # Only the suffix is passed, because `guess_type` reads "#", "?" and "data:" as parts of a URL.
    mime_type, _ = mimetypes.guess_type(f"file{PurePosixPath(file_name).suffix}")
    return mime_type or UNKNOWN_MIME_TYPE
