from rest_framework import status
from rest_framework.exceptions import APIException

from core.errors import ErrorCode


class MeasurementError(APIException):
    # Never 401, which the app would take for the end of its own session.
    status_code = status.HTTP_424_FAILED_DEPENDENCY


class ProviderNotConfigured(MeasurementError):
    default_detail = "this server has no measurement provider"
    default_code = ErrorCode.MEASUREMENT_NOT_CONFIGURED


class NotConnected(MeasurementError):
    default_detail = "user has no measurement connection"
    default_code = ErrorCode.MEASUREMENT_NOT_CONNECTED


class TokenRejected(MeasurementError):
    default_detail = "measurement provider rejected the authorization"
    default_code = ErrorCode.MEASUREMENT_TOKEN_REJECTED


class ProviderUnreachable(MeasurementError):
    default_detail = "measurement provider gave no valid response in time"
    default_code = ErrorCode.MEASUREMENT_UNREACHABLE


class ProjectNotFound(MeasurementError):
    default_detail = "externalProjectId is not a project of the connected account"
    default_code = ErrorCode.MEASUREMENT_PROJECT_NOT_FOUND


class ViewerUrlInvalid(MeasurementError):
    default_detail = "viewer URL of the measurement project must be an https URL"
    default_code = ErrorCode.MEASUREMENT_VIEWER_URL_INVALID
