import os
from io import BytesIO

import pytest

from core import tasks
from core.services.files import stage_file
from tests.support.api import get_json
from tests.support.clock import advance_clock
from tests.support.files import list_stored_files
from tests.support.requests import upload_file
from tests.support.tasks import run_task


@pytest.mark.parametrize(("hours", "expected_files"), [(1, ["content"]), (7, [])])
def test_file_that_is_never_committed_is_deleted_after_6_hours(
    db, media_root, hours, expected_files
):
    with (
        stage_file(storage_key="documents/1/content", content=BytesIO(b"Notes")),
        advance_clock(hours=hours),
    ):
        run_task(tasks.enqueue_pending_work)

        assert list_stored_files(media_root) == expected_files


def test_upload_is_flushed_to_disk(project, owner_api, monkeypatch):
    flushed_sizes = []
    monkeypatch.setattr(os, "fsync", lambda fd: flushed_sizes.append(os.fstat(fd).st_size))

    upload_file(owner_api, project, bytes(1000))

    assert flushed_sizes == [1000]


def test_committed_file_is_kept(project, owner_api, media_root):
    upload_file(owner_api, project)

    with advance_clock(hours=7):
        run_task(tasks.enqueue_pending_work)

    assert list_stored_files(media_root) == ["content"]


@pytest.mark.usefixtures("stopped_worker")
def test_periodic_task_repeats_a_lost_deletion(project, owner_api, media_root):
    owner_api.delete(f"/messages/{get_json(upload_file(owner_api, project))['id']}")
    assert list_stored_files(media_root) == ["content"]

    run_task(tasks.enqueue_pending_work)

    assert list_stored_files(media_root) == []
