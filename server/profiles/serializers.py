from rest_framework import serializers

from accounts.models import MAX_DEVICE_TOKEN_LENGTH, MAX_NAME_LENGTH, DevicePlatform
from core.serializers import Serializer, SingleLineField
from core.uploads import UploadField


class UpdateProfileSerializer(Serializer):
    displayName = SingleLineField(source="display_name", max_length=MAX_NAME_LENGTH)
    companyName = SingleLineField(source="company_name", max_length=MAX_NAME_LENGTH, optional=True)
    notifyMessages = serializers.BooleanField(source="notify_messages")
    notifyChangeOrders = serializers.BooleanField(source="notify_change_orders")
    notifyPlanUpdates = serializers.BooleanField(source="notify_plan_updates")


class AvatarSerializer(Serializer):
    file = UploadField()


class DeviceTokenSerializer(Serializer):
    token = serializers.CharField(max_length=MAX_DEVICE_TOKEN_LENGTH)
    platform = serializers.ChoiceField(DevicePlatform.choices)


class OwnedProjectSerializer(Serializer):
    id = serializers.UUIDField(source="project.id")
    name = serializers.CharField(source="project.name")
    newOwnerName = serializers.CharField(source="successor.user.display_name", allow_null=True)


class DeletionPreviewSerializer(Serializer):
    ownedProjects = OwnedProjectSerializer(source="transfers", many=True)
