from rest_framework import serializers

from accounts.models import (
    MAX_NAME_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    SignInProvider,
)
from core.serializers import EmailField, Serializer, SingleLineField

MAX_TOKEN_LENGTH = 8192


class UserSerializer(Serializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    displayName = serializers.CharField(source="display_name")
    companyName = serializers.CharField(source="company_name")
    avatarUrl = serializers.CharField(source="avatar_url", allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at")
    notifyMessages = serializers.BooleanField(source="notify_messages")
    notifyChangeOrders = serializers.BooleanField(source="notify_change_orders")
    notifyPlanUpdates = serializers.BooleanField(source="notify_plan_updates")


class AccessTokenSerializer(Serializer):
    accessToken = serializers.CharField(source="access_token")


class AuthResultSerializer(AccessTokenSerializer):
    refreshToken = serializers.CharField(source="refresh_token")
    user = UserSerializer()


class SignUpSerializer(Serializer):
    email = EmailField()
    password = serializers.CharField(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False
    )
    displayName = SingleLineField(source="display_name", max_length=MAX_NAME_LENGTH)
    companyName = SingleLineField(source="company_name", max_length=MAX_NAME_LENGTH, optional=True)


class SignInSerializer(Serializer):
    email = EmailField()
    password = serializers.CharField(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class PlatformSignInSerializer(Serializer):
    provider = serializers.ChoiceField(SignInProvider.choices)
    idToken = serializers.CharField(source="id_token", max_length=MAX_TOKEN_LENGTH)
    displayName = SingleLineField(source="display_name", max_length=MAX_NAME_LENGTH, optional=True)


class RefreshSerializer(Serializer):
    refreshToken = serializers.CharField(source="refresh_token", max_length=MAX_TOKEN_LENGTH)


class PasswordResetSerializer(Serializer):
    email = EmailField()
