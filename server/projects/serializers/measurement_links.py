from rest_framework import serializers

from core.serializers import Serializer
from measurements.provider.projects import MAX_PROJECT_ID_LENGTH
from projects.serializers.fields import BodyField, ClientTempIdField, QueryField


class MeasurementLinkSerializer(Serializer):
    id = serializers.UUIDField()
    projectId = serializers.UUIDField(source="project_id")
    externalProjectId = serializers.CharField(source="external_project_id")
    name = serializers.CharField()
    modifiedAt = serializers.DateTimeField(source="modified_at")
    viewerUrl = serializers.CharField(source="viewer_url")
    sharedBy = serializers.UUIDField(source="shared_by_id", allow_null=True)
    isUpdated = serializers.BooleanField(source="is_updated")
    isDeleted = serializers.BooleanField(source="is_deleted")


class MeasurementProjectSerializer(Serializer):
    id = serializers.CharField(source="project.id")
    name = serializers.CharField(source="project.name")
    modifiedAt = serializers.DateTimeField(source="project.modified_at")
    isShared = serializers.BooleanField(source="is_shared")
    isUpdated = serializers.BooleanField(source="is_updated")


class MeasurementProjectPageSerializer(Serializer):
    results = MeasurementProjectSerializer(many=True)
    nextCursor = serializers.CharField(source="next_cursor", allow_null=True)


class MeasurementProjectQuerySerializer(Serializer):
    query = QueryField(required=False)
    cursor = serializers.CharField(max_length=2048, required=False)


class ShareMeasurementSerializer(Serializer):
    clientTempId = ClientTempIdField()
    externalProjectId = serializers.CharField(
        source="external_project_id", max_length=MAX_PROJECT_ID_LENGTH
    )
    body = BodyField()
