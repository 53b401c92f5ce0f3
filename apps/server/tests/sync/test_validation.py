import json

import pytest

from tests.records import (
    build_expense,
    build_item,
    build_record,
    build_tombstone,
    build_trip,
)
from tests.user_client import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
HANOI = {
    "id": "hanoi",
    "name": "Hà Nội",
    "country": "VN",
    "lat": 21.028511,
    "lon": 105,
    "timeZone": "Asia/Ho_Chi_Minh",
    "utcOffsetMinutes": 420,
}
INVALID_CHANGES = {
    "NUL": build_item(title="a\x00b"),
    "lone surrogate": build_item(title="\ud83d"),
    "title of 201 characters": build_item(title="a" * 201),
    "impossible date": build_item(dayId="2027-02-30"),
    "unknown field": build_item(rating=5),
    "unknown type": build_record("photo", "photo-1", 1, {}),
    "timestamp over 53 bits": build_item(updated_at=2**63),
    "negative amount": build_expense(amountMinor=-1),
    "fractional amount": build_expense(amountMinor=1.5),
    "zero rate": build_expense(rateToBase="0.00"),
    "no shares": build_expense(shares=[]),
    "repeated share": build_expense(shares=[{"memberId": "owner", "value": 1}] * 2),
    "NaN": build_record(
        "day", "2027-03-01", 1, {"title": None, "destination": HANOI | {"lat": float("nan")}}
    ),
    "trip of 121 days": build_trip(startDate="2027-01-01", endDate="2027-05-01"),
    "end before start": build_trip(endDate="2027-02-28"),
    "trip record with another id": build_trip("trip-2"),
    "trip tombstone": build_tombstone("trip", "trip-1"),
    "member tombstone": build_tombstone("member", "owner"),
    "day tombstone": build_tombstone("day", "2027-03-01"),
    "null": None,
    "not an object": [1],
}


@pytest.mark.parametrize("change", INVALID_CHANGES.values(), ids=INVALID_CHANGES.keys())
async def test_invalid_change_is_rejected_alone(owner, change):
    valid_changes = [build_item("before"), build_item("after")]
    changes = [valid_changes[0], change, valid_changes[1]]
    trip = {"tripId": "trip-1", "cursor": await owner.get_cursor(), "changes": changes}

    response = await owner.post(
        "/trips/sync", content=json.dumps({"trips": [trip]}), headers=JSON_HEADERS
    )

    result = response.json()["trips"][0]
    assert result["rejections"] == [{"index": 1, "code": "invalid"}]
    assert result["records"] == valid_changes


async def test_record_cannot_change_its_type(owner):
    result = await owner.sync(build_item("owner", 2))

    assert result["rejections"] == [{"index": 0, "code": "typeChanged"}]


async def test_base_currency_is_immutable(owner):
    result = await owner.sync(build_trip(updated_at=2, baseCurrency="EUR"))

    assert result["rejections"] == [{"index": 0, "code": "baseCurrencyLocked"}]


@pytest.mark.parametrize("rate", ["0.0000001", "26000.00", "0.00003846153846153846153846"])
async def test_rate_is_returned_byte_for_byte(owner, rate):
    await owner.sync(build_expense(rateToBase=rate))

    assert (await owner.pull_records())["expense-1"]["data"]["rateToBase"] == rate


async def test_length_limits_count_code_points(owner):
    assert (await owner.sync(build_item(title="🛵" * 200)))["rejections"] == []


async def test_nested_data_is_returned_unchanged(owner):
    leg = {
        "mode": "sleeperBus",
        "from": {"name": "Hà Nội", "destination": HANOI},
        "to": None,
        "arrivalTime": "05:30",
        "arrivalDayOffset": 1,
        "routeId": None,
        "borderCrossingId": None,
    }
    item = build_item(kind="transport", title=" Night bus ", leg=leg)
    await owner.sync(item)

    assert (await owner.pull_records())["item-1"] == item


async def test_more_than_500_changes_across_trips_are_refused(owner):
    trip = {"tripId": "trip-1", "cursor": None, "changes": [build_item()] * 251}

    response = await owner.post("/trips/sync", json={"trips": [trip, trip]})

    assert get_error(response) == (422, "invalidRequest")


async def test_json_body_over_one_mebibyte_gets_413(client):
    response = await client.post("/trips/sync", content=bytes(1_048_577), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        pytest.param(b"", 422, id="empty"),
        pytest.param(b'{"trips": [', 422, id="truncated"),
        pytest.param(b'{"trips": "\xff"}', 400, id="not UTF-8"),
        pytest.param(b"[" * 100_000, 400, id="deeply nested"),
        pytest.param(b'{"trips": [{"tripId": "\\ud83d"}]}', 422, id="lone surrogate"),
    ],
)
async def test_malformed_body_is_a_client_error(owner, body, expected_status):
    response = await owner.post("/trips/sync", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected_status
