from django.db import transaction

from accounts.models import DeviceSession, DeviceToken
from accounts.services.users import lock_user
from core.errors import TokenNotValid


@transaction.atomic
def register_device_token(*, session: DeviceSession, token: str, platform: str) -> None:
    """Make `token` the session's only push token, taking it from any previous user of the phone."""
    user = lock_user(user_id=session.user_id)
    if not user.device_sessions.contains(session):
        raise TokenNotValid
    unregister_device_token(session=session)
    DeviceToken.objects.update_or_create(
        token=token, defaults={"session": session, "platform": platform}
    )


def unregister_device_token(*, session: DeviceSession) -> None:
    DeviceToken.objects.filter(session=session).delete()
