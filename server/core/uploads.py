"""Size limits of request bodies, and the serializer fields of an upload."""

import re
from pathlib import PurePosixPath
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers, status
from rest_framework.exceptions import APIException, ValidationError

from core.errors import ErrorCode

MAX_REQUEST_BYTES = 1024 * 1024
MAX_FILE_BYTES = 100 * 1024 * 1024
# Leaves room for the multipart boundaries and the longest caption and names beside the file.
MAX_UPLOAD_REQUEST_BYTES = MAX_FILE_BYTES + 32 * 1024

MAX_FILE_NAME_LENGTH = 255
MAX_EXTENSION_LENGTH = 16
# Path separators, control characters, and direction overrides that can disguise an extension.
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r"[/\\\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


class RequestTooLarge(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_detail = f"request body must be at most {MAX_REQUEST_BYTES} bytes"
    default_code = ErrorCode.REQUEST_TOO_LARGE


class FileTooLarge(RequestTooLarge):
    default_detail = f"file must be at most {MAX_FILE_BYTES} bytes"
    default_code = ErrorCode.FILE_TOO_LARGE


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_empty_file=True, **kwargs)

    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        if file.size == 0:
            raise ValidationError("file must not be empty", ErrorCode.FILE_EMPTY)
        if file.size > MAX_FILE_BYTES:
            raise FileTooLarge
        return file


class FileNameField(serializers.CharField):
    """A file's display name. A long name is shortened and keeps its extension."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=1024, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        name = UNSAFE_FILE_NAME_CHARACTERS.sub("_", super().to_internal_value(data))
        if len(name) <= MAX_FILE_NAME_LENGTH:
            return name
        extension = PurePosixPath(name).suffix[:MAX_EXTENSION_LENGTH]
        return name[: MAX_FILE_NAME_LENGTH - len(extension)] + extension
