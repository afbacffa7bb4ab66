from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError
from drf_standardized_errors.handler import ExceptionHandler
from rest_framework.exceptions import ParseError

from core.database import discard_broken_connections
from core.errors import ServiceUnavailable


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        # On 503 the app pauses its outbox, whereas a 500 uses up one of a message's attempts.
        if isinstance(exc, OperationalError | InterfaceError):
            discard_broken_connections()
            return ServiceUnavailable("database is unavailable")
        if isinstance(exc, SuspiciousOperation | RecursionError):
            return ParseError("request has too many, too large or too deeply nested fields")
        return super().convert_known_exceptions(exc)
