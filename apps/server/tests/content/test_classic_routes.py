import pytest

PATH = "/content/classic-routes/to-the-border"


@pytest.fixture
async def classic_route(published_catalog, get_json):
    return await get_json(PATH)


async def test_countries_are_in_order_of_first_visit(classic_route):
    assert classic_route["countries"] == ["VN", "CN"]


async def test_cost_is_daily_costs_plus_converted_fares(classic_route):
    assert classic_route["estimatedCostUsd"] == {"min": 135, "max": 190}


async def test_stay_defaults_to_one_night(classic_route):
    item = classic_route["days"][0]["items"][0]

    assert (item["kind"], item["title"], item["nightCount"]) == ("stay", "Lantern House", 1)


async def test_leg_endpoint_has_the_stop_name_and_its_destination(classic_route):
    assert classic_route["days"][1]["items"][0]["leg"]["from"] == {
        "name": "Hanoi station",
        "destination": {
            "id": "hanoi",
            "name": "Hanoi",
            "country": "VN",
            "lat": 21.03,
            "lon": 105.85,
            "timeZone": "Asia/Ho_Chi_Minh",
            "utcOffsetMinutes": 420,
        },
    }


async def test_night_ride_arrives_on_the_next_day(classic_route):
    leg = classic_route["days"][1]["items"][0]["leg"]

    assert (leg["arrivalTime"], leg["arrivalDayOffset"]) == ("04:00", 1)


async def test_arrival_is_in_the_destinations_time_zone(classic_route):
    assert classic_route["days"][2]["items"][0]["leg"]["arrivalTime"] == "11:30"


async def test_night_ride_without_a_departure_has_a_day_offset_but_no_time(
    edit_catalog, publish_fixture, get_json
):
    edit_catalog("classic-routes/to-the-border.yaml", ', departure: "22:00"', "")
    await publish_fixture()

    leg = (await get_json(PATH))["days"][1]["items"][0]["leg"]

    assert (leg["arrivalTime"], leg["arrivalDayOffset"]) == (None, 1)


@pytest.mark.parametrize(("country", "expected"), [("CN", ["to-the-border"]), ("TH", [])])
async def test_list_filters_by_country(published_catalog, list_ids, country, expected):
    assert await list_ids("/content/classic-routes", country=country) == expected
