from sqlmodel import text

from slowboat.sync.repository import get_records
from tests.records import TRIP_ID, build_item

COUNT_READ_ROWS = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
    " WHERE relname = 'trip_record'"
)


async def test_cached_plan_reads_only_the_requested_record(owner, session):
    await owner.sync(*(build_item(f"item-{index}") for index in range(400)))
    # The plan would otherwise depend on when autovacuum last saw the table.
    await session.exec(text("ANALYZE trip_record"))
    await session.exec(text("SET LOCAL plan_cache_mode = force_generic_plan"))
    initial_row_count = await session.scalar(COUNT_READ_ROWS)

    await get_records(session, TRIP_ID, ["item-399"])

    assert await session.scalar(COUNT_READ_ROWS) - initial_row_count == 1
