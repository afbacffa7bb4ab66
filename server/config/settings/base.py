"""Settings common to every environment. docs/configuration.md describes the variables."""

from datetime import timedelta
from pathlib import Path

from config.settings.environment import env, read_rate, read_required, read_storage

BASE_DIR = Path(__file__).resolve().parents[2]

# Django

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "drf_spectacular",
    "core",
    "accounts",
    "measurements",
    "projects",
    "profiles",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
STORAGES = {"default": read_storage()}
EMAIL_TIMEOUT = 10

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.log_redaction.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # These libraries install handlers of their own, which would bypass the redaction.
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        "celery": {"handlers": [], "level": "WARNING"},
        "uvicorn.access": {"handlers": ["console"], "propagate": False},
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
    },
}

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "display_name"]},
    },
]
PASSWORD_RESET_TIMEOUT = 3600
# Only the password reset page has a session.
SESSION_ENGINE = "django.contrib.sessions.backends.signed_cookies"
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
}
PLATFORM_SIGN_IN_PROVIDERS = {
    "apple": {
        "client_ids": env.list("APPLE_CLIENT_IDS", cast=str.strip, default=[]),
        "issuers": ["https://appleid.apple.com"],
        "key_set_url": env.str("APPLE_KEY_SET_URL", "https://appleid.apple.com/auth/keys"),
    },
    "google": {
        "client_ids": env.list("GOOGLE_CLIENT_IDS", cast=str.strip, default=[]),
        "issuers": ["https://accounts.google.com", "accounts.google.com"],
        "key_set_url": env.str("GOOGLE_KEY_SET_URL", "https://www.googleapis.com/oauth2/v3/certs"),
    },
}

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    # An error can quote invalid input such as a lone surrogate, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "DEFAULT_SCHEMA_CLASS": "core.schema.ErrorResponseAutoSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
}
DRF_STANDARDIZED_ERRORS = {"EXCEPTION_HANDLER_CLASS": "core.exception_handler.ApiExceptionHandler"}
SPECTACULAR_SETTINGS = {
    "TITLE": "Chalkline API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "AssignableRole": "projects.models.project.ASSIGNABLE_ROLES",
        "ChangeOrderState": "projects.models.ChangeOrderState",
        "DevicePlatform": "accounts.models.DevicePlatform",
        "DocumentKind": "projects.models.DocumentKind",
        "DocumentListItemType": "projects.models.AttachmentType",
        "ErrorCode": "core.errors.ErrorCode",
        "ErrorType": "core.errors.ErrorType",
        "InviteState": "projects.models.InviteState",
        "MessageType": "projects.models.MessageType",
        "ProjectStatus": "projects.models.project.VISIBLE_STATUSES",
        "Role": "projects.models.Role",
        "SignInProvider": "accounts.models.SignInProvider",
        "SystemEventKind": "projects.models.SystemEventKind",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "projects.schema.add_event_components",
    ],
}

# Each environment adds the "default" layer, which carries events between processes.
CHANNEL_LAYERS: dict[str, dict[str, object]] = {
    "sockets": {"BACKEND": "core.channel_layers.FanOutChannelLayer"}
}

RATE_LIMITS = {
    name: read_rate(f"RATE_LIMIT_{name.upper()}", default=default)
    for name, default in {
        "sign_in_failures_per_account": "10/15m",
        "sign_in_failures_per_ip": "100/15m",
        "sign_ups_per_ip": "60/1h",
        "password_resets_per_account": "5/1h",
        "password_resets_per_ip": "30/1h",
        "invite_code_failures_per_account": "10/1h",
        "invite_code_failures_per_ip": "30/1h",
        "invite_code_failures_per_server": "300/1h",
        "invite_emails_per_account": "100/1h",
        "posts_per_account": "600/1m",
        "typing_frames_per_socket": "60/1m",
    }.items()
}

APP_STORE_URL = env.str("APP_STORE_URL", "")
PLAY_STORE_URL = env.str("PLAY_STORE_URL", "")

# Background tasks

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# A worker that renders a long PDF must not hold back e-mails that another worker could send.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# These tasks are enqueued by the hundred, and e-mails would expire behind them. The Redis broker
# delivers lower numbers first, and the default is 0.
CELERY_TASK_ROUTES = {
    "core.tasks.delete_files": {"priority": 9},
    "projects.tasks.check_measurement_links": {"priority": 9},
}
TASK_RETRY_INTERVAL = timedelta(seconds=env.int("TASK_RETRY_SECONDS", 60))
PREVIEW_RETRY_DELAY = timedelta(seconds=env.int("PREVIEW_RETRY_SECONDS", 600))
LINK_CHECK_INTERVAL = timedelta(minutes=15)
CELERY_BEAT_SCHEDULE = {
    # A run expires when the next is due, so none accumulate while the workers are down.
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in {
        "core.tasks.enqueue_pending_work": TASK_RETRY_INTERVAL,
        "core.tasks.delete_expired_rate_limit_counters": timedelta(hours=1),
        "accounts.tasks.delete_idle_sessions": timedelta(hours=1),
        "projects.tasks.enqueue_pending_work": TASK_RETRY_INTERVAL,
        "projects.tasks.queue_unread_emails": timedelta(minutes=1),
        "projects.tasks.enqueue_measurement_link_checks": LINK_CHECK_INTERVAL,
    }.items()
}

# Measurement provider

MEASUREMENT_PROVIDER: dict[str, str] = {}
if env.str("MEASUREMENT_CLIENT_ID", ""):
    MEASUREMENT_PROVIDER = {
        "client_id": read_required("MEASUREMENT_CLIENT_ID"),
        "client_secret": read_required("MEASUREMENT_CLIENT_SECRET"),
        "authorization_url": read_required("MEASUREMENT_AUTHORIZATION_URL"),
        "token_url": read_required("MEASUREMENT_TOKEN_URL"),
        "revocation_url": read_required("MEASUREMENT_REVOCATION_URL"),
        "api_url": read_required("MEASUREMENT_API_URL").rstrip("/"),
        "scope": env.str("MEASUREMENT_SCOPE", ""),
    }
MEASUREMENT_TIMEOUT_SECONDS = 10.0
MEASUREMENT_VIEWER_URL_SCHEMES = ["https"]
