"""The default settings. Start-up fails with the name of any required variable that is missing."""

from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.environment import (
    env,
    read_database,
    read_email_settings,
    read_public_url,
    read_required,
)

SECRET_KEY = read_required("SECRET_KEY")
PUBLIC_URL = read_public_url()
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname]
DATABASES = {"default": read_database()}

if not env.str("S3_BUCKET", ""):
    MEDIA_ROOT = read_required("MEDIA_ROOT")

vars().update(read_email_settings())
DEFAULT_FROM_EMAIL = read_required("EMAIL_FROM", default=f"Chalkline <no-reply@{ALLOWED_HOSTS[0]}>")

REDIS_URL = read_required("REDIS_URL")
CHANNEL_LAYERS["default"] = {
    "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
    # Redis shares its pub/sub channels between databases, so the prefix keeps deployments apart.
    "CONFIG": {"hosts": [REDIS_URL], "prefix": f"chalkline{urlsplit(REDIS_URL).path}"},
}
CELERY_BROKER_URL = REDIS_URL
# A request must not wait for an unresponsive Redis; a periodic task enqueues what was lost.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_timeout": 1,
    "socket_connect_timeout": 1,
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

if PUBLIC_URL.startswith("https://"):
    SECURE_SSL_REDIRECT = True
    SECURE_REDIRECT_EXEMPT = [r"^api/v1/health$"]
    SECURE_HSTS_SECONDS = 365 * 24 * 3600
    SECURE_HSTS_INCLUDE_SUBDOMAINS = True
    SECURE_HSTS_PRELOAD = True
    SESSION_COOKIE_SECURE = True
    CSRF_COOKIE_SECURE = True

if MEASUREMENT_PROVIDER:
    MEASUREMENT_ENCRYPTION_KEYS = read_required("MEASUREMENT_ENCRYPTION_KEYS").split(",")
    try:
        for key in MEASUREMENT_ENCRYPTION_KEYS:
            Fernet(key)
    except ValueError as error:
        raise ImproperlyConfigured(f"MEASUREMENT_ENCRYPTION_KEYS is invalid: {error}") from None
