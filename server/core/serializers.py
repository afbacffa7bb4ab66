"""The base serializer, input fields and response bodies that all apps use."""

from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode, ErrorType
from core.text import remove_format_characters


class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse_input(cls, data: Any, *, partial: bool = False) -> dict[str, Any]:
        """Return the validated `data`, keyed by each field's `source`."""
        serializer = cls(data=data, partial=partial)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class TextField(serializers.CharField):
    """Free text. An `optional` field may be missing, blank or null, and reads null as blank."""

    def __init__(self, *, optional: bool = False, **kwargs: Any) -> None:
        super().__init__(required=not optional, allow_blank=optional, allow_null=optional, **kwargs)

    def run_validation(self, *args: Any, **kwargs: Any) -> str:
        return super().run_validation(*args, **kwargs) or ""

    def to_internal_value(self, data: Any) -> str:
        # Multipart encoders send a line break as CRLF, which would count twice against max_length.
        return super().to_internal_value(data).replace("\r\n", "\n")


class SingleLineField(TextField):
    """A name or title: each run of whitespace, line breaks included, becomes one space."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return remove_format_characters(super().to_internal_value(data)).strip().lower()


class ErrorSerializer(Serializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorResponseSerializer(Serializer):
    def get_fields(self) -> dict[str, Any]:
        # A class attribute named `errors` would hide the property of the base class.
        return {
            "type": serializers.ChoiceField(ErrorType.choices),
            "errors": ErrorSerializer(many=True),
        }


class HealthSerializer(Serializer):
    status = serializers.CharField()
