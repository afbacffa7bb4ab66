"""Creates the configured database if it is missing, then migrates it."""

import argparse
import sys

import django
import psycopg
from django.core.management import call_command
from django.db import connection
from psycopg.sql import SQL, Identifier


def create_database(*, drop_existing: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters.pop("dbname")
    with psycopg.connect(dbname="postgres", autocommit=True, **parameters) as server:
        if drop_existing:
            server.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--drop-existing", action="store_true")
    arguments = parser.parse_args()

    django.setup()
    try:
        create_database(drop_existing=arguments.drop_existing)
    except psycopg.Error as error:
        cause = str(error).partition("\n")[0]
        sys.exit(f"DATABASE_URL needs a running PostgreSQL and a role with CREATEDB: {cause}")
    call_command("migrate", verbosity=0)


if __name__ == "__main__":
    main()
