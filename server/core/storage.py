import os
from typing import IO, Any

from django.core.files.storage import FileSystemStorage


class DurableFileSystemStorage(FileSystemStorage):
    """Flushes each file to disk, so that it survives a power failure as its database row does."""

    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        saved_name = super().save(name, content, max_length)
        with self.open(saved_name) as file:
            os.fsync(file.fileno())
        return saved_name
