from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.utils.http import urlsafe_base64_encode

from accounts.models import User
from accounts.services.sessions import end_all_sessions
from core.public_urls import build_public_url
from core.services.emails import queue_email
from core.services.rate_limits import consume_rate_limit, reset_rate_limit


def request_password_reset(*, email: str, client_address: str) -> None:
    """E-mail a reset link. The caller cannot tell whether `email` has an account."""
    consume_rate_limit(name="password_resets_per_ip", subject=client_address)
    consume_rate_limit(name="password_resets_per_account", subject=email)
    user = User.objects.filter(email=email).first()
    if user is None:
        return
    encoded_user_id = urlsafe_base64_encode(str(user.id).encode())
    token = default_token_generator.make_token(user)
    queue_email(
        recipient=user.email,
        subject="Reset your Chalkline password",
        template_name="accounts/emails/password_reset",
        context={"action_url": build_public_url("reset-password", encoded_user_id, token)},
    )


@transaction.atomic
def reset_password(*, user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    end_all_sessions(user=user)
    reset_rate_limit(name="sign_in_failures_per_account", subject=user.email)
