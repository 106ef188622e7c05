import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg import sql


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of a new database on the PostgreSQL server that DATABASE_URL names."""
    name = f"vanitone_stack_{secrets.token_hex(4)}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield build_database_url(name)
        finally:
            connection.execute(sql.SQL("DROP DATABASE {} (FORCE)").format(sql.Identifier(name)))


def build_database_url(database_name: str) -> str:
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"
