from uuid import UUID

from celery import shared_task
from django.conf import settings

# `enqueue_pending_work` enqueues unfinished work again, so earlier copies expire and cannot
# accumulate behind a server that times out.
RETRY_INTERVAL_SECONDS = settings.TASK_RETRY_INTERVAL.total_seconds()


@shared_task(expires=RETRY_INTERVAL_SECONDS)
def send_email(email_id: UUID) -> None:
    from core.services import emails

    emails.send_email(email_id=email_id)


@shared_task(expires=RETRY_INTERVAL_SECONDS)
def delete_files(deletion_id: UUID) -> None:
    from core.services import files

    files.delete_files(deletion_id=deletion_id)


@shared_task
def enqueue_pending_work() -> None:
    from core.services import emails, files

    emails.enqueue_unsent_emails()
    files.enqueue_due_file_deletions()


@shared_task
def delete_expired_rate_limit_counters() -> None:
    from core.services import rate_limits

    rate_limits.delete_expired_counters()
