"""Checks Redis and PostgreSQL, and creates the database of DATABASE_URL when it is missing."""

import os
import sys
from urllib.parse import unquote, urlsplit

import psycopg
import redis
from psycopg import sql

from local_stack.database import build_database_url


def check_redis() -> None:
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_timeout=3).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Redis is not reachable: start it, or set REDIS_URL. {error}")


def connect_to_postgres() -> psycopg.Connection:
    try:
        return psycopg.connect(build_database_url("postgres"), autocommit=True, connect_timeout=5)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not reachable: start it, or set DATABASE_URL. {reason}")


def create_missing_database() -> None:
    name = unquote(urlsplit(os.environ["DATABASE_URL"]).path.removeprefix("/"))
    with connect_to_postgres() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege:
            role = connection.info.user
            sys.exit(f'PostgreSQL role "{role}" may not create databases: grant it CREATEDB.')
    print(f"Created the database {name}.")


if __name__ == "__main__":
    check_redis()
    create_missing_database()
