import psycopg
from alembic import command

from dev.database import build_alembic_config, create_temporary_database

INSERT_COUNTRY = """
    INSERT INTO country (id, position, search_names, search_text, data)
    VALUES ('TL', 0, ' timorleste ', ' timorleste timor leste ', '{}')
"""
SELECT_SEARCH_COLUMNS = "SELECT search_names, search_tokens, search_prefixes FROM country"


def test_upgrade_derives_the_search_columns_of_published_rows():
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)
        command.downgrade(config, "0002")
        with psycopg.connect(database_url, autocommit=True) as connection:
            connection.execute(INSERT_COUNTRY)

            command.upgrade(config, "head")

            row = connection.execute(SELECT_SEARCH_COLUMNS).fetchone()

    assert row == ("'timorleste'", "'leste' 'timor' 'timorleste'", "'lest' 'timo'")
