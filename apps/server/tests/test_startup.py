import os
import socket

import httpx
import pytest
from sqlalchemy import make_url

from dev.database import (
    DatabaseSetupError,
    connect_to_server,
    create_database_if_missing,
    get_database_url,
)
from slowboat.main import create_app, create_production_app
from slowboat.openapi import OPENAPI_PATH, render_openapi
from tests.dev_server import run_dev_server
from tests.user_client import get_error

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/slowboat",
    "JWT_SECRET": "s" * 32,
    "DOCUMENT_DIRECTORY": "documents",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "sign-in@example.com",
}


@pytest.fixture
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.fixture
def unreachable_database_url():
    # A bound socket that does not listen refuses connections and keeps the port reserved.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"postgresql://127.0.0.1:{reserved_socket.getsockname()[1]}/slowboat"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_entry_names_a_missing_setting(environment, name):
    environment.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app()


def test_production_entry_refuses_a_short_secret(environment):
    environment.setenv("JWT_SECRET", "changeme")

    with pytest.raises(SystemExit, match=r"JWT_SECRET: .* at least 32"):
        create_production_app()


async def test_health_is_503_without_a_database(settings, mailer, unreachable_database_url):
    settings.database_url = unreachable_database_url
    app = create_app(settings, mailer)

    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client,
    ):
        response = await client.get("http://127.0.0.1/health")

    assert get_error(response) == (503, "databaseUnavailable")


def test_unreachable_database_error_names_the_fix(unreachable_database_url):
    with pytest.raises(DatabaseSetupError, match="Start it, or set DATABASE_URL"):
        create_database_if_missing(unreachable_database_url)


def test_refused_login_error_names_the_fix(database_url):
    url = make_url(database_url).set(username="slowboat_unknown_role")

    with pytest.raises(DatabaseSetupError, match="refused the login"):
        create_database_if_missing(url.render_as_string(hide_password=False))


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


def test_temporary_dev_server_cleans_up_on_sigterm(tmp_path):
    application_name = f"cleanup-test-{os.getpid()}"
    with connect_to_server(get_database_url()) as connection:
        with run_dev_server("--no-catalog", TMPDIR=str(tmp_path), PGAPPNAME=application_name):
            activity_query = "SELECT datname FROM pg_stat_activity WHERE application_name = %s"
            (name,) = connection.execute(activity_query, [application_name]).fetchone()

        databases = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name])

        assert (databases.fetchall(), list(tmp_path.iterdir())) == ([], [])
