import pytest

pytestmark = pytest.mark.usefixtures("published_catalog")


async def get_route(get_json, route_id):
    routes = (await get_json("/content/routes"))["routes"]
    return next(route for route in routes if route["id"] == route_id)


async def get_holiday(get_json, date):
    holidays = (await get_json("/content/guides/VN"))["holidays"]
    return next(holiday for holiday in holidays if holiday["date"] == date)


async def test_guide_accepts_a_lower_case_country(get_json):
    assert (await get_json("/content/guides/vn"))["sections"]["visa"] == "## About visa"


async def test_unknown_values_are_null(get_json):
    assert (await get_json("/content/guides/VN"))["entry"]["rules"][1] == {
        "passports": ["US"],
        "kind": "eVisa",
        "isEstimate": True,
        "maxStayDays": None,
        "feeUsd": None,
        "note": None,
        "officialUrl": None,
        "source": None,
    }


async def test_holiday_with_a_note_is_major(get_json):
    assert await get_holiday(get_json, "2027-02-06") == {
        "date": "2027-02-06",
        "name": "Lunar New Year",
        "isMajor": True,
        "festival": "Tet",
        "note": "Tickets sell out.",
    }


async def test_holiday_without_a_note_is_not_major(get_json):
    assert (await get_holiday(get_json, "2027-01-01"))["isMajor"] is False


async def test_route_between_two_slugs_is_bookable(get_json):
    route = await get_route(get_json, "hanoi-sa-pa")

    assert (route["bookable"], route["bookingRef"]) == (True, "hanoi/sapa")


async def test_route_to_a_destination_without_a_slug_is_not_bookable(get_json):
    route = await get_route(get_json, "sa-pa-hekou")

    assert (route["bookable"], route["bookingRef"]) == (False, None)


async def test_editor_can_turn_off_booking(get_json, edit_catalog, publish_fixture):
    edit_catalog("vn/routes.yaml", "  mode:", "  bookable: false\n  mode:")
    await publish_fixture()

    assert (await get_route(get_json, "hanoi-sa-pa"))["bookingRef"] is None


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({"kind": "story"}, ["hanoi-beds"]),
        ({"category": "attraction"}, ["hanoi-walk"]),
        ({"destinationId": "sa-pa"}, ["hanoi-walk"]),
        ({"country": "CN"}, []),
        ({"query": "walk"}, ["hanoi-walk"]),
    ],
)
async def test_feed_applies_a_filter(list_ids, parameters, expected):
    assert await list_ids("/content/feed", **parameters) == expected


async def test_feed_cursor_leads_to_the_last_page(get_json):
    first_page = await get_json("/content/feed", limit=1)

    last_page = await get_json("/content/feed", limit=1, cursor=first_page["nextCursor"])

    assert (last_page["items"][0]["id"], last_page["nextCursor"]) == ("hanoi-walk", None)


async def test_feed_item_has_the_places_that_it_links_to(get_json):
    detail = await get_json("/content/feed/hanoi-walk")

    assert [place["name"] for place in detail["places"]] == ["Hoan Kiem Lake", "Border Market"]


async def test_destination_has_its_places_in_the_editors_order(get_json):
    places = (await get_json("/content/destinations/hanoi"))["places"]

    assert [place["sourceId"] for place in places] == ["osm:n1", "osm:n2", "osm:n3", "osm:n4"]


async def test_destination_has_the_feed_items_about_it(get_json):
    detail = await get_json("/content/destinations/hanoi")

    assert [item["id"] for item in detail["feedItems"]] == ["hanoi-walk"]


async def test_place_lists_others_within_one_kilometre_nearest_first(get_json):
    nearby = (await get_json("/content/places/hanoi-lantern-house"))["nearby"]

    assert [(place["id"], place["distanceMeters"]) for place in nearby] == [
        ("hanoi-casa-palace", 222),
        ("hanoi-lake", 556),
    ]


async def test_photo_url_serves_the_editors_file(client, get_json, catalog_directory):
    [photo] = (await get_json("/content/places/hanoi-lake"))["place"]["photos"]

    response = await client.get(photo["url"])

    assert response.headers["Content-Type"] == "image/png"
    assert response.content == (catalog_directory / "photos/lake.png").read_bytes()


async def test_rates_are_decimal_strings(get_json):
    assert await get_json("/content/rates") == {
        "date": "2027-01-01",
        "source": "Test rates",
        "perUsd": {"USD": "1", "VND": "25000", "CNY": "7"},
    }


async def test_credits_name_the_licence(get_json):
    assert (await get_json("/content/credits"))["items"][0]["licence"] == "ODbL 1.0"


@pytest.mark.parametrize(
    "resource", ["guides", "packs", "feed", "destinations", "places", "classic-routes", "photos"]
)
async def test_unknown_id_is_not_found(client, resource):
    response = await client.get(f"/content/{resource}/zz")

    assert (response.status_code, response.json()["code"]) == (404, "notFound")


async def test_matching_etag_gets_no_body(client):
    etag = (await client.get("/content/routes")).headers["ETag"]

    response = await client.get("/content/routes", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_outdated_etag_gets_the_new_body(client, edit_catalog, publish_fixture):
    etag = (await client.get("/content/routes")).headers["ETag"]
    edit_catalog("vn/routes.yaml", "360", "390")
    await publish_fixture()

    response = await client.get("/content/routes", headers={"If-None-Match": etag})

    assert response.status_code == 200
