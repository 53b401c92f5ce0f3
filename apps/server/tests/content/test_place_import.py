import pytest

pytestmark = pytest.mark.usefixtures("published_catalog")

ROW = "osm:n9,Lantern,stay,21.031,105.85"


async def test_second_import_writes_nothing(import_rows):
    assert [await import_rows(ROW), await import_rows(ROW)] == [1, 0]


async def test_import_updates_a_place_by_source_id(import_rows, get_json):
    await import_rows(ROW)

    await import_rows(ROW.replace("Lantern", "Lotus"))

    assert (await get_json("/content/places/osm:n9"))["place"]["name"] == "Lotus"


async def test_import_keeps_a_curated_place(import_rows, get_json):
    await import_rows("osm:n1,Other name,food,21.03,105.85")

    detail = await get_json("/content/places/hanoi-lantern-house")

    assert detail["place"]["name"] == "Lantern House"


@pytest.mark.parametrize(
    ("coordinates", "expected"),
    [
        ("22.4,103.85", "sa-pa"),
        ("22.49,103.95", "hekou"),
        ("20.95,106.05", "hanoi"),
        ("21,100", None),
    ],
)
async def test_imported_place_joins_the_nearest_destination_in_range(
    import_rows, get_json, coordinates, expected
):
    await import_rows(f"osm:n9,Lantern,stay,{coordinates}")

    assert (await get_json("/content/places/osm:n9"))["place"]["destinationId"] == expected


async def test_exact_imported_match_ranks_below_a_curated_one(import_rows, list_ids):
    await import_rows(ROW)

    assert await list_ids("/search/places", query="lantern") == ["hanoi-lantern-house", "osm:n9"]


async def test_curated_list_omits_imported_places(import_rows, list_ids):
    await import_rows(ROW)

    assert await list_ids("/content/places", query="lantern") == ["hanoi-lantern-house"]


async def test_publishing_keeps_imported_places(import_rows, publish_fixture, list_ids):
    await import_rows(ROW)

    await publish_fixture()

    assert "osm:n9" in await list_ids("/search/places")


async def test_pack_omits_imported_places(import_rows, publish_fixture, get_json):
    await import_rows(ROW)
    await publish_fixture()

    places = (await get_json("/content/packs/VN"))["places"]

    assert {place["isCurated"] for place in places} == {True}


async def test_curating_an_imported_place_replaces_it(
    import_rows, edit_catalog, publish_fixture, list_ids
):
    await import_rows(ROW)
    edit_catalog("vn/places/hanoi.yaml", "osm:n1", "osm:n9")

    await publish_fixture()

    assert await list_ids("/search/places", query="lantern") == ["hanoi-lantern-house"]
