"""The frames of the WebSocket, in both directions."""

from typing import Any

from django.db.models import TextChoices
from rest_framework import serializers

from core.serializers import Serializer
from projects.serializers.messages import MessageSerializer


class EventType(TextChoices):
    MESSAGE_CREATED = "message.created"
    MESSAGE_UPDATED = "message.updated"
    MESSAGE_DELETED = "message.deleted"
    CHANGE_ORDER_UPDATED = "changeOrder.updated"
    PROJECT_UPDATED = "project.updated"
    INVITE_CHANGED = "invite.changed"
    MEMBERSHIP_READ = "membership.read"
    TYPING = "typing"
    PONG = "pong"


class PongEventSerializer(Serializer):
    type = serializers.CharField()


class ProjectEventSerializer(Serializer):
    type = serializers.CharField()
    projectId = serializers.UUIDField(source="project_id")


class MessageEventSerializer(ProjectEventSerializer):
    message = MessageSerializer()


class TypingEventSerializer(ProjectEventSerializer):
    userId = serializers.UUIDField(source="user_id")


class MembershipReadEventSerializer(ProjectEventSerializer):
    userId = serializers.UUIDField(source="user_id")
    lastReadSequence = serializers.IntegerField(source="last_read_sequence")


EVENT_SERIALIZERS: dict[EventType, type[Serializer]] = {
    EventType.MESSAGE_CREATED: MessageEventSerializer,
    EventType.MESSAGE_UPDATED: MessageEventSerializer,
    EventType.MESSAGE_DELETED: MessageEventSerializer,
    EventType.CHANGE_ORDER_UPDATED: MessageEventSerializer,
    EventType.PROJECT_UPDATED: ProjectEventSerializer,
    EventType.INVITE_CHANGED: ProjectEventSerializer,
    EventType.MEMBERSHIP_READ: MembershipReadEventSerializer,
    EventType.TYPING: TypingEventSerializer,
    EventType.PONG: PongEventSerializer,
}


def serialize_event(event_type: EventType, **fields: object) -> dict[str, Any]:
    return EVENT_SERIALIZERS[event_type]({"type": event_type, **fields}).data


class ClientFrameSerializer(Serializer):
    type = serializers.ChoiceField(["ping", "typing"])
    projectId = serializers.UUIDField(source="project_id", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] == "typing" and "project_id" not in attrs:
            raise serializers.ValidationError("projectId is required in a typing frame")
        return attrs
