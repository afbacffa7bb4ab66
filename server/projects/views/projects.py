from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.views.api import build_creation_response
from projects.models import ProjectStatus
from projects.selectors.projects import get_project_summary, list_project_summaries
from projects.serializers.projects import (
    CreateProjectSerializer,
    DeleteProjectQuerySerializer,
    ProjectSerializer,
    UpdateProjectSerializer,
)
from projects.services.projects import (
    create_project,
    delete_project,
    set_project_status,
    update_project,
)


def build_project_response(request: AuthenticatedRequest, project_id: UUID) -> Response:
    summary = get_project_summary(project_id=project_id, user=request.user)
    return Response(ProjectSerializer(summary).data)


class ProjectListView(APIView):
    @extend_schema(operation_id="listProjects", responses=ProjectSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        summaries = list_project_summaries(user=request.user)
        return Response(ProjectSerializer(summaries, many=True).data)

    @extend_schema(
        operation_id="createProject",
        request=CreateProjectSerializer,
        responses={201: ProjectSerializer, 200: ProjectSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        fields = CreateProjectSerializer.parse_input(request.data)
        project, is_created = create_project(user=request.user, **fields)
        summary = get_project_summary(project_id=project.id, user=request.user)
        return build_creation_response(ProjectSerializer(summary), is_created=is_created)


class ProjectView(APIView):
    @extend_schema(operation_id="getProject", responses=ProjectSerializer)
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        return build_project_response(request, project_id)

    @extend_schema(
        operation_id="updateProject", request=UpdateProjectSerializer, responses=ProjectSerializer
    )
    def patch(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        changes = UpdateProjectSerializer.parse_input(request.data, partial=True)
        update_project(project_id=project_id, user=request.user, changes=changes)
        return build_project_response(request, project_id)

    @extend_schema(
        operation_id="deleteProject",
        parameters=[DeleteProjectQuerySerializer],
        responses={204: None},
    )
    def delete(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        query = DeleteProjectQuerySerializer.parse_input(request.query_params)
        delete_project(project_id=project_id, user=request.user, **query)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ArchiveProjectView(APIView):
    @extend_schema(operation_id="archiveProject", request=None, responses=ProjectSerializer)
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        set_project_status(project_id=project_id, user=request.user, status=ProjectStatus.ARCHIVED)
        return build_project_response(request, project_id)


class UnarchiveProjectView(APIView):
    @extend_schema(operation_id="unarchiveProject", request=None, responses=ProjectSerializer)
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        set_project_status(project_id=project_id, user=request.user, status=ProjectStatus.ACTIVE)
        return build_project_response(request, project_id)
