import logging

import pytest
from django.db import IntegrityError

from core.log_redaction import RedactingFormatter
from projects.models import Message


def format_record(**attributes):
    return RedactingFormatter().format(logging.makeLogRecord(attributes))


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        ("/invite/0123abcd", "/invite/[redacted]"),
        ("/reset-password/MTIz/abc-123", "/reset-password/[redacted]"),
        ("/measurement/callback?code=abc&state=def", "/measurement/callback?[redacted]"),
        ("/api/v1/messages/search?query=gate%20code", "/api/v1/messages/search?[redacted]"),
        ("/api/v1/invites/accept", "/api/v1/invites/accept"),
    ],
)
def test_request_line_holds_no_secret(path, expected_path):
    line = format_record(msg='"GET %s HTTP/1.1" 200', args=(path,))

    assert line == f'"GET {expected_path} HTTP/1.1" 200'


def test_database_error_does_not_quote_the_row(project):
    body = "Lockbox\n\nis under the porch"
    with pytest.raises(IntegrityError, match="porch") as error:
        Message.objects.create(project=project, body=body)

    text = format_record(msg="Failed", exc_info=(error.type, error.value, error.tb))

    assert "django.db.utils.IntegrityError" in text
    assert "porch" not in text
