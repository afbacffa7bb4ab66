from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import HealthSerializer, Serializer


class PublicAPIView(APIView):
    authentication_classes = ()
    permission_classes = ()

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header, Django REST framework turns a 401 into a 403.
        return "Bearer"


def build_creation_response(serializer: Serializer, *, is_created: bool) -> Response:
    """Answer 201 for a new resource, and 200 for a request that found it existing."""
    return Response(serializer.data, status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
