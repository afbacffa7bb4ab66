from datetime import timedelta

import time_machine
from django.utils import timezone


def advance_clock(**duration):
    """Return a context manager within which `duration` has passed."""
    return time_machine.travel(timezone.now() + timedelta(**duration))
