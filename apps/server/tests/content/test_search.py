import unicodedata

import pytest

from slowboat.content.search.statements import build_page_statement

pytestmark = pytest.mark.usefixtures("published_catalog")


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("da lat", "da-lat"),
        ("dalat", "da-lat"),
        (unicodedata.normalize("NFC", "Đà Lạt"), "da-lat"),
        (unicodedata.normalize("NFD", "Đà Lạt"), "da-lat"),
        ("saigon", "ho-chi-minh-city"),
        ("hanio", "hanoi"),
        ("h", "hanoi"),
        ("china", "kunming"),
    ],
)
async def test_destination_search_ranks_the_intended_destination_first(list_ids, query, expected):
    assert (await list_ids("/content/destinations", query=query))[0] == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("HOANKIEM", "hanoi-lake"),
        ("ho guom", "hanoi-lake"),
        ("Hostels in Hanoi", "hanoi-lantern-house"),
        ("เชียง", "sa-pa-terrace-lodge"),
    ],
)
async def test_query_finds_only_the_intended_place(list_ids, query, expected):
    assert await list_ids("/search/places", query=query) == [expected]


@pytest.mark.parametrize(
    "query", ["musuem", "umseum", "muesum", "musum", "musseum", "nuseum", "museumm", "hanoi musem"]
)
async def test_query_tolerates_one_typo(list_ids, query):
    assert await list_ids("/search/places", query=query) == ["hanoi-museum"]


async def test_unrelated_query_finds_nothing(list_ids):
    assert await list_ids("/search/places", query="submarine") == []


async def test_match_inside_a_name_ranks_below_a_destination_match(list_ids):
    place_ids = await list_ids("/search/places", query="sapa")

    assert place_ids == ["sa-pa-terrace-lodge", "hanoi-casa-palace"]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"category": "stay"}, ["hanoi-lantern-house", "sa-pa-terrace-lodge"]),
        ({"destinationId": "sa-pa"}, ["sa-pa-terrace-lodge"]),
        ({"country": "CN"}, ["hekou-market"]),
        ({"south": 22, "west": 103, "north": 22.4, "east": 104}, ["sa-pa-terrace-lodge"]),
        ({"south": 22, "west": 103.9, "north": 23, "east": -170}, ["hekou-market"]),
        (
            {"lat": 21.024, "lon": 105.85, "radiusMeters": 700},
            ["hanoi-lake", "hanoi-lantern-house"],
        ),
    ],
)
async def test_place_search_applies_a_filter(list_ids, parameters, expected):
    assert await list_ids("/search/places", **parameters) == expected


async def test_pages_continue_from_curated_to_imported_places(import_rows, list_ids):
    await import_rows(*(f"osm:w{number},Inn {number},stay,21.03,105.85" for number in range(5)))

    pages = [
        await list_ids("/search/places", category="stay", limit=3, cursor=cursor)
        for cursor in (0, 3, 6)
    ]

    assert pages == [
        ["hanoi-lantern-house", "sa-pa-terrace-lodge", "osm:w0"],
        ["osm:w1", "osm:w2", "osm:w3"],
        ["osm:w4"],
    ]


async def test_pages_of_imported_places_follow_their_rank(import_rows, list_ids):
    await import_rows(
        "osm:inside,Bluelotus,stay,21.03,105.85",
        "osm:word,The Red Lotus,stay,21.03,105.85",
        "osm:prefix,Lotus Garden Residence,stay,21.03,105.85",
        "osm:whole,Lotus,stay,21.03,105.85",
    )

    pages = [
        await list_ids("/search/places", query="lotus", limit=1, cursor=cursor)
        for cursor in range(5)
    ]

    assert pages == [["osm:whole"], ["osm:prefix"], ["osm:word"], ["osm:inside"], []]


async def test_distance_outranks_a_name_prefix(import_rows, list_ids):
    await import_rows("osm:far,Lotus,stay,21.1,105.85", "osm:near,Red Lotus,stay,21.03,105.85")

    place_ids = await list_ids("/search/places", query="lotus", lat=21.03, lon=105.85)

    assert place_ids == ["osm:near", "osm:far"]


async def test_typo_ranks_a_name_with_the_same_first_letters_first(import_rows, list_ids):
    await import_rows(
        "osm:word,Red Lotus,stay,21.03,105.85",
        "osm:prefix,Lotus Garden,stay,21.03,105.85",
        "osm:unrelated,Longhouse,stay,21.03,105.85",
    )

    assert await list_ids("/search/places", query="louts") == ["osm:prefix", "osm:word"]


@pytest.mark.parametrize("query", ["g", "ga", "g l", "gar lo", "gard l", "garden lotu"])
async def test_word_prefix_of_any_length_finds_an_imported_place(import_rows, list_ids, query):
    await import_rows("osm:n9,Lotus Garden,stay,21.03,105.85")

    assert "osm:n9" in await list_ids("/search/places", query=query)


async def test_term_is_compared_beyond_its_indexed_prefix(import_rows, list_ids):
    await import_rows(
        "osm:n8,Lotus Gardiner,stay,21.03,105.85", "osm:n9,Lotus Garden,stay,21.03,105.85"
    )

    assert await list_ids("/search/places", query="garden lotus") == ["osm:n9"]


async def test_name_that_normalizes_beyond_the_lexeme_limit_is_found(import_rows, list_ids):
    name = "ﷺ" * 200
    await import_rows(f"osm:n9,{name},stay,21.03,105.85")

    assert await list_ids("/search/places", query=name) == ["osm:n9"]


async def test_16_letter_query_is_corrected_to_a_17_letter_word(import_rows, list_ids):
    await import_rows("osm:n9,Ratchadaphisekinn,stay,21.03,105.85")

    assert await list_ids("/search/places", query="ratchadapisekinn") == ["osm:n9"]


async def test_imported_typo_does_not_hide_the_curated_correction(import_rows, list_ids):
    await import_rows("osm:n9,Musuem Inn,stay,21.03,105.85")

    assert await list_ids("/search/places", query="musuem") == ["osm:n9", "hanoi-museum"]


@pytest.mark.parametrize(
    "parameters",
    [
        *({"query": query} for query in ("", "%", "_", "\\", "\0", "(a|b*", "ab " * 66, "ﷺ" * 200)),
        *({"query": query} for query in ("o'clock & !a:*", "in the", "%(ids)s {}")),
        {"lat": 90, "lon": 180, "radiusMeters": 1},
        {"lat": 1e-320, "lon": 1e-320},
        {"lat": -21.03, "lon": -74.15},
        {"cursor": "9999999"},
    ],
)
async def test_unusual_input_is_answered(client, parameters):
    assert (await client.get("/search/places", params=parameters)).status_code == 200


@pytest.mark.parametrize(
    "parameters",
    [
        {"query": "a" * 201},
        {"lat": 91, "lon": 0},
        {"lat": "nan", "lon": 0},
        {"lat": 21},
        {"radiusMeters": 500},
        {"south": 21},
        {"south": 22, "west": 0, "north": 21, "east": 1},
        {"destinationId": "\0"},
        {"cursor": "-1"},
    ],
)
async def test_invalid_input_is_refused(client, parameters):
    assert (await client.get("/search/places", params=parameters)).status_code == 422


@pytest.mark.parametrize("path", ["/search/places", "/content/feed"])
async def test_searches_of_one_shape_share_their_statements(list_ids, path):
    await list_ids(path, query="submarine", country="VN")
    miss_count = build_page_statement.cache_info().misses

    await list_ids(path, query="zeppelin", country="CN")

    assert build_page_statement.cache_info().misses == miss_count
