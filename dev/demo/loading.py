from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID

import time_machine
from django.db import connection, transaction
from django.test import override_settings

from demo.clock import Clock
from demo.jobs.other_jobs import load_other_jobs
from demo.jobs.smith_kitchen import load_smith_kitchen
from demo.measurement_account import connect_measurement_account, run_measurement_provider
from demo.stable_ids import assign_stable_ids
from demo.users import create_login_users, has_login_users
from projects.models import Document, PreviewState
from projects.services.previews import create_previews

PREVIEW_THREAD_COUNT = 4


# The demo's invites and change orders would otherwise print dozens of e-mails.
@override_settings(EMAIL_BACKEND="django.core.mail.backends.dummy.EmailBackend")
@transaction.atomic
@assign_stable_ids()
def load_demo() -> None:
    """Load all of the demo or none of it, unless one of its logins already exists."""
    if has_login_users():
        return
    print("Loading the demo…")
    # Registered first, so that it precedes the eager tasks, which render one document at a time.
    transaction.on_commit(_create_pending_previews)
    now = datetime.now().astimezone()
    with time_machine.travel(now.timestamp()) as traveller, run_measurement_provider() as provider:
        clock = Clock(traveller, now=now)
        clock.set_workdays_ago(40, "08:00")
        users = create_login_users()
        connect_measurement_account(provider, users.alex)
        load_other_jobs(clock, users)
        load_smith_kitchen(clock, users)


def _create_pending_previews() -> None:
    documents = Document.objects.filter(preview_state=PreviewState.PENDING)
    with ThreadPoolExecutor(PREVIEW_THREAD_COUNT) as executor:
        list(executor.map(_create_previews_in_thread, documents.values_list("id", flat=True)))


def _create_previews_in_thread(document_id: UUID) -> None:
    create_previews(document_id=document_id)
    connection.close()
