import httpx
import psycopg
import pytest
from sqlmodel import SQLModel

from dev.database import DatabaseSetupError, create_temporary_database
from dev.mailer import ConsoleMailer
from slowboat.database import build_libpq_url
from slowboat.main import create_app
from slowboat.settings import Settings
from tests.clock import FixedClock


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def migrated_database_url():
    try:
        with create_temporary_database() as database_url:
            yield database_url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture
def database_url(migrated_database_url):
    """The URL of a migrated database whose tables are empty."""
    with psycopg.connect(build_libpq_url(migrated_database_url)) as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(f'DELETE FROM "{table.name}"')
    return migrated_database_url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-with-at-least-32-characters",
        document_directory=tmp_path / "documents",
    )


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture
async def app(settings, mailer, clock):
    app = create_app(settings, mailer, clock=clock)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        yield client
