from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from projects.selectors.messages import get_message_changes, get_message_page
from projects.selectors.search import search_messages
from projects.serializers.messages import (
    MessageChangesQuerySerializer,
    MessageChangesSerializer,
    MessagePageQuerySerializer,
    MessagePageSerializer,
    MessageSearchPageSerializer,
    MessageSearchQuerySerializer,
    MessageSerializer,
    SendMessageSerializer,
)
from projects.services.messages import delete_message, send_message
from projects.views.posts import POST_RESPONSES, handle_post


class MessageListView(APIView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessagePageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        query = MessagePageQuerySerializer.parse_input(request.query_params)
        page = get_message_page(project_id=project_id, user=request.user, **query)
        return Response(MessagePageSerializer(page).data)

    @extend_schema(
        operation_id="sendMessage", request=SendMessageSerializer, responses=POST_RESPONSES
    )
    def post(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        return handle_post(request, project_id, SendMessageSerializer, send_message)


class MessageChangesView(APIView):
    @extend_schema(
        operation_id="listMessageChanges",
        parameters=[MessageChangesQuerySerializer],
        responses=MessageChangesSerializer,
    )
    def get(self, request: AuthenticatedRequest, project_id: UUID) -> Response:
        query = MessageChangesQuerySerializer.parse_input(request.query_params)
        changes = get_message_changes(project_id=project_id, user=request.user, **query)
        return Response(MessageChangesSerializer(changes).data)


class MessageSearchView(APIView):
    @extend_schema(
        operation_id="searchMessages",
        parameters=[MessageSearchQuerySerializer],
        responses=MessageSearchPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = MessageSearchQuerySerializer.parse_input(request.query_params)
        page = search_messages(user=request.user, **query)
        return Response(MessageSearchPageSerializer(page).data)


class MessageView(APIView):
    @extend_schema(operation_id="deleteMessage", responses={200: MessageSerializer})
    def delete(self, request: AuthenticatedRequest, message_id: UUID) -> Response:
        message = delete_message(message_id=message_id, user=request.user)
        return Response(MessageSerializer(message).data)
