"""The registered client and accounts. They are JSON so that the TypeScript scripts share them."""

import json
from pathlib import Path

_credentials: dict[str, str] = json.loads(Path(__file__).with_suffix(".json").read_bytes())

CLIENT_ID = _credentials["clientId"]
CLIENT_SECRET = _credentials["clientSecret"]
PASSWORD = _credentials["password"]
SINGLE_PROJECT_EMAIL = _credentials["singleProjectEmail"]
MANY_PROJECTS_EMAIL = _credentials["manyProjectsEmail"]


def is_valid_login(*, email: str, password: str) -> bool:
    return email in {SINGLE_PROJECT_EMAIL, MANY_PROJECTS_EMAIL} and password == PASSWORD
