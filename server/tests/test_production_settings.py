import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.core.management.utils import get_random_secret_key

from config.settings.base import BASE_DIR
from config.settings.environment import read_public_url, read_rate

# The checks connect to none of these addresses.
REQUIRED_VARIABLES = {
    "SECRET_KEY": "$" + get_random_secret_key(),
    "PUBLIC_URL": "https://chalkline.test",
    "DATABASE_URL": "postgres://database.test/chalkline",
    "REDIS_URL": "redis://redis.test",
    "EMAIL_URL": "smtp://mail.test:25",
    "MEDIA_ROOT": "media",
}


def run_management_command(arguments, variables):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=BASE_DIR,
        env=variables,
        capture_output=True,
        text=True,
    )


def run_deploy_check(variables):
    return run_management_command(["check", "--deploy", "--fail-level=WARNING"], variables)


def test_deploy_check_is_clean():
    result = run_deploy_check(REQUIRED_VARIABLES)

    assert result.stdout == "System check identified no issues (0 silenced).\n"
    assert result.stderr == ""


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(name):
    result = run_deploy_check({**REQUIRED_VARIABLES, name: ""})

    assert f"Set the {name} environment variable" in result.stderr


def test_partly_configured_measurement_provider_is_named():
    result = run_deploy_check({**REQUIRED_VARIABLES, "MEASUREMENT_CLIENT_ID": "chalkline"})

    assert "Set the MEASUREMENT_CLIENT_SECRET environment variable" in result.stderr


def test_events_are_scoped_to_the_redis_database():
    variables = {**REQUIRED_VARIABLES, "REDIS_URL": "redis://redis.test/3"}

    assert "'prefix': 'chalkline/3'" in run_management_command(["diffsettings"], variables).stdout


@pytest.mark.parametrize(("value", "expected"), [("10/15m", (10, 900)), (" 5/h ", (5, 3600))])
def test_rate_is_parsed(monkeypatch, value, expected):
    monkeypatch.setenv("RATE", value)

    rate = read_rate("RATE", default="1/1s")

    assert (rate.limit, rate.window.total_seconds()) == expected


@pytest.mark.parametrize("value", ["10", "0/1m", "10 per minute"])
def test_invalid_rate_is_named(monkeypatch, value):
    monkeypatch.setenv("RATE", value)

    with pytest.raises(ImproperlyConfigured, match="RATE must be a rate"):
        read_rate("RATE", default="1/1s")


@pytest.mark.parametrize("value", ["chalkline.test", "https://chalkline.test/api"])
def test_public_url_must_be_an_origin(monkeypatch, value):
    monkeypatch.setenv("PUBLIC_URL", value)

    with pytest.raises(ImproperlyConfigured, match="PUBLIC_URL must be an origin"):
        read_public_url()
