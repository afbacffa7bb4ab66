"""The app picks colors by id, so stable ids make the demo look the same on every machine."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID, uuid5

from django.db.models import Model
from django.db.models.signals import pre_save

from accounts.models import User
from projects.models import Project

# With this namespace the four logins, and the five active projects, all differ in color.
ID_NAMESPACE = UUID("450a669f-2bd8-4b18-b3fe-54534a0fb22e")


@contextmanager
def assign_stable_ids() -> Iterator[None]:
    """Derive the id of each user and project saved in the block from its e-mail or name."""
    pre_save.connect(_set_stable_id)
    try:
        yield
    finally:
        pre_save.disconnect(_set_stable_id)


def _set_stable_id(instance: Model, **_: object) -> None:
    if isinstance(instance, User):
        instance.id = uuid5(ID_NAMESPACE, instance.email)
    elif isinstance(instance, Project):
        instance.id = uuid5(ID_NAMESPACE, instance.name)
