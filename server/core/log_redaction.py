import logging
import re

REDACTIONS = [
    # Invite links and password reset links carry their token in the path.
    (re.compile(r"(/invite/|/reset-password/)[^\s\"']+", re.IGNORECASE), r"\1[redacted]"),
    # Query strings carry search text, project names and OAuth codes.
    (re.compile(r"\?\S+"), "?[redacted]"),
    # PostgreSQL quotes the offending row or statement in these parts of an error.
    (
        re.compile(r"^(DETAIL|CONTEXT|LINE \d+):.*?(?=\n\nThe above |\n\nDuring |\Z)", re.M | re.S),
        r"\1: [redacted]",
    ),
]


class RedactingFormatter(logging.Formatter):
    """Removes tokens and users' text from a record, traceback included."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text
