import shutil
from pathlib import Path

import psycopg
import pytest
from sqlmodel import SQLModel

from dev.database import create_temporary_database
from slowboat.content.catalog import load_catalog
from slowboat.content.place_import.parser import parse_places
from slowboat.content.place_import.writer import import_places
from slowboat.content.publishing.catalog import publish_catalog
from slowboat.database import build_libpq_url, open_database
from tests.clock import FixedClock

FIXTURE_CATALOG_DIRECTORY = Path(__file__).parent / "fixtures" / "catalog"


@pytest.fixture
def catalog_directory(tmp_path):
    return shutil.copytree(FIXTURE_CATALOG_DIRECTORY, tmp_path / "catalog")


@pytest.fixture
def edit_catalog(catalog_directory):
    def replace_text(file_path, old_text, new_text):
        path = catalog_directory / file_path
        text = path.read_text(encoding="utf-8")
        assert old_text in text
        path.write_text(text.replace(old_text, new_text, 1), encoding="utf-8")

    return replace_text


@pytest.fixture
def publish_fixture(app, catalog_directory, clock):
    async def publish_directory():
        async with app.state.session_factory() as session:
            return await publish_catalog(session, load_catalog(catalog_directory), now=clock())

    return publish_directory


@pytest.fixture(scope="session")
async def published_table_dumps():
    """Each table's rows after publishing, because copying them is much faster than publishing."""
    dumps = {}
    with create_temporary_database() as database_url:
        async with open_database(database_url) as session_factory, session_factory() as session:
            await publish_catalog(
                session, load_catalog(FIXTURE_CATALOG_DIRECTORY), now=FixedClock()()
            )
        with psycopg.connect(build_libpq_url(database_url)) as connection:
            for table_name in SQLModel.metadata.tables:
                with connection.cursor().copy(f'COPY "{table_name}" TO STDOUT') as copy:
                    dumps[table_name] = b"".join(copy)
    return {table_name: dump for table_name, dump in dumps.items() if dump}


@pytest.fixture
def published_catalog(database_url, published_table_dumps):
    with psycopg.connect(build_libpq_url(database_url)) as connection:
        for table_name, dump in published_table_dumps.items():
            with connection.cursor().copy(f'COPY "{table_name}" FROM STDIN') as copy:
                copy.write(dump)


@pytest.fixture
def import_rows(app, tmp_path):
    async def import_csv_rows(*rows):
        path = tmp_path / "places.csv"
        path.write_text("\n".join(["source_id,name,category,lat,lon", *rows]), encoding="utf-8")
        async with app.state.session_factory() as session:
            return await import_places(session, parse_places(path), lambda _: None)

    return import_csv_rows


@pytest.fixture
def get_json(client):
    async def request_json(path, **parameters):
        response = await client.get(path, params=parameters)
        return response.raise_for_status().json()

    return request_json


@pytest.fixture
def list_ids(get_json):
    async def request_ids(path, **parameters):
        return [item["id"] for item in (await get_json(path, **parameters))["items"]]

    return request_ids
