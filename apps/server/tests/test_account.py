from sqlmodel import SQLModel

from tests.records import PRIVATE_RECORDS, build_document, build_expense, build_member
from tests.user_client import get_error


async def dump_database(session):
    tables = SQLModel.metadata.sorted_tables
    return str([[tuple(row) for row in await session.exec(table.select())] for table in tables])


async def test_display_name_is_trimmed(non_member):
    response = await non_member.patch("/account", json={"displayName": "  Linh "})

    assert response.json()["displayName"] == "Linh"


async def test_blank_display_name_is_refused(non_member):
    response = await non_member.patch("/account", json={"displayName": "  "})

    assert get_error(response) == (422, "invalidRequest")


async def test_display_name_replaces_a_member_name_from_a_fast_clock(owner, member):
    await owner.sync(build_member("member", 4_000_000_000_000))

    await member.patch("/account", json={"displayName": "Linh"})

    expected = build_member("member", 4_000_000_000_001, displayName="Linh")
    assert (await owner.pull_records())["member"] == expected


async def test_deletion_invalidates_tokens_even_if_the_address_returns(member, sign_in):
    await member.delete("/account")
    await sign_in("member")

    assert get_error(await member.get("/account")) == (401, "unauthorized")


async def test_deletion_leaves_no_personal_data(member, session):
    user_id = (await member.patch("/account", json={"displayName": "Linh"})).json()["id"]
    await member.sync(*PRIVATE_RECORDS)

    await member.delete("/account")

    dump = await dump_database(session)
    personal_data = [user_id, "member@example.com", "Linh", "Inhaler", "private-1"]
    assert [text for text in personal_data if text in dump] == []


async def test_deletion_keeps_shared_expenses(owner, member):
    expense = build_expense(payerId="member", createdBy="member")
    await member.sync(expense)

    await member.delete("/account")

    assert (await owner.pull_records())["expense-1"] == expense


async def test_deleted_account_becomes_a_former_member(owner, member):
    await member.delete("/account")

    membership = (await owner.pull_memberships())["member"]
    assert (membership["userId"], membership["removedAt"]) == (None, 1_803_902_400_000)


async def test_deletion_removes_a_shared_passport_but_not_a_ticket(owner, member):
    for document_type in ("passport", "ticket"):
        await member.sync(build_document(document_type, type=document_type, addedBy="member"))
        await member.upload(document_id=document_type)

    await member.delete("/account")

    assert (await owner.get("/documents/passport")).status_code == 404
    assert (await owner.get("/documents/ticket")).status_code == 200


async def test_deleting_the_owner_passes_the_trip_to_a_member(owner, member):
    await owner.delete("/account")

    assert (await member.pull_memberships())["member"]["role"] == "owner"


async def test_deleting_the_only_account_of_a_trip_erases_the_trip(owner, session):
    await owner.delete("/account")

    assert "Hanoi loop" not in await dump_database(session)
