import shutil
from pathlib import Path

import pytest

from slowboat.content.catalog import load_catalog
from slowboat.content.place_import.parser import parse_places
from slowboat.content.place_import.writer import import_places
from slowboat.content.publishing.catalog import publish_catalog
from tests.clock import FixedClock
from tests.table_dumps import clear_tables, dump_tables, restore_tables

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
async def published_table_dumps(session_factory, admin_connection):
    clear_tables(admin_connection)
    async with session_factory() as session:
        await publish_catalog(session, load_catalog(FIXTURE_CATALOG_DIRECTORY), now=FixedClock()())
    return dump_tables(admin_connection)


@pytest.fixture
def published_catalog(database_url, admin_connection, published_table_dumps):
    restore_tables(admin_connection, published_table_dumps)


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
