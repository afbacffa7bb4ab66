import re
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from core.serializers import TextField
from projects.models.change_order import AMOUNT_DECIMAL_PLACES, AMOUNT_DIGITS
from projects.models.message import MAX_BODY_LENGTH
from projects.models.project import MAX_CLIENT_TEMP_ID_LENGTH

MAX_QUERY_LENGTH = 200
MAX_SAFE_JSON_INTEGER = 2**53 - 1


class ClientTempIdField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(source="client_temp_id", max_length=MAX_CLIENT_TEMP_ID_LENGTH)


class BodyField(TextField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_BODY_LENGTH, optional=True)


class QueryField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_QUERY_LENGTH, allow_blank=True, **kwargs)


class RevisionField(serializers.IntegerField):
    """A revision or a sequence in a request."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_SAFE_JSON_INTEGER, **kwargs)


class AmountField(serializers.DecimalField):
    """Money as a plain decimal string. The app converts what users type in their locale."""

    default_error_messages = {"invalid": "amount must be a decimal string such as '-1240.50'"}

    def __init__(self, *, max_digits: int | None = AMOUNT_DIGITS, **kwargs: Any) -> None:
        super().__init__(max_digits=max_digits, decimal_places=AMOUNT_DECIMAL_PLACES, **kwargs)

    def to_internal_value(self, data: Any) -> Decimal:
        if not isinstance(data, str) or not re.fullmatch(r"-?[0-9]+(\.[0-9]+)?", data.strip()):
            self.fail("invalid")
        amount = super().to_internal_value(data)
        return abs(amount) if amount.is_zero() else amount
