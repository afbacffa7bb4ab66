from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode, InvalidField
from core.serializers import Serializer, SingleLineField
from core.uploads import FileNameField, UploadField
from projects.models import AttachmentType, DocumentKind, PreviewState
from projects.models.document import MAX_PLAN_NAME_LENGTH
from projects.serializers.fields import BodyField, ClientTempIdField, QueryField
from projects.serializers.measurement_links import MeasurementLinkSerializer


class DocumentSerializer(Serializer):
    id = serializers.UUIDField()
    projectId = serializers.UUIDField(source="project_id")
    uploaderId = serializers.UUIDField(source="uploader_id", allow_null=True)
    kind = serializers.ChoiceField(DocumentKind.choices)
    fileName = serializers.CharField(source="file_name")
    mimeType = serializers.CharField(source="mime_type")
    sizeBytes = serializers.IntegerField(source="size_bytes")
    createdAt = serializers.DateTimeField(source="created_at")
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
    previewState = serializers.ChoiceField(PreviewState.choices, source="preview_state")
    pageCount = serializers.IntegerField(source="page_count", allow_null=True)
    totalPageCount = serializers.IntegerField(source="total_page_count", allow_null=True)
    planName = serializers.CharField(source="plan.name", allow_null=True)
    version = serializers.IntegerField(allow_null=True)
    latestVersion = serializers.IntegerField(source="plan.latest_version", allow_null=True)
    latestDocumentId = serializers.UUIDField(source="plan.latest_document_id", allow_null=True)


class DocumentListItemSerializer(Serializer):
    type = serializers.ChoiceField(AttachmentType.choices, source="attachment_type")
    messageId = serializers.UUIDField(source="id")
    messageSequence = serializers.IntegerField(source="sequence")
    senderId = serializers.UUIDField(source="sender_id", allow_null=True)
    sentAt = serializers.DateTimeField(source="created_at")
    body = serializers.CharField()
    document = DocumentSerializer(allow_null=True)
    measurementLink = MeasurementLinkSerializer(source="measurement_link", allow_null=True)
    nextVersion = serializers.IntegerField(source="document.plan.next_version", allow_null=True)


class DocumentPageSerializer(Serializer):
    results = DocumentListItemSerializer(many=True)
    nextCursor = serializers.CharField(source="next_cursor", allow_null=True)


class DocumentListQuerySerializer(Serializer):
    type = serializers.ChoiceField(AttachmentType.choices, source="attachment_type", required=False)
    query = QueryField(required=False)
    cursor = serializers.RegexField(r"^[0-9]{1,16}$", required=False)


class UploadDocumentSerializer(Serializer):
    clientTempId = ClientTempIdField()
    kind = serializers.ChoiceField(DocumentKind.choices)
    file = UploadField()
    fileName = FileNameField(source="file_name")
    body = BodyField()
    planName = SingleLineField(source="plan_name", max_length=MAX_PLAN_NAME_LENGTH, optional=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == DocumentKind.PLAN and not attrs.get("plan_name"):
            raise InvalidField("planName", "planName is required for a plan", ErrorCode.REQUIRED)
        return attrs
