from uuid import UUID

from celery import shared_task
from django.conf import settings


@shared_task
def create_previews(document_id: UUID) -> None:
    from projects.services import previews

    previews.create_previews(document_id=document_id)


@shared_task
def purge_project(project_id: UUID) -> None:
    from projects.services import projects

    projects.purge_project(project_id=project_id)


@shared_task(expires=settings.LINK_CHECK_INTERVAL.total_seconds())
def check_measurement_links(project_id: UUID) -> None:
    from projects.services import measurement_link_checks

    measurement_link_checks.check_measurement_links(project_id=project_id)


@shared_task
def enqueue_measurement_link_checks() -> None:
    from projects.services import measurement_link_checks

    measurement_link_checks.enqueue_link_checks()


@shared_task
def enqueue_pending_work() -> None:
    from projects.services import previews, projects

    previews.enqueue_pending_previews()
    projects.enqueue_pending_purges()


@shared_task
def queue_unread_emails() -> None:
    from projects.services import unread_emails

    unread_emails.queue_unread_emails()
