import asyncio
import shutil

import pytest
from sqlalchemy.exc import DBAPIError

from slowboat.content.publishing.schedule import publish_due_content
from slowboat.jobs import list_jobs

pytestmark = pytest.mark.usefixtures("published_catalog")


async def get_versions(get_json):
    countries = (await get_json("/content/countries"))["items"]
    return {country["code"]: country["packVersion"] for country in countries}


async def test_unchanged_catalog_keeps_every_version(publish_fixture, get_json, clock):
    clock.advance(hours=1)

    await publish_fixture()

    assert await get_versions(get_json) == {"VN": 1803902400, "CN": 1803902400}


async def test_edit_increases_only_its_countrys_version(publish_fixture, edit_catalog, get_json):
    edit_catalog("vn/guide/sim.md", "About", "More about")

    await publish_fixture()

    assert await get_versions(get_json) == {"VN": 1803902401, "CN": 1803902400}


async def test_international_route_edit_changes_both_countries(publish_fixture, edit_catalog):
    edit_catalog("international/routes.yaml", "fareMax: 10", "fareMax: 12")

    assert await publish_fixture() == ["CN", "VN"]


async def test_new_rates_change_no_version(publish_fixture, edit_catalog):
    edit_catalog("rates.yaml", "25000", "20000")

    assert await publish_fixture() == []


async def test_failed_publication_keeps_the_previous_content(
    publish_fixture, edit_catalog, list_ids
):
    edit_catalog("vn/articles/hanoi-walk.md", "Circle", "PostgreSQL refuses \0")

    with pytest.raises(DBAPIError):
        await publish_fixture()

    assert await list_ids("/content/feed") == ["hanoi-beds", "hanoi-walk"]


async def test_concurrent_publications_both_succeed(publish_fixture):
    assert await asyncio.gather(publish_fixture(), publish_fixture()) == [[], []]


async def test_removed_entry_is_unpublished(publish_fixture, catalog_directory, list_ids):
    (catalog_directory / "vn/stories.yaml").unlink()

    await publish_fixture()

    assert await list_ids("/content/feed") == ["hanoi-walk"]


async def test_new_country_directory_gets_a_pack(
    publish_fixture, catalog_directory, edit_catalog, get_json
):
    ignore = shutil.ignore_patterns("places", "stops.yaml", "routes.yaml")
    shutil.copytree(catalog_directory / "cn", catalog_directory / "jp", ignore=ignore)
    edit_catalog("jp/country.yaml", "code: CN", "code: JP")
    edit_catalog("jp/country.yaml", "kunming", "tokyo")
    edit_catalog("jp/destinations.yaml", "kunming", "tokyo")
    edit_catalog("jp/destinations.yaml", "hekou", "kyoto")

    await publish_fixture()

    assert (await get_json("/content/packs/JP"))["guide"]["mainDestinationId"] == "tokyo"


async def test_job_leaves_an_item_that_is_not_due(session, clock, client):
    await publish_due_content(session, now=clock())

    assert (await client.get("/content/feed/scheduled")).status_code == 404


async def test_job_adds_a_due_item_to_the_feed(session, clock, list_ids):
    clock.advance(hours=12)

    await publish_due_content(session, now=clock())

    assert await list_ids("/content/feed") == ["scheduled", "hanoi-beds", "hanoi-walk"]


async def test_job_updates_the_pack_of_a_due_item(session, clock, get_json):
    clock.advance(hours=12)

    await publish_due_content(session, now=clock())

    assert await get_versions(get_json) == {"VN": 1803945600, "CN": 1803902400}


async def test_job_is_scheduled(settings):
    assert ("publish content", publish_due_content, 5) in list_jobs(settings)
