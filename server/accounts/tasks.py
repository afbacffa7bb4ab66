from celery import shared_task


@shared_task
def delete_idle_sessions() -> None:
    from accounts.services import sessions

    sessions.delete_idle_sessions()
