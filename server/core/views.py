from pathlib import Path

from django.db import connection
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import format_client_error
from core.serializers import HealthSerializer, Serializer

ASSET_DIRECTORY = Path(__file__).parent / "assets"
ASSET_CONTENT_TYPES = {
    "inter.woff2": "font/woff2",
    "logo.png": "image/png",
    "page.css": "text/css",
}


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


@require_safe
@cache_control(public=True, max_age=24 * 3600)
def serve_asset(request: HttpRequest, name: str) -> HttpResponse:
    """Serve the few files of the pages and e-mails, so that deployment needs no static host."""
    if name not in ASSET_CONTENT_TYPES:
        raise Http404
    return HttpResponse((ASSET_DIRECTORY / name).read_bytes(), ASSET_CONTENT_TYPES[name])


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if request.path.startswith("/api/"):
        return JsonResponse(format_client_error(NotFound()), status=NotFound.status_code)
    return render(request, "core/not_found.html", status=NotFound.status_code)
