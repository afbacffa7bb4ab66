from typing import Any

from django.db import connection
from django.db.models import Func, IntegerField, QuerySet, Subquery


def count_rows(queryset: QuerySet[Any]) -> Subquery:
    """Return a subquery of the row count. `Count` would add a GROUP BY and give null for 0."""
    return Subquery(queryset.values(count=Func(template="COUNT(*)", output_field=IntegerField())))


def release_database_connection() -> None:
    """Return this request's connection to the pool before a long wait for the network.

    The next query takes another one. A connection with an open transaction is kept.
    """
    if not connection.in_atomic_block:
        connection.close()


def discard_broken_connections() -> None:
    """Replace all pooled connections that a database restart has broken.

    The pool would find them one at a time with a growing delay, which fails several requests.
    """
    connection.pool.check()  # type: ignore[attr-defined]  # Specific to the PostgreSQL backend.
