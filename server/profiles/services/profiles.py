from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction

from accounts.models import User
from accounts.services.users import lock_user
from projects.models import Membership
from projects.serializers.events import EventType
from projects.services.events import publish_project_event


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, object]) -> User:
    user = lock_user(user_id=user.id)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes)
    if changes.keys() & {"display_name", "company_name"}:
        publish_profile_changed(user)
    return user


def publish_profile_changed(user: User) -> None:
    # Projects that the user has left are included, because old messages there show the name.
    recipients_by_project = (
        Membership.objects.current()
        .filter(project__in=user.memberships.values("project_id"))
        .values("project_id")
        .annotate(user_ids=ArrayAgg("user_id"))
    )
    for project_id, user_ids in recipients_by_project.values_list("project_id", "user_ids"):
        publish_project_event(
            EventType.PROJECT_UPDATED, project_id=project_id, recipient_ids=user_ids
        )
