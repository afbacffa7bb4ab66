from typing import Any

from rest_framework import serializers

from core.serializers import Serializer
from projects.models import Membership, Role
from projects.models.project import ASSIGNABLE_ROLES
from projects.serializers.fields import RevisionField


class MemberSerializer(Serializer):
    """Clients get no e-mail address but their own. People who left keep only their name."""

    userId = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="user.display_name")
    companyName = serializers.CharField(source="user.company_name")
    email = serializers.CharField(source="user.email", allow_null=True)
    avatarUrl = serializers.CharField(source="user.avatar_url", allow_null=True)
    role = serializers.ChoiceField(Role.choices)
    joinedAt = serializers.DateTimeField(source="joined_at")
    removedAt = serializers.DateTimeField(source="removed_at", allow_null=True)
    lastReadSequence = serializers.IntegerField(source="last_read_sequence")

    def to_representation(self, instance: Membership) -> dict[str, Any]:
        viewer: Membership = self.context["viewer"]
        member = super().to_representation(instance)
        if instance.removed_at:
            member.update(companyName="", email=None, avatarUrl=None)
        if viewer.role == Role.CLIENT and instance != viewer:
            member.update(email=None)
        return member


class ChangeRoleSerializer(Serializer):
    role = serializers.ChoiceField(ASSIGNABLE_ROLES)


class UpdateMembershipSerializer(Serializer):
    muted = serializers.BooleanField()
    lastReadSequence = RevisionField(source="last_read_sequence")
