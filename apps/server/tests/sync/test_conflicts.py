import pytest

from tests.records import build_expense, build_item, build_note, build_record, build_tombstone


async def pull_notes(client):
    records = (await client.pull_records()).values()
    notes = [record["data"] for record in records if record["type"] == "note" and record["data"]]
    return sorted((note["text"], note["isConflictCopy"]) for note in notes)


@pytest.mark.parametrize(
    ("updated_at", "expected_title"), [(9, "First"), (10, "First"), (11, "Second")]
)
async def test_only_a_later_edit_replaces_a_record(owner, member, updated_at, expected_title):
    await owner.sync(build_item(updated_at=10, title="First"))

    await member.sync(build_item(updated_at=updated_at, title="Second"))

    assert (await owner.pull_records())["item-1"]["data"]["title"] == expected_title


async def test_timestamp_from_a_fast_clock_is_not_clamped(owner):
    await owner.sync(build_item(updated_at=4_000_000_000_000))

    assert (await owner.pull_records())["item-1"]["updatedAt"] == 4_000_000_000_000


async def test_retried_push_changes_nothing(owner):
    cursor = await owner.get_cursor()
    first_result = await owner.sync(build_item(), cursor=cursor)

    assert await owner.sync(build_item(), cursor=cursor) == first_result


async def test_earlier_delete_wins_over_a_stored_edit(owner, member):
    await owner.sync(build_item(updated_at=10))

    await member.sync(build_tombstone("item", "item-1", 5))

    assert (await owner.pull_records())["item-1"]["data"] is None


async def test_tombstone_of_an_unknown_id_stops_a_delayed_create(owner):
    await owner.sync(build_tombstone("item", "item-1", 5))

    await owner.sync(build_item(updated_at=10))

    assert (await owner.pull_records())["item-1"]["data"] is None


async def test_loser_receives_a_winner_that_precedes_its_cursor(owner, member):
    winner = build_item(updated_at=10, title="Winner")
    await owner.sync(winner)

    result = await member.sync(build_item(updated_at=5), cursor=await member.get_cursor())

    assert result["records"] == [winner]


async def test_batch_that_repeats_an_id_keeps_the_latest(owner):
    changes = [build_item(updated_at=updated_at) for updated_at in (2, 1, 3)]

    result = await owner.sync(*changes, cursor=await owner.get_cursor())

    assert result["records"] == [build_item(updated_at=3)]


async def test_amount_and_shares_come_from_one_writer(owner, member):
    later = build_expense(updated_at=3, shares=[{"memberId": "member", "value": 1}])
    await member.sync(later)

    await owner.sync(build_expense(updated_at=2, amountMinor=5))

    assert (await owner.pull_records())["expense-1"] == later


async def test_transfer_marked_by_both_parties_is_one_settlement(owner, member):
    data = {"fromId": "member", "toId": "owner", "amountMinor": 200, "date": "2027-03-02"}
    for time, client in enumerate([owner, member]):
        await client.sync(
            build_record("settlement", "member:owner:200:0", time, data | {"createdAt": time})
        )

    types = [record["type"] for record in (await owner.sync())["records"]]
    assert types.count("settlement") == 1


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
async def test_concurrent_note_edits_keep_the_earlier_text_as_a_copy(owner, order):
    await owner.sync(build_note("Meet", "owner", 1))
    edits = [build_note("Meet at 8", "owner", 2, 1), build_note("Meet at 9", "member", 3, 1)]

    for index in order:
        await owner.sync(edits[index])

    assert await pull_notes(owner) == [("Meet at 8", True), ("Meet at 9", False)]


async def test_note_edits_with_equal_timestamps_keep_both_texts(owner, member):
    await owner.sync(build_note("Meet at 8", "owner", 2, 1))

    await member.sync(build_note("Meet at 9", "member", 2, 1))

    assert await pull_notes(owner) == [("Meet at 8", False), ("Meet at 9", True)]


async def test_concurrent_note_edits_on_two_installations_of_one_member_keep_both_texts(owner):
    await owner.sync(build_note("Meet at 8", "owner", 2, 1, installation_id="phone-1"))

    await owner.sync(build_note("Meet at 9", "owner", 3, 1, installation_id="phone-2"))

    assert await pull_notes(owner) == [("Meet at 8", True), ("Meet at 9", False)]


async def test_equal_timestamp_from_another_installation_is_not_a_retry(owner):
    await owner.sync(build_note("Meet at 8", "owner", 2, 1, installation_id="phone-1"))

    await owner.sync(build_note("Meet at 9", "owner", 2, 1, installation_id="phone-2"))

    assert await pull_notes(owner) == [("Meet at 8", False), ("Meet at 9", True)]


async def test_sequential_note_edits_make_no_copy(owner, member):
    await owner.sync(build_note("Meet at 8", "owner", 1))

    await member.sync(build_note("Meet at 9", "member", 2, 1))

    assert await pull_notes(owner) == [("Meet at 9", False)]


async def test_note_edit_after_a_lost_response_makes_no_copy(owner):
    await owner.sync(build_note("Meet at 8", "owner", 2, 1))

    await owner.sync(build_note("Meet at 9", "owner", 3, 1))

    assert await pull_notes(owner) == [("Meet at 9", False)]


async def test_retried_note_push_makes_no_copy_after_a_later_edit(owner, member):
    await owner.sync(build_note("Meet at 8", "owner", 1))
    await member.sync(build_note("Meet at 9", "member", 2, 1))

    await owner.sync(build_note("Meet at 8", "owner", 1))

    assert await pull_notes(owner) == [("Meet at 9", False)]
