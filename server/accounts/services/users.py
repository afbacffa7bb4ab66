from uuid import UUID

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import IntegrityError, transaction
from rest_framework.exceptions import ValidationError
from rest_framework.fields import get_error_detail

from accounts.models import User
from core.errors import ErrorCode, InvalidField, TokenNotValid
from core.services.rate_limits import consume_rate_limit


def create_user(
    *,
    email: str,
    password: str | None,
    display_name: str,
    company_name: str = "",
    client_address: str,
) -> User:
    """Create an account. `password` is None for one that signs in through Apple or Google."""
    user = User(email=email, display_name=display_name, company_name=company_name)
    if password is not None:
        try:
            validate_password(password, user)
        except DjangoValidationError as error:
            raise ValidationError({"password": get_error_detail(error)}) from error

    consume_rate_limit(name="sign_ups_per_ip", subject=client_address)
    user.set_password(password)
    try:
        with transaction.atomic():
            user.save()
    except IntegrityError:
        raise InvalidField("email", "email already has an account", ErrorCode.EMAIL_TAKEN) from None
    return user


def lock_user(*, user_id: UUID) -> User:
    """Lock and reload the caller. A transaction takes this lock before any project's."""
    try:
        return User.objects.select_for_update(no_key=True).get(id=user_id)
    except User.DoesNotExist:
        raise TokenNotValid("account was deleted") from None
