import asyncio
import posixpath
import re
from collections.abc import AsyncIterator
from typing import TYPE_CHECKING, Any, cast

from django.core.files.storage import FileSystemStorage, default_storage
from django.http import HttpResponseBase, HttpResponseRedirect, JsonResponse, StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiResponse
from rest_framework import status
from rest_framework.exceptions import APIException, NotFound
from rest_framework.request import Request

from core.database import release_database_connection
from core.errors import ErrorCode, format_client_error

if TYPE_CHECKING:
    from storages.backends.s3 import S3Storage

CHUNK_BYTES = 256 * 1024
RANGE_PATTERN = re.compile(r"bytes=(?:(\d{1,18})-(\d{0,18})|-(\d{1,18}))")

DOWNLOAD_RESPONSES: dict[Any, OpenApiResponse] = {
    (200, "*/*"): OpenApiResponse(OpenApiTypes.BINARY, "The whole file."),
    (206, "*/*"): OpenApiResponse(OpenApiTypes.BINARY, "The part that the Range header selects."),
    302: OpenApiResponse(description="A redirect to a signed URL on the object store."),
}


def build_jpeg_response(request: Request, *, storage_key: str) -> HttpResponseBase:
    """Serve an image that this server has encoded."""
    return build_download_response(
        request,
        storage_key=storage_key,
        file_name=posixpath.basename(storage_key),
        content_type="image/jpeg",
    )


def build_download_response(
    request: Request, *, storage_key: str, file_name: str, content_type: str
) -> HttpResponseBase:
    """Stream a stored file as an attachment, or redirect to it on an object store."""
    disposition = str(content_disposition_header(as_attachment=True, filename=file_name))
    if not isinstance(default_storage, FileSystemStorage):
        parameters = {
            "ResponseContentDisposition": disposition,
            "ResponseContentType": content_type,
        }
        url = cast("S3Storage", default_storage).url(storage_key, parameters=parameters)
        return HttpResponseRedirect(url)

    headers = {
        "Content-Type": content_type,
        "Content-Disposition": disposition,
        "Content-Security-Policy": "sandbox",
        "Accept-Ranges": "bytes",
    }
    return _stream_file(storage_key, request.headers.get("Range", ""), headers)


def _stream_file(storage_key: str, range_header: str, headers: dict[str, str]) -> HttpResponseBase:
    try:
        size = default_storage.size(storage_key)
    except FileNotFoundError:
        raise NotFound from None

    byte_range = _parse_range(range_header, size)
    if not byte_range:
        error = APIException(f"Range must start below {size}", ErrorCode.RANGE_NOT_SATISFIABLE)
        return JsonResponse(
            format_client_error(error),
            status=status.HTTP_416_REQUESTED_RANGE_NOT_SATISFIABLE,
            headers={"Content-Range": f"bytes */{size}"},
        )

    release_database_connection()
    response = StreamingHttpResponse(_read_chunks(storage_key, byte_range), headers=headers)
    response["Content-Length"] = len(byte_range)
    if RANGE_PATTERN.fullmatch(range_header):
        response.status_code = status.HTTP_206_PARTIAL_CONTENT
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{size}"
    return response


def _parse_range(header: str, size: int) -> range:
    """Return the offsets that `header` selects: all of them unless it is a single byte range."""
    match = RANGE_PATTERN.fullmatch(header)
    if not match:
        return range(size)
    first, last, suffix_length = match.groups()
    if suffix_length:
        return range(max(size - int(suffix_length), 0), size)
    return range(int(first), min(int(last) + 1, size) if last else size)


async def _read_chunks(storage_key: str, byte_range: range) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator into memory before it sends anything.
    with await asyncio.to_thread(default_storage.open, storage_key) as file:
        file.seek(byte_range.start)
        for offset in byte_range[::CHUNK_BYTES]:
            yield await asyncio.to_thread(file.read, min(CHUNK_BYTES, byte_range.stop - offset))
