from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from projects.serializers.measurement_links import (
    MeasurementProjectPageSerializer,
    MeasurementProjectQuerySerializer,
    ShareMeasurementSerializer,
)
from projects.services.measurement_links import list_measurement_projects, share_measurement_project
from projects.views.posts import POST_RESPONSES, handle_post


class MeasurementProjectListView(APIView):
    @extend_schema(
        operation_id="listMeasurementProjects",
        parameters=[MeasurementProjectQuerySerializer],
        responses=MeasurementProjectPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        query = MeasurementProjectQuerySerializer.parse_input(request.query_params)
        page = list_measurement_projects(project_id=project_id, user=request.user, **query)
        return Response(MeasurementProjectPageSerializer(page).data)


class MeasurementLinkListView(APIView):
    @extend_schema(
        operation_id="shareMeasurementProject",
        request=ShareMeasurementSerializer,
        responses=POST_RESPONSES,
    )
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        return handle_post(
            request, project_id, ShareMeasurementSerializer, share_measurement_project
        )
