"""What development and tests have in common: no Redis, no worker and no secrets to configure."""

from base64 import urlsafe_b64encode

from config.settings.base import *
from config.settings.environment import read_database, read_required

SECRET_KEY = read_required("SECRET_KEY", default="django-insecure-for-development-and-tests-only")
DATABASES = {"default": read_database(default="postgres:///chalkline")}
DEFAULT_FROM_EMAIL = "Chalkline <no-reply@example.com>"

CHANNEL_LAYERS["default"] = {
    "BACKEND": "channels.layers.InMemoryChannelLayer",
    # The process subscribes once, and by default this layer would drop it after a day.
    "CONFIG": {"group_expiry": 365 * 24 * 3600},
}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True

MEASUREMENT_ENCRYPTION_KEYS = [urlsafe_b64encode(b"insecure-development-key".ljust(32)).decode()]
MEASUREMENT_VIEWER_URL_SCHEMES = ["https", "http"]
