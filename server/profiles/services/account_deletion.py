from django.db import transaction

from accounts.models import User
from accounts.services.sessions import end_all_sessions
from accounts.services.users import lock_user
from core.models import OutgoingEmail
from measurements.services.connections import disconnect_account
from profiles.services.avatars import schedule_avatar_deletion
from projects.services.user_removal import remove_user_from_projects


def delete_account(*, user: User) -> None:
    # Revocation waits for the provider, so it runs before any lock is taken.
    disconnect_account(user=user)
    with transaction.atomic():
        user = lock_user(user_id=user.id)
        end_all_sessions(user=user)
        remove_user_from_projects(user=user)
        schedule_avatar_deletion(user)
        user.delete()
    OutgoingEmail.objects.filter(recipient=user.email).delete()
