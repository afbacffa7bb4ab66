from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from measurements.serializers import (
    ConnectMeasurementSerializer,
    MeasurementAuthorizationSerializer,
    MeasurementConnectionSerializer,
)
from measurements.services.connections import (
    connect_account,
    disconnect_account,
    get_connection_status,
    start_authorization,
)


class AuthorizationView(APIView):
    @extend_schema(
        operation_id="startMeasurementAuthorization",
        request=None,
        responses=MeasurementAuthorizationSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        authorization = start_authorization(user=request.user)
        return Response(MeasurementAuthorizationSerializer(authorization).data)


class ConnectionView(APIView):
    @extend_schema(
        operation_id="getMeasurementConnection", responses=MeasurementConnectionSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        connection_status = get_connection_status(user=request.user)
        return Response(MeasurementConnectionSerializer(connection_status).data)

    @extend_schema(
        operation_id="connectMeasurementAccount",
        request=ConnectMeasurementSerializer,
        responses=MeasurementConnectionSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        connect_account(user=request.user, **ConnectMeasurementSerializer.parse_input(request.data))
        return self.get(request)

    @extend_schema(operation_id="disconnectMeasurementAccount", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        disconnect_account(user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
