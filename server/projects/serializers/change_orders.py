from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode, InvalidField
from core.serializers import Serializer, SingleLineField, TextField
from core.uploads import FileNameField, UploadField
from projects.models import ChangeOrderState
from projects.models.change_order import MAX_DESCRIPTION_LENGTH, MAX_REASON_LENGTH, MAX_TITLE_LENGTH
from projects.serializers.documents import DocumentSerializer
from projects.serializers.fields import AmountField, ClientTempIdField


class ChangeOrderSerializer(Serializer):
    id = serializers.UUIDField()
    projectId = serializers.UUIDField(source="project_id")
    number = serializers.IntegerField()
    title = serializers.CharField()
    description = serializers.CharField()
    amount = AmountField()
    currency = serializers.CharField()
    documentId = serializers.UUIDField(source="document_id", allow_null=True)
    document = DocumentSerializer(allow_null=True)
    state = serializers.ChoiceField(ChangeOrderState.choices)
    createdBy = serializers.UUIDField(source="created_by_id", allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at")
    decidedBy = serializers.UUIDField(source="decided_by_id", allow_null=True)
    decidedByName = serializers.CharField(source="decided_by_name", allow_null=True)
    decidedAt = serializers.DateTimeField(source="decided_at", allow_null=True)
    reason = serializers.CharField()


class ChangeOrderListSerializer(Serializer):
    results = ChangeOrderSerializer(many=True)
    approvedTotal = AmountField(source="approved_total", max_digits=None)
    pendingTotal = AmountField(source="pending_total", max_digits=None)
    currency = serializers.CharField(allow_null=True)


class PostChangeOrderSerializer(Serializer):
    clientTempId = ClientTempIdField()
    title = SingleLineField(max_length=MAX_TITLE_LENGTH)
    description = TextField(max_length=MAX_DESCRIPTION_LENGTH, optional=True)
    amount = AmountField()
    currency = serializers.RegexField(r"^[A-Za-z]{3}$", max_length=3)
    file = UploadField(required=False)
    fileName = FileNameField(source="file_name", required=False)

    def validate_currency(self, value: str) -> str:
        return value.upper()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "file" in attrs and "file_name" not in attrs:
            raise InvalidField("fileName", "fileName is required with file", ErrorCode.REQUIRED)
        return attrs


class RejectChangeOrderSerializer(Serializer):
    reason = TextField(max_length=MAX_REASON_LENGTH, optional=True)
