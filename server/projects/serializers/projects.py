from rest_framework import serializers

from core.serializers import Serializer, SingleLineField, TextField
from projects.models import Role
from projects.models.project import (
    MAX_PROJECT_DESCRIPTION_LENGTH,
    MAX_PROJECT_NAME_LENGTH,
    MAX_SITE_ADDRESS_LENGTH,
    VISIBLE_STATUSES,
)
from projects.serializers.fields import ClientTempIdField
from projects.serializers.messages import MessagePreviewSerializer


class ProjectSerializer(Serializer):
    id = serializers.UUIDField(source="project.id")
    name = serializers.CharField(source="project.name")
    siteAddress = serializers.CharField(source="project.site_address")
    description = serializers.CharField(source="project.description")
    status = serializers.ChoiceField(VISIBLE_STATUSES, source="project.status")
    currency = serializers.CharField(source="project.currency", allow_null=True)
    createdAt = serializers.DateTimeField(source="project.created_at")
    lastActivityAt = serializers.DateTimeField(source="project.last_activity_at")
    revision = serializers.IntegerField(source="project.revision")
    ownerId = serializers.UUIDField(source="owner_id")
    lastMessage = MessagePreviewSerializer(source="last_message", allow_null=True)
    pendingChangeOrderCount = serializers.IntegerField(source="pending_change_order_count")
    role = serializers.ChoiceField(Role.choices, source="membership.role")
    muted = serializers.BooleanField(source="membership.muted")
    lastReadSequence = serializers.IntegerField(source="membership.last_read_sequence")
    unreadCount = serializers.IntegerField(source="unread_count")


class UpdateProjectSerializer(Serializer):
    name = SingleLineField(max_length=MAX_PROJECT_NAME_LENGTH)
    siteAddress = TextField(
        source="site_address", max_length=MAX_SITE_ADDRESS_LENGTH, optional=True
    )
    description = TextField(max_length=MAX_PROJECT_DESCRIPTION_LENGTH, optional=True)


class CreateProjectSerializer(UpdateProjectSerializer):
    clientTempId = ClientTempIdField()


class DeleteProjectQuerySerializer(Serializer):
    confirmationName = SingleLineField(source="confirmation_name")
