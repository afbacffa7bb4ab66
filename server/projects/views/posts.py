"""What the views of all kinds of post have in common."""

from collections.abc import Callable
from uuid import UUID

from rest_framework.response import Response

from accounts.authentication import AuthenticatedRequest
from core.serializers import Serializer
from core.views.api import build_creation_response
from projects.serializers.messages import MessageSerializer
from projects.services.posts import PostKey, PostResult

POST_RESPONSES = {201: MessageSerializer, 200: MessageSerializer}


def handle_post(
    request: AuthenticatedRequest,
    project_id: UUID,
    serializer_class: type[Serializer],
    service: Callable[..., PostResult],
) -> Response:
    fields = serializer_class.parse_input(request.data)
    key = PostKey(project_id, request.user, fields.pop("client_temp_id"))
    result = service(key=key, **fields)
    return build_creation_response(MessageSerializer(result.message), is_created=result.is_created)
