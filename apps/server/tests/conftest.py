import asyncio
import socket
from contextlib import AsyncExitStack

import psycopg
import pytest
import uvicorn

from dev.database import DatabaseSetupError, create_temporary_database
from dev.mailer import ConsoleMailer
from slowboat.api import create_api
from slowboat.database import build_libpq_url, open_database
from slowboat.sync.events import run_event_broker
from tests.clock import FixedClock
from tests.records import build_member, build_trip
from tests.settings import build_settings
from tests.table_dumps import clear_tables
from tests.user_client import LOOPBACK_CLIENT_OPTIONS, UserClient, create_app_client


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


@pytest.fixture(scope="session")
def admin_connection(migrated_database_url):
    with psycopg.connect(build_libpq_url(migrated_database_url), autocommit=True) as connection:
        yield connection


@pytest.fixture
def database_url(migrated_database_url, admin_connection):
    """The URL of a migrated database whose tables are empty."""
    clear_tables(admin_connection)
    return migrated_database_url


@pytest.fixture
def settings(database_url, tmp_path):
    return build_settings(database_url, tmp_path / "documents")


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def mailer():
    return ConsoleMailer()


@pytest.fixture(scope="session")
def api():
    """Built once, because compiling the routes takes longer than most tests."""
    return create_api()


@pytest.fixture(scope="session")
async def session_factory(migrated_database_url):
    """Shared, because a new engine opens its connections and compiles every statement again."""
    async with open_database(migrated_database_url) as session_factory:
        yield session_factory


@pytest.fixture
def app(api, settings, mailer, clock, session_factory):
    settings.document_directory.mkdir()
    api.state.settings = settings
    api.state.mailer = mailer
    api.state.clock = clock
    api.state.session_factory = session_factory
    return api


@pytest.fixture
async def session(app):
    async with app.state.session_factory() as session:
        yield session


@pytest.fixture
async def client(app):
    async with create_app_client(app) as client:
        yield client


@pytest.fixture
async def sign_in(app, mailer):
    """A function that signs in as `name`@example.com and returns that user's client."""
    async with AsyncExitStack() as stack:

        async def sign_in(name):
            client = await stack.enter_async_context(create_app_client(app))
            await client.sign_in(name, mailer)
            return client

        yield sign_in


@pytest.fixture
async def owner(sign_in):
    """The user who has shared TRIP_ID, with member id "owner"."""
    client = await sign_in("owner")
    await client.sync(build_trip(), build_member("owner"), ownerMemberId="owner")
    return client


@pytest.fixture
async def member(owner, sign_in):
    """A user who has joined TRIP_ID, with member id "member"."""
    client = await sign_in("member")
    await owner.sync(build_member("member"))
    (await client.join(await owner.create_invite(), "member")).raise_for_status()
    return client


@pytest.fixture
async def non_member(sign_in):
    return await sign_in("non-member")


@pytest.fixture
async def connect(app, database_url):
    """A function that connects a client's user over loopback, since ASGITransport cannot stream."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        task = asyncio.create_task(server.serve([listener]))
        async with run_event_broker(database_url) as event_broker, AsyncExitStack() as stack:
            app.state.event_broker = event_broker

            async def connect(client):
                socket_client = UserClient(
                    base_url=server_url, headers=client.headers, **LOOPBACK_CLIENT_OPTIONS
                )
                return await stack.enter_async_context(socket_client)

            yield connect
        # Setting `should_exit` would make sse-starlette end every later stream of this process.
        task.cancel()
        await server.shutdown()
