from django.test import TestCase, override_settings


@override_settings(CELERY_TASK_ALWAYS_EAGER=True)
def run_task(task):
    """Run a periodic task, and every task that it enqueues."""
    with TestCase.captureOnCommitCallbacks(execute=True):
        task()
