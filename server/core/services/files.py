"""Keeps the file storage consistent with the database, which cannot roll a file back."""

import posixpath
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from core import tasks
from core.database import release_database_connection
from core.models import PendingFileDeletion
from core.services.after_commit import enqueue_task

# Far longer than the time between storing a file and committing its row.
STAGED_FILE_LIFETIME = timedelta(hours=6)


@contextmanager
def stage_file(*, storage_key: str, content: BinaryIO) -> Iterator[None]:
    """Store `content`, and delete it again unless the block commits `keep_staged_file`.

    The deletion is recorded first, so it also happens when the process is killed.
    """
    deletion = PendingFileDeletion.objects.create(
        directory=posixpath.dirname(storage_key), due_at=timezone.now() + STAGED_FILE_LIFETIME
    )
    try:
        release_database_connection()
        default_storage.save(storage_key, content)
        yield
    finally:
        delete_files(deletion_id=deletion.id)


def keep_staged_file(*, storage_key: str) -> None:
    PendingFileDeletion.objects.filter(directory=posixpath.dirname(storage_key)).delete()


def schedule_file_deletion(*, directories: Iterable[str]) -> None:
    """Delete the files in `directories` if the current transaction commits."""
    deletions = [PendingFileDeletion(directory=directory) for directory in directories]
    for deletion in PendingFileDeletion.objects.bulk_create(deletions):
        enqueue_task(tasks.delete_files, deletion.id)


@transaction.atomic
def delete_files(*, deletion_id: UUID) -> None:
    deletions = PendingFileDeletion.objects.select_for_update(skip_locked=True)
    deletion = deletions.filter(id=deletion_id).first()
    if deletion is None:
        return
    with suppress(FileNotFoundError):
        _, file_names = default_storage.listdir(deletion.directory)
        for file_name in file_names:
            default_storage.delete(f"{deletion.directory}/{file_name}")
        default_storage.delete(deletion.directory)
    deletion.delete()


def enqueue_due_file_deletions() -> None:
    due_deletions = PendingFileDeletion.objects.filter(due_at__lte=timezone.now())
    for deletion_id in due_deletions.values_list("id", flat=True):
        enqueue_task(tasks.delete_files, deletion_id)
