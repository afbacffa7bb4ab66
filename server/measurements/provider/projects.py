"""The provider's project requests and field names.

This is the module to adapt to a real provider's API; see docs/measurement-provider.md.
"""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import httpx2
from authlib.integrations.httpx_client import AsyncOAuth2Client
from django.conf import settings
from rest_framework import serializers

from core.serializers import Serializer, SingleLineField, TextField
from measurements.errors import TokenRejected

PAGE_SIZE = 50
MAX_PROJECT_ID_LENGTH = 255
DEFAULT_PROJECT_NAME = "Untitled project"


@dataclass(frozen=True)
class ExternalProject:
    id: str
    name: str
    modified_at: datetime
    viewer_url: str


@dataclass(frozen=True)
class ExternalProjectPage:
    projects: list[ExternalProject]
    next_cursor: str | None


class ProjectResponseSerializer(Serializer):
    id = serializers.CharField(max_length=MAX_PROJECT_ID_LENGTH)
    name = SingleLineField(optional=True)
    modifiedAt = serializers.DateTimeField()
    viewerUrl = TextField(optional=True)


class PageResponseSerializer(Serializer):
    projects = ProjectResponseSerializer(many=True)
    nextCursor = serializers.CharField(source="next_cursor", default=None, allow_null=True)


async def fetch_page(
    client: AsyncOAuth2Client, *, access_token: str, query: str, cursor: str
) -> ExternalProjectPage:
    """Fetch one page of the account's projects, newest first."""
    parameters = {"query": query, "cursor": cursor, "limit": str(PAGE_SIZE)}
    response = await _send_request(client, access_token, "/projects", parameters)
    page = PageResponseSerializer.parse_input(response.raise_for_status().json())
    projects = [_build_project(fields) for fields in page["projects"]]
    return ExternalProjectPage(projects, page["next_cursor"])


async def fetch_projects(
    client: AsyncOAuth2Client, *, access_token: str, project_ids: Iterable[str]
) -> list[ExternalProject]:
    """Fetch those of `project_ids` that exist in the account."""
    projects = await asyncio.gather(
        *(_fetch_project(client, access_token, project_id) for project_id in project_ids)
    )
    return [project for project in projects if project]


async def _fetch_project(
    client: AsyncOAuth2Client, access_token: str, project_id: str
) -> ExternalProject | None:
    # Dots are escaped too, so that the id ".." cannot address another path.
    path_segment = quote(project_id, safe="").replace(".", "%2E")
    response = await _send_request(client, access_token, f"/projects/{path_segment}", {})
    if response.status_code == HTTPStatus.NOT_FOUND:
        return None
    fields = ProjectResponseSerializer.parse_input(response.raise_for_status().json())
    return _build_project(fields)


def _build_project(fields: dict[str, Any]) -> ExternalProject:
    return ExternalProject(
        id=fields["id"],
        name=fields.get("name") or DEFAULT_PROJECT_NAME,
        modified_at=fields["modifiedAt"],
        viewer_url=fields.get("viewerUrl", ""),
    )


async def _send_request(
    client: AsyncOAuth2Client, access_token: str, path: str, parameters: dict[str, str]
) -> httpx2.Response:
    response = await client.request(
        "GET",
        settings.MEASUREMENT_PROVIDER["api_url"] + path,
        params={name: value for name, value in parameters.items() if value},
        headers={"Authorization": f"Bearer {access_token}", "Accept": "application/json"},
        # Authlib's own refresh is not coordinated between processes.
        withhold_token=True,
    )
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        raise TokenRejected
    return response
