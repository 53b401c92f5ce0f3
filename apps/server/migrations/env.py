"""Alembic environment. Migrates DATABASE_URL, or `config.attributes["database_url"]` if set."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import slowboat.api  # noqa: F401 (imports every domain, which registers its tables)
from slowboat.database import build_sqlalchemy_url
from slowboat.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
