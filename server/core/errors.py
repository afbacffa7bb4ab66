from django.db.models import TextChoices
from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed, ValidationError


class ErrorType(TextChoices):
    VALIDATION_ERROR = "validation_error"
    CLIENT_ERROR = "client_error"
    SERVER_ERROR = "server_error"


class ErrorCode(TextChoices):
    # Django REST framework's field errors
    BLANK = "blank"
    INVALID = "invalid"
    INVALID_CHOICE = "invalid_choice"
    MAX_DECIMAL_PLACES = "max_decimal_places"
    MAX_DIGITS = "max_digits"
    MAX_LENGTH = "max_length"
    MAX_STRING_LENGTH = "max_string_length"
    MAX_VALUE = "max_value"
    MAX_WHOLE_DIGITS = "max_whole_digits"
    MIN_LENGTH = "min_length"
    MIN_VALUE = "min_value"
    NULL = "null"
    NULL_CHARACTERS_NOT_ALLOWED = "null_characters_not_allowed"
    REQUIRED = "required"
    SURROGATE_CHARACTERS_NOT_ALLOWED = "surrogate_characters_not_allowed"

    # Any request
    ERROR = "error"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    NOT_AUTHENTICATED = "not_authenticated"
    NOT_FOUND = "not_found"
    PARSE_ERROR = "parse_error"
    PERMISSION_DENIED = "permission_denied"
    RANGE_NOT_SATISFIABLE = "range_not_satisfiable"
    REQUEST_TOO_LARGE = "request_too_large"
    SERVICE_UNAVAILABLE = "service_unavailable"
    THROTTLED = "throttled"
    TOKEN_NOT_VALID = "token_not_valid"
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type"

    # Accounts
    EMAIL_TAKEN = "email_taken"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_ID_TOKEN = "invalid_id_token"
    PASSWORD_ENTIRELY_NUMERIC = "password_entirely_numeric"
    PASSWORD_TOO_COMMON = "password_too_common"
    PASSWORD_TOO_SIMILAR = "password_too_similar"

    # Projects and invites
    ALREADY_MEMBER = "already_member"
    CONFIRMATION_NAME_MISMATCH = "confirmation_name_mismatch"
    INVITE_EXPIRED = "invite_expired"
    INVITE_NOT_FOUND = "invite_not_found"
    INVITE_REVOKED = "invite_revoked"
    INVITE_USED = "invite_used"
    PROJECT_ARCHIVED = "project_archived"

    # Messages, documents and change orders
    CHANGE_ORDER_NOT_PENDING = "change_order_not_pending"
    CURRENCY_MISMATCH = "currency_mismatch"
    DOCUMENT_NOT_FOUND = "document_not_found"
    FILE_EMPTY = "file_empty"
    FILE_TOO_LARGE = "file_too_large"
    MESSAGE_NOT_DELETABLE = "message_not_deletable"
    PHOTO_INVALID = "photo_invalid"
    PLAN_TYPE_UNSUPPORTED = "plan_type_unsupported"
    REPLY_TARGET_NOT_FOUND = "reply_target_not_found"

    # Measurements
    MEASUREMENT_NOT_CONFIGURED = "measurement_not_configured"
    MEASUREMENT_NOT_CONNECTED = "measurement_not_connected"
    MEASUREMENT_PROJECT_NOT_FOUND = "measurement_project_not_found"
    MEASUREMENT_STATE_INVALID = "measurement_state_invalid"
    MEASUREMENT_TOKEN_REJECTED = "measurement_token_rejected"
    MEASUREMENT_UNREACHABLE = "measurement_unreachable"
    MEASUREMENT_VIEWER_URL_INVALID = "measurement_viewer_url_invalid"


class InvalidField(ValidationError):
    """A 400 whose `attr` is `field_name`, so that the app can show it beside that field."""

    def __init__(self, field_name: str, detail: str, code: ErrorCode) -> None:
        super().__init__({field_name: [detail]}, code=code)


class TokenNotValid(AuthenticationFailed):
    default_detail = "token is invalid or expired, or its session has ended"
    default_code = ErrorCode.TOKEN_NOT_VALID


class Conflict(APIException):
    """The current state of the resource forbids the write."""

    status_code = status.HTTP_409_CONFLICT


class ServiceUnavailable(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = ErrorCode.SERVICE_UNAVAILABLE


def format_client_error(error: APIException) -> dict[str, object]:
    """Return the response body for an error that bypasses the API's exception handler."""
    return {
        "type": ErrorType.CLIENT_ERROR,
        "errors": [{"code": error.get_codes(), "detail": error.detail, "attr": None}],
    }
