from pathlib import Path

from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from rest_framework.exceptions import NotFound

from core.errors import format_client_error

ASSET_DIRECTORY = Path(__file__).parents[1] / "assets"
ASSET_CONTENT_TYPES = {
    "inter.woff2": "font/woff2",
    "logo.png": "image/png",
    "page.css": "text/css",
}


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
