"""Loads the demo into the configured database."""

import django

django.setup()

from demo.loading import load_demo  # noqa: E402 (models cannot be imported before the setup)

load_demo()
