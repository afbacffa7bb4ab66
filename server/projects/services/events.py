from collections.abc import Iterable
from uuid import UUID

from core.services.events import publish_event
from projects.selectors.memberships import list_member_ids
from projects.serializers.events import EventType, serialize_event


def publish_project_event(
    event_type: EventType,
    *,
    project_id: UUID,
    recipient_ids: Iterable[UUID] | None = None,
    **fields: object,
) -> None:
    """Send an event after commit to `recipient_ids`, by default to all current members."""
    if recipient_ids is None:
        recipient_ids = list_member_ids(project_id=project_id)
    event = serialize_event(event_type, project_id=project_id, **fields)
    publish_event(user_ids=recipient_ids, event=event)


def publish_typing(*, project_id: UUID, user_id: UUID) -> None:
    member_ids = set(list_member_ids(project_id=project_id))
    if user_id in member_ids:
        publish_project_event(
            EventType.TYPING,
            project_id=project_id,
            recipient_ids=member_ids - {user_id},
            user_id=user_id,
        )
