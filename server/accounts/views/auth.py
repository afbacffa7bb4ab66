from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import (
    AccessTokenSerializer,
    AuthResultSerializer,
    PasswordResetSerializer,
    PlatformSignInSerializer,
    RefreshSerializer,
    SignInSerializer,
    SignUpSerializer,
)
from accounts.services.password_reset import request_password_reset
from accounts.services.platform_sign_in import sign_in_with_platform
from accounts.services.sessions import end_session, refresh_access_token, sign_in, start_session
from accounts.services.users import create_user
from core.client_address import get_client_address
from core.views.api import PublicAPIView


class SignUpView(PublicAPIView):
    @extend_schema(
        operation_id="signUp", request=SignUpSerializer, responses={201: AuthResultSerializer}
    )
    def post(self, request: Request) -> Response:
        fields = SignUpSerializer.parse_input(request.data)
        user = create_user(client_address=get_client_address(request), **fields)
        result = start_session(user=user)
        return Response(AuthResultSerializer(result).data, status.HTTP_201_CREATED)


class SignInView(PublicAPIView):
    @extend_schema(operation_id="signIn", request=SignInSerializer, responses=AuthResultSerializer)
    def post(self, request: Request) -> Response:
        fields = SignInSerializer.parse_input(request.data)
        result = sign_in(client_address=get_client_address(request), **fields)
        return Response(AuthResultSerializer(result).data)


class PlatformSignInView(PublicAPIView):
    @extend_schema(
        operation_id="signInWithPlatform",
        request=PlatformSignInSerializer,
        responses=AuthResultSerializer,
    )
    def post(self, request: Request) -> Response:
        fields = PlatformSignInSerializer.parse_input(request.data)
        result = sign_in_with_platform(client_address=get_client_address(request), **fields)
        return Response(AuthResultSerializer(result).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshSerializer,
        responses=AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        access_token = refresh_access_token(**RefreshSerializer.parse_input(request.data))
        return Response(AccessTokenSerializer({"access_token": access_token}).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        end_session(session=request.auth)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicAPIView):
    @extend_schema(
        operation_id="requestPasswordReset", request=PasswordResetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        fields = PasswordResetSerializer.parse_input(request.data)
        request_password_reset(client_address=get_client_address(request), **fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
