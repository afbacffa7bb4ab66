from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import JSONParser, MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from projects.models import ChangeOrderState
from projects.selectors.change_orders import get_change_order, list_change_orders
from projects.serializers.change_orders import (
    ChangeOrderListSerializer,
    ChangeOrderSerializer,
    PostChangeOrderSerializer,
    RejectChangeOrderSerializer,
)
from projects.services.change_orders import decide_change_order, post_change_order
from projects.views.posts import POST_RESPONSES, handle_post


class ChangeOrderListView(APIView):
    parser_classes = (JSONParser, MultiPartParser)

    @extend_schema(operation_id="listChangeOrders", responses=ChangeOrderListSerializer)
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        change_orders = list_change_orders(project_id=project_id, user=request.user)
        return Response(ChangeOrderListSerializer(change_orders).data)

    @extend_schema(
        operation_id="postChangeOrder", request=PostChangeOrderSerializer, responses=POST_RESPONSES
    )
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        return handle_post(request, project_id, PostChangeOrderSerializer, post_change_order)


class ChangeOrderView(APIView):
    @extend_schema(operation_id="getChangeOrder", responses=ChangeOrderSerializer)
    def get(self, request: AuthenticatedRequest, change_order_id: UUID) -> Response:
        change_order = get_change_order(change_order_id=change_order_id, user=request.user)
        return Response(ChangeOrderSerializer(change_order).data)


class ApproveChangeOrderView(APIView):
    @extend_schema(operation_id="approveChangeOrder", request=None, responses=ChangeOrderSerializer)
    def post(self, request: AuthenticatedRequest, change_order_id: UUID) -> Response:
        change_order = decide_change_order(
            change_order_id=change_order_id, user=request.user, state=ChangeOrderState.APPROVED
        )
        return Response(ChangeOrderSerializer(change_order).data)


class RejectChangeOrderView(APIView):
    @extend_schema(
        operation_id="rejectChangeOrder",
        request=RejectChangeOrderSerializer,
        responses=ChangeOrderSerializer,
    )
    def post(self, request: AuthenticatedRequest, change_order_id: UUID) -> Response:
        fields = RejectChangeOrderSerializer.parse_input(request.data)
        change_order = decide_change_order(
            change_order_id=change_order_id,
            user=request.user,
            state=ChangeOrderState.REJECTED,
            **fields,
        )
        return Response(ChangeOrderSerializer(change_order).data)


class WithdrawChangeOrderView(APIView):
    @extend_schema(
        operation_id="withdrawChangeOrder", request=None, responses=ChangeOrderSerializer
    )
    def post(self, request: AuthenticatedRequest, change_order_id: UUID) -> Response:
        change_order = decide_change_order(
            change_order_id=change_order_id, user=request.user, state=ChangeOrderState.WITHDRAWN
        )
        return Response(ChangeOrderSerializer(change_order).data)
