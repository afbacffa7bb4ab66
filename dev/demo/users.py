"""The demo's accounts."""

import json
from pathlib import Path
from typing import NamedTuple

from accounts.models import User
from accounts.services.users import create_user

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_bytes())
CLIENT_ADDRESS = "127.0.0.1"


class LoginUsers(NamedTuple):
    alex: User
    marco: User
    priya: User
    dana: User


def has_login_users() -> bool:
    emails = [login["email"] for login in LOGINS["users"].values()]
    return User.objects.filter(email__in=emails).exists()


def create_login_users() -> LoginUsers:
    users = {
        key: create_user(
            email=login["email"],
            password=LOGINS["password"],
            display_name=login["displayName"],
            company_name=login["companyName"],
            client_address=CLIENT_ADDRESS,
        )
        for key, login in LOGINS["users"].items()
    }
    return LoginUsers(**users)


def create_user_without_login(display_name: str, *, company_name: str = "") -> User:
    return create_user(
        email=f"{display_name.lower().replace(' ', '.')}@example.com",
        password=None,
        display_name=display_name,
        company_name=company_name,
        client_address=CLIENT_ADDRESS,
    )
