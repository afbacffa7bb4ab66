from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from accounts.models import User
from core.errors import Conflict, ErrorCode, InvalidField
from projects.models import Document, Message, MessageType, Project
from projects.models.project import ALL_ROLES
from projects.serializers.events import EventType
from projects.services.access import lock_project_as_member, require_active
from projects.services.documents import MESSAGE_TYPES_BY_KIND, delete_document_if_unused
from projects.services.message_log import mark_messages_changed
from projects.services.posts import PostKey, PostResult, commit_post


def send_message(
    *,
    key: PostKey,
    body: str = "",
    reply_to_id: UUID | None = None,
    document_id: UUID | None = None,
) -> PostResult:
    """Post a text or, with `document_id`, post an existing document again."""

    def build_message(project: Project) -> Message:
        message = Message(type=MessageType.TEXT, body=body)
        if reply_to_id:
            message.reply_to = _get_reply_target(project, reply_to_id)
        if document_id:
            message.document = _get_document(project, document_id)
            message.type = MESSAGE_TYPES_BY_KIND[message.document.kind]
        return message

    return commit_post(key, roles=ALL_ROLES, build_message=build_message)


@transaction.atomic
def delete_message(*, message_id: UUID, user: User) -> Message:
    message = get_object_or_404(Message, id=message_id)
    project, _ = lock_project_as_member(project_id=message.project_id, user=user)
    message.refresh_from_db()
    if message.type in (MessageType.SYSTEM, MessageType.CHANGE_ORDER):
        raise Conflict(f"type '{message.type}' cannot be deleted", ErrorCode.MESSAGE_NOT_DELETABLE)
    if message.sender_id != user.id:
        raise PermissionDenied("caller must be the sender of the message")
    if message.deleted:
        return message
    require_active(project)

    document, measurement_link = message.document, message.measurement_link
    message.deleted = True
    message.body = ""
    message.reply_to = message.document = message.measurement_link = None
    mark_messages_changed(project, [message], EventType.MESSAGE_DELETED)
    mark_messages_changed(project, message.replies.all())

    if document:
        delete_document_if_unused(project, document)
    if measurement_link and not measurement_link.messages.exists():
        measurement_link.delete()
    return message


def _get_reply_target(project: Project, message_id: UUID) -> Message:
    try:
        return project.messages.get(id=message_id)
    except Message.DoesNotExist:
        raise InvalidField(
            "replyToId",
            "replyToId is not a message of this project",
            ErrorCode.REPLY_TARGET_NOT_FOUND,
        ) from None


def _get_document(project: Project, document_id: UUID) -> Document:
    try:
        return project.documents.get(id=document_id)
    except Document.DoesNotExist:
        raise InvalidField(
            "documentId",
            "documentId is not a document of this project",
            ErrorCode.DOCUMENT_NOT_FOUND,
        ) from None
