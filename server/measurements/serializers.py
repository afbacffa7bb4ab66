from rest_framework import serializers

from core.serializers import Serializer


class MeasurementAuthorizationSerializer(Serializer):
    authorizationUrl = serializers.CharField(source="authorization_url")
    redirectUri = serializers.CharField(source="redirect_uri")


class MeasurementConnectionSerializer(Serializer):
    isConfigured = serializers.BooleanField(source="is_configured")
    isConnected = serializers.BooleanField(source="is_connected")
    connectedAt = serializers.DateTimeField(source="connected_at", allow_null=True)


class ConnectMeasurementSerializer(Serializer):
    code = serializers.CharField(max_length=4096)
    state = serializers.CharField(max_length=128)
