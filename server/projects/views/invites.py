from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.client_address import get_client_address
from core.views.api import PublicAPIView, build_creation_response
from projects.serializers.invites import (
    AcceptInviteSerializer,
    CreateInviteSerializer,
    InvitePreviewSerializer,
    InviteSerializer,
    PreviewInviteSerializer,
)
from projects.serializers.projects import ProjectSerializer
from projects.services.invite_acceptance import (
    accept_invite_code,
    accept_invite_token,
    preview_invite,
)
from projects.services.invites import create_invite, list_pending_invites, revoke_invite
from projects.views.projects import build_project_response


class InviteListView(APIView):
    @extend_schema(operation_id="listInvites", responses=InviteSerializer(many=True))
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        invites = list_pending_invites(project_id=project_id, user=request.user)
        return Response(InviteSerializer(invites, many=True).data)

    @extend_schema(
        operation_id="createInvite",
        request=CreateInviteSerializer,
        responses={201: InviteSerializer, 200: InviteSerializer},
    )
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        fields = CreateInviteSerializer.parse_input(request.data)
        invite, is_created = create_invite(project_id=project_id, user=request.user, **fields)
        return build_creation_response(InviteSerializer(invite), is_created=is_created)


class InviteView(APIView):
    @extend_schema(operation_id="revokeInvite", responses={204: None})
    def delete(self, request: AuthenticatedRequest, invite_id: UUID) -> Response:
        revoke_invite(invite_id=invite_id, user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class AcceptInviteView(APIView):
    @extend_schema(
        operation_id="acceptInvite", request=AcceptInviteSerializer, responses=ProjectSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = AcceptInviteSerializer.parse_input(request.data)
        if "token" in fields:
            project_id = accept_invite_token(user=request.user, **fields)
        else:
            project_id = accept_invite_code(
                user=request.user, client_address=get_client_address(request), **fields
            )
        return build_project_response(request, project_id)


class PreviewInviteView(PublicAPIView):
    @extend_schema(
        operation_id="previewInvite",
        request=PreviewInviteSerializer,
        responses=InvitePreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        invite = preview_invite(**PreviewInviteSerializer.parse_input(request.data))
        return Response(InvitePreviewSerializer(invite).data)
