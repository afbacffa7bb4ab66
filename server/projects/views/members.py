from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from projects.selectors.memberships import get_membership, list_members
from projects.serializers.members import (
    ChangeRoleSerializer,
    MemberSerializer,
    UpdateMembershipSerializer,
)
from projects.serializers.projects import ProjectSerializer
from projects.services.members import (
    change_member_role,
    leave_project,
    remove_member,
    update_membership,
)
from projects.views.projects import build_project_response


class MemberListView(APIView):
    @extend_schema(operation_id="listMembers", responses=MemberSerializer(many=True))
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        viewer = get_membership(project_id=project_id, user=request.user)
        members = list_members(project_id=project_id)
        return Response(MemberSerializer(members, many=True, context={"viewer": viewer}).data)


class MemberView(APIView):
    @extend_schema(
        operation_id="changeMemberRole", request=ChangeRoleSerializer, responses=MemberSerializer
    )
    def patch(self, request: AuthenticatedRequest, project_id: UUID, user_id: UUID) -> Response:
        fields = ChangeRoleSerializer.parse_input(request.data)
        member = change_member_role(
            project_id=project_id, user=request.user, member_id=user_id, **fields
        )
        viewer = get_membership(project_id=project_id, user=request.user)
        return Response(MemberSerializer(member, context={"viewer": viewer}).data)

    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: AuthenticatedRequest, project_id: UUID, user_id: UUID) -> Response:
        if user_id == request.user.id:
            leave_project(project_id=project_id, user=request.user)
        else:
            remove_member(project_id=project_id, user=request.user, member_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MembershipView(APIView):
    @extend_schema(
        operation_id="updateMembership",
        request=UpdateMembershipSerializer,
        responses=ProjectSerializer,
    )
    def patch(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        changes = UpdateMembershipSerializer.parse_input(request.data, partial=True)
        update_membership(project_id=project_id, user=request.user, **changes)
        return build_project_response(request, project_id)
