"""Calls to Redis that follow a commit. Each may be lost, because the database is authoritative."""

import logging
import time
from collections.abc import Callable
from uuid import UUID

from celery import Task
from django.db import transaction

logger = logging.getLogger(__name__)

# One commit can have hundreds of callbacks, and one outbox hundreds of requests. Skipping the
# callbacks that follow a failure keeps an unresponsive Redis from costing a timeout for each.
SKIP_AFTER_FAILURE_SECONDS = 1.0


class CircuitBreaker:
    open_until = 0.0


circuit_breaker = CircuitBreaker()


def run_after_commit(callback: Callable[[], object], *, description: str) -> None:
    """Call `callback` once the current transaction commits, and log instead of raising."""

    def run_callback() -> None:
        if time.monotonic() < circuit_breaker.open_until:
            logger.warning("Did not %s: the previous call failed", description)
            return
        try:
            callback()
        except Exception:
            logger.exception("Failed to %s", description)
            circuit_breaker.open_until = time.monotonic() + SKIP_AFTER_FAILURE_SECONDS

    transaction.on_commit(run_callback)


def enqueue_task(task: "Task[[UUID], None]", row_id: UUID) -> None:
    run_after_commit(lambda: task.delay(row_id), description=f"enqueue {task.name}({row_id})")
