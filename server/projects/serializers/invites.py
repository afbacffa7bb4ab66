from typing import Any

from rest_framework import serializers

from core.serializers import EmailField, Serializer
from projects.models import InviteState
from projects.models.project import ASSIGNABLE_ROLES

MAX_CODE_OR_TOKEN_LENGTH = 64


class InviteSerializer(Serializer):
    id = serializers.UUIDField()
    projectId = serializers.UUIDField(source="project_id")
    email = serializers.CharField(allow_null=True)
    code = serializers.CharField()
    url = serializers.CharField()
    role = serializers.ChoiceField(ASSIGNABLE_ROLES)
    state = serializers.ChoiceField(InviteState.choices)
    expiresAt = serializers.DateTimeField(source="expires_at")
    createdBy = serializers.UUIDField(source="created_by_id")


class InvitePreviewSerializer(Serializer):
    projectName = serializers.CharField(source="project.name")
    inviterName = serializers.CharField(source="created_by.display_name")
    role = serializers.ChoiceField(ASSIGNABLE_ROLES)


class CreateInviteSerializer(Serializer):
    role = serializers.ChoiceField(ASSIGNABLE_ROLES)
    email = EmailField(required=False, allow_null=True)


class PreviewInviteSerializer(Serializer):
    token = serializers.CharField(max_length=MAX_CODE_OR_TOKEN_LENGTH)


class AcceptInviteSerializer(Serializer):
    code = serializers.CharField(max_length=MAX_CODE_OR_TOKEN_LENGTH, required=False)
    token = serializers.CharField(max_length=MAX_CODE_OR_TOKEN_LENGTH, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if len(attrs) != 1:
            raise serializers.ValidationError("exactly one of code and token is required")
        return attrs
