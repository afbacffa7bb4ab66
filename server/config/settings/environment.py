"""Readers that turn environment variables into settings."""

import os
import re
from datetime import timedelta
from typing import Any, NamedTuple

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

SECONDS_PER_UNIT = {"s": 1, "m": 60, "h": 3600, "d": 86400}


class Rate(NamedTuple):
    limit: int
    window: timedelta


def read_required(name: str, *, default: str = "") -> str:
    # django-environ would read a secret that starts with "$" as the name of another variable.
    value = os.environ.get(name, "").strip() or default
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable")
    return value


def read_rate(name: str, *, default: str) -> Rate:
    value = read_required(name, default=default)
    match = re.fullmatch(r"([1-9]\d*)/([1-9]\d*)?([smhd])", value)
    if not match:
        raise ImproperlyConfigured(f"{name} must be a rate such as '10/15m', got '{value}'")
    limit, unit_count, unit = match.groups(default="1")
    return Rate(int(limit), timedelta(seconds=int(unit_count) * SECONDS_PER_UNIT[unit]))


def read_public_url(*, default: str = "") -> str:
    value = read_required("PUBLIC_URL", default=default).rstrip("/").lower()
    if not re.fullmatch(r"https?://[^/?#\s]+", value):
        raise ImproperlyConfigured(
            f"PUBLIC_URL must be an origin such as 'https://chat.example.com', got '{value}'"
        )
    return value


def read_database(*, default: str = "") -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(read_required("DATABASE_URL", default=default))
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "pool": {
            "min_size": 1,
            "max_size": env.int("DATABASE_POOL_SIZE", 16),
            "timeout": 10,
            # The next request starts a new attempt. By default the pool backs off for minutes.
            "reconnect_timeout": 5,
        },
        "connect_timeout": 5,
        # JIT compilation takes longer than any query here. The idle timeout releases the project
        # locks of a server that disappeared in the middle of a transaction.
        "options": "-c jit=off -c idle_in_transaction_session_timeout=120s",
        **database.get("OPTIONS", {}),
    }
    return database


def read_email_settings(*, default: str = "") -> dict[str, Any]:
    return dict(env.email_url_config(read_required("EMAIL_URL", default=default)))


def read_storage() -> dict[str, Any]:
    bucket_name = env.str("S3_BUCKET", "")
    if not bucket_name:
        return {
            "BACKEND": "core.storage.DurableFileSystemStorage",
            "OPTIONS": {"allow_overwrite": True},
        }

    from boto3.s3.transfer import TransferConfig

    return {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", "") or None,
            "region_name": env.str("S3_REGION", "") or None,
            "signature_version": "s3v4",
            "querystring_expire": 300,
            # Parts are held in memory, so they are sent one at a time at S3's minimum size.
            "transfer_config": TransferConfig(use_threads=False, multipart_chunksize=5 * 1024**2),
        },
    }
