from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from rest_framework.exceptions import NotFound

from core.errors import Conflict
from projects.services.invite_acceptance import preview_invite


@require_safe
@never_cache
def render_invite_page(request: HttpRequest, token: str) -> HttpResponse:
    try:
        invite = preview_invite(token=token)
    except (NotFound, Conflict) as error:
        context = {"error_code": error.get_codes()}
        return render(request, "projects/invite_unusable.html", context, status=error.status_code)
    return render(request, "projects/invite.html", {"invite": invite, **_get_store_urls()})


@require_safe
def render_project_page(request: HttpRequest, project_id: UUID) -> HttpResponse:
    """Lead from an e-mail into the app, because mail programs drop links to custom schemes."""
    return render(request, "projects/project.html", {"project_id": project_id, **_get_store_urls()})


def _get_store_urls() -> dict[str, str]:
    return {"app_store_url": settings.APP_STORE_URL, "play_store_url": settings.PLAY_STORE_URL}
