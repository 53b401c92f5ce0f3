"""Database engine, sessions and the request dependency."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Annotated, Any

import orjson
from fastapi import Depends, Request
from sqlalchemy import (
    URL,
    Executable,
    Result,
    Select,
    TableValuedAlias,
    TextClause,
    UpdateBase,
    make_url,
)
from sqlalchemy.dialects import postgresql
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import class_mapper
from sqlmodel import JSON, SQLModel, Text, bindparam, column, func, text
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
# Below the idle timeouts after which firewalls and load balancers drop a connection.
MAX_CONNECTION_AGE_SECONDS = 230

SessionFactory = async_sessionmaker[AsyncSession]


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    """Yield a session factory for `database_url` and close its connection pool on exit."""
    engine = create_async_engine(
        build_sqlalchemy_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_recycle=MAX_CONNECTION_AGE_SECONDS,
        json_deserializer=orjson.loads,
        # Statement parameters are users' data and must not reach the log through an exception.
        hide_parameters=True,
    )
    try:
        yield async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)
    finally:
        await engine.dispose()


def bind_json_rows(model: type[SQLModel], parameter_name: str) -> TableValuedAlias:
    """Return a table with the columns of `model`, read from the text of a JSON array of objects.

    The driver binds one value instead of one per cell, and one statement serves any row count.
    """
    rows_json = bindparam(parameter_name, type_=Text).cast(JSON)
    columns = [column(source.name, source.type) for source in class_mapper(model).columns]
    return func.json_to_recordset(rows_json).table_valued(*columns).render_derived(with_types=True)


def precompile_statement(statement: Select[Any] | UpdateBase) -> TextClause:
    """Return `statement` as SQL text with the same typed parameters, and untyped result columns.

    SQLAlchemy 2.0 does not cache a statement with ON CONFLICT, and compiles it at each execution.
    """
    dialect = postgresql.dialect(paramstyle="named")  # type: ignore[no-untyped-call]
    compiled = statement.compile(dialect=dialect)
    parameters = [
        bindparam(name, parameter.value, parameter.type, required=parameter.required)
        for parameter, name in compiled.bind_names.items()
    ]
    return text(str(compiled)).bindparams(*parameters)


async def execute_statement(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> Result[Any]:
    """Run `statement` on the session's connection, which is faster than `session.exec`.

    The session is not flushed, and a selected model is returned as its columns.
    """
    return await session.run_sync(
        lambda sync_session: sync_session.connection().execute(statement, parameters)
    )


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory() as session:
        yield session


# Function scope releases the connection when the handler returns, so a streaming response holds
# none. Services commit explicitly; anything uncommitted is rolled back.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
