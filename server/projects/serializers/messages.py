from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode, InvalidField
from core.serializers import Serializer
from projects.models import MessageType, Role, SystemEventKind
from projects.serializers.change_orders import ChangeOrderSerializer
from projects.serializers.documents import DocumentSerializer
from projects.serializers.fields import (
    AmountField,
    BodyField,
    ClientTempIdField,
    QueryField,
    RevisionField,
)
from projects.serializers.measurement_links import MeasurementLinkSerializer


class SystemEventSerializer(Serializer):
    """What a system message reports. The message's sender is the actor."""

    kind = serializers.ChoiceField(SystemEventKind.choices)
    subjectUserId = serializers.UUIDField(source="subject_user_id", allow_null=True)
    role = serializers.ChoiceField(Role.choices, allow_null=True)
    changeOrderId = serializers.UUIDField(source="change_order_id", allow_null=True)
    number = serializers.IntegerField(allow_null=True)
    amount = AmountField(allow_null=True)
    currency = serializers.CharField(allow_null=True)
    actorName = serializers.CharField(source="actor_name", allow_null=True)


class MessageBaseSerializer(Serializer):
    id = serializers.UUIDField()
    sequence = serializers.IntegerField()
    senderId = serializers.UUIDField(source="sender_id", allow_null=True)
    type = serializers.ChoiceField(MessageType.choices)
    body = serializers.CharField()
    deleted = serializers.BooleanField()


class MessageQuoteSerializer(MessageBaseSerializer):
    title = serializers.CharField()


class MessageSerializer(MessageBaseSerializer):
    projectId = serializers.UUIDField(source="project_id")
    clientTempId = serializers.CharField(source="client_temp_id", allow_null=True)
    sentAt = serializers.DateTimeField(source="created_at")
    revision = serializers.IntegerField()
    document = DocumentSerializer(source="posted_document", allow_null=True)
    changeOrder = ChangeOrderSerializer(source="change_order", allow_null=True)
    measurementLink = MeasurementLinkSerializer(source="measurement_link", allow_null=True)
    replyTo = MessageQuoteSerializer(source="reply_to", allow_null=True)
    systemEvent = SystemEventSerializer(source="system_event", allow_null=True)


class MessagePreviewSerializer(MessageSerializer):
    senderName = serializers.CharField(source="sender_name", allow_null=True)


class MessagePageSerializer(Serializer):
    messages = MessageSerializer(many=True)
    hasOlderMessages = serializers.BooleanField(source="has_older_messages")
    hasNewerMessages = serializers.BooleanField(source="has_newer_messages")
    revision = serializers.IntegerField()


class MessageChangesSerializer(Serializer):
    messages = MessageSerializer(many=True)
    revision = serializers.IntegerField()
    isTruncated = serializers.BooleanField(source="is_truncated")


class MessageSearchPageSerializer(Serializer):
    results = MessagePreviewSerializer(many=True)
    nextCursor = serializers.CharField(source="next_cursor", allow_null=True)


class SendMessageSerializer(Serializer):
    clientTempId = ClientTempIdField()
    body = BodyField()
    replyToId = serializers.UUIDField(source="reply_to_id", required=False, allow_null=True)
    documentId = serializers.UUIDField(source="document_id", required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.get("body") and not attrs.get("document_id"):
            raise InvalidField("body", "body must not be blank without documentId", ErrorCode.BLANK)
        return attrs


class MessagePageQuerySerializer(Serializer):
    beforeSequence = RevisionField(source="before_sequence", required=False)
    afterSequence = RevisionField(source="after_sequence", required=False)
    anchorSequence = RevisionField(source="anchor_sequence", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) > 1:
            raise serializers.ValidationError(
                "beforeSequence, afterSequence and anchorSequence are mutually exclusive"
            )
        return attrs


class MessageChangesQuerySerializer(Serializer):
    sinceRevision = RevisionField(source="since_revision")


class MessageSearchQuerySerializer(Serializer):
    query = QueryField()
    projectId = serializers.UUIDField(source="project_id", required=False)
    cursor = serializers.UUIDField(required=False)
