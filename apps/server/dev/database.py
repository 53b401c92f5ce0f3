"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from slowboat.database import build_libpq_url

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/slowboat"
EXAMPLE_DATABASE_URL = "postgresql://USER:PASSWORD@127.0.0.1:5432/slowboat"
MAINTENANCE_DATABASE = "postgres"
CONNECT_TIMEOUT_SECONDS = 10
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


class DatabaseSetupError(Exception):
    """The message is one line that names the fix."""


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def describe_connection_error(database_url: str, error: psycopg.OperationalError) -> str:
    # libpq reports no SQLSTATE for a failed connection, so the message is all there is to go by.
    masked_url = make_url(database_url).render_as_string()
    if any(word in str(error) for word in ("password", "role", "authentication", "pg_hba")):
        return (
            f"PostgreSQL refused the login for {masked_url}. "
            f"Set DATABASE_URL={EXAMPLE_DATABASE_URL} with a role that has CREATEDB."
        )
    reason = str(error).splitlines()[0].rpartition("failed: ")[2]
    return (
        f"PostgreSQL is unreachable at {masked_url} ({reason}). "
        "Start it, or set DATABASE_URL to a running server."
    )


def connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = build_libpq_url(replace_database_name(database_url, MAINTENANCE_DATABASE))
    try:
        return psycopg.connect(
            maintenance_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        raise DatabaseSetupError(describe_connection_error(database_url, error)) from error


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise DatabaseSetupError(f"DATABASE_URL names no database. Use {EXAMPLE_DATABASE_URL}.")
    statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        try:
            connection.execute(statement.format(sql.Identifier(name)))
        except psycopg.errors.InsufficientPrivilege as error:
            role = connection.info.user
            raise DatabaseSetupError(
                f'Role "{role}" cannot create database "{name}". '
                f'As a superuser, run: ALTER ROLE "{role}" CREATEDB;'
            ) from error


def drop_database(server_url: str, name: str) -> None:
    with connect_to_server(server_url) as connection:
        # WITH (FORCE) fails for a non-superuser while an autovacuum worker is connected.
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database at `database_url` if it is missing, and migrate it."""
    create_database_if_missing(database_url)
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on DATABASE_URL's server; drop it on exit."""
    server_url = get_database_url()
    name = f"slowboat_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(server_url, name)
