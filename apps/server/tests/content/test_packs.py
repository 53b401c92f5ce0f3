import pytest

pytestmark = pytest.mark.usefixtures("published_catalog")


async def list_pack_ids(get_json, country, field):
    return [entry["id"] for entry in (await get_json(f"/content/packs/{country}"))[field]]


async def test_pack_has_the_routes_that_touch_the_country(get_json):
    assert await list_pack_ids(get_json, "CN", "routes") == ["hekou-kunming", "sa-pa-hekou"]


async def test_pack_has_the_foreign_stop_of_an_international_route(get_json):
    stop_ids = await list_pack_ids(get_json, "CN", "stops")

    assert stop_ids == ["hekou-station", "kunming-station", "sa-pa-station"]


async def test_pack_has_the_foreign_destination_of_an_international_route(get_json):
    assert await list_pack_ids(get_json, "CN", "destinations") == ["sa-pa", "kunming", "hekou"]


async def test_pack_has_the_countrys_crossings(get_json):
    assert await list_pack_ids(get_json, "CN", "borderCrossings") == ["lao-cai-hekou"]


async def test_pack_has_a_classic_route_that_starts_abroad(get_json):
    assert await list_pack_ids(get_json, "CN", "classicRoutes") == ["to-the-border"]


async def test_pack_has_a_foreign_place_that_its_article_links_to(get_json):
    assert "hekou-market" in await list_pack_ids(get_json, "VN", "places")


async def test_pack_omits_a_scheduled_feed_item(get_json):
    assert await list_pack_ids(get_json, "VN", "feedItems") == ["hanoi-beds", "hanoi-walk"]


async def test_pack_guide_equals_the_online_guide(get_json):
    assert (await get_json("/content/packs/VN"))["guide"] == await get_json("/content/guides/VN")


async def test_country_list_states_the_packs_sizes(client, get_json):
    response = await client.get("/content/packs/VN", headers={"Accept-Encoding": "gzip"})

    country = (await get_json("/content/countries"))["items"][0]

    assert country["packSizeBytes"] == len(response.content)
    assert country["packDownloadBytes"] == int(response.headers["Content-Length"])
