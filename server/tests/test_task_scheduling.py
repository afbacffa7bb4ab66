from uuid import uuid4

import pytest

from config import celery_app
from config.settings.base import CELERY_BEAT_SCHEDULE
from core.tasks import delete_files, send_email
from projects.tasks import check_measurement_links


def publish_task(task):
    """Return the message that the broker receives for `task`."""
    with celery_app.connection() as connection, connection.SimpleBuffer("inspection") as buffer:
        task.apply_async([uuid4()], queue=buffer.queue, connection=connection)
        return buffer.get_nowait()


@pytest.mark.django_db
@pytest.mark.parametrize("task_name", CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists_and_runs(task_name):
    celery_app.autodiscover_tasks(force=True)

    assert celery_app.tasks[task_name].apply().successful()


@pytest.mark.usefixtures("stopped_worker")
@pytest.mark.parametrize("bulk_task", [check_measurement_links, delete_files])
def test_email_is_delivered_before_bulk_tasks(bulk_task):
    email_message, bulk_message = publish_task(send_email), publish_task(bulk_task)

    assert email_message.properties["priority"] < bulk_message.properties["priority"]


@pytest.mark.usefixtures("stopped_worker")
@pytest.mark.parametrize("task", [check_measurement_links, delete_files, send_email])
def test_task_that_waits_for_another_server_expires(task):
    assert publish_task(task).headers["expires"] is not None
