"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes.

A limit's `name` is a key of `settings.RATE_LIMITS`; its `subject` is the account or address.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from core.models import RateLimitCounter


def consume_rate_limit(*, name: str, subject: object) -> None:
    """Count one use, or raise `Throttled` when the window has none left."""
    rate = settings.RATE_LIMITS[name]
    key = _build_key(name, subject)
    now = timezone.now()

    # The common case takes one statement.
    counters = RateLimitCounter.objects.filter(key=key, expires_at__gt=now, count__lt=rate.limit)
    if counters.update(count=F("count") + 1):
        return

    with transaction.atomic():
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            key=key, defaults={"expires_at": now}
        )
        if counter.expires_at <= now:
            counter.count = 0
            counter.expires_at = now + rate.window
        if counter.count >= rate.limit:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        counter.count += 1
        counter.save()


@contextmanager
def limit_failures(**subjects_by_name: object) -> Iterator[None]:
    """Count the block against each limit if it raises.

    The attempt is counted first and refunded on success, so concurrent guesses cannot overshoot.
    """
    with transaction.atomic():
        for name, subject in subjects_by_name.items():
            consume_rate_limit(name=name, subject=subject)
    yield
    for name, subject in subjects_by_name.items():
        counters = RateLimitCounter.objects.filter(key=_build_key(name, subject))
        counters.update(count=F("count") - 1)
        counters.filter(count__lte=0).delete()


def reset_rate_limit(*, name: str, subject: object) -> None:
    RateLimitCounter.objects.filter(key=_build_key(name, subject)).delete()


def delete_expired_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()


def _build_key(name: str, subject: object) -> str:
    # Hashing keeps e-mail and IP addresses out of the table.
    return salted_hmac(name, str(subject), algorithm="sha256").hexdigest()
