"""Stores imported places."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import orjson
from sqlalchemy import text
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import Place
from slowboat.content.place_import.destination_index import DestinationIndex
from slowboat.content.publishing.lock import lock_content
from slowboat.content.repository import IS_CURATED, find_destinations
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.schemas.places import PlaceFields
from slowboat.content.search.place_columns import build_place_search_columns
from slowboat.content.search.spelling import rebuild_tokens
from slowboat.database import bind_json_rows

BATCH_SIZE = 2000


async def import_places(
    session: AsyncSession, places: list[PlaceFields], report_progress: Callable[[int], None]
) -> int:
    """Upserts `places` by source id in one transaction and returns the count of rows written.

    A curated place is never overwritten. `report_progress` receives the size of each batch.
    """
    await lock_content(session)
    destination_index = DestinationIndex(await find_destinations(session))
    curated_source_ids = set(await session.exec(select(Place.source_id).where(IS_CURATED)))

    def encode_batch(batch: list[PlaceFields]) -> str:
        rows = [
            _build_row(place, destination_index.find_nearest(place))
            for place in batch
            if place.source_id not in curated_source_ids
        ]
        return orjson.dumps(rows).decode()

    connection = await session.connection()
    # With the default of 4 MB, counting the tokens spills to disk.
    await _set_local_setting(session, "work_mem", "64MB")
    # Each flush of the pending list rewrites most of the search index; the default is also 4 MB.
    await _set_local_setting(session, "gin_pending_list_limit", "16MB")
    upsert_statement = _build_upsert_statement()
    written_count = 0
    batches = [places[start : start + BATCH_SIZE] for start in range(0, len(places), BATCH_SIZE)]
    # The thread encodes later batches while PostgreSQL indexes the current one.
    with ThreadPoolExecutor(max_workers=1) as executor:
        for batch, rows_json in zip(batches, executor.map(encode_batch, batches), strict=True):
            result = await connection.execute(upsert_statement, {"rows": rows_json})
            written_count += result.rowcount
            report_progress(len(batch))
    await rebuild_tokens(session, is_curated=False)
    # Without these, searches are slow until autovacuum next visits the table.
    await connection.execute(
        select(func.gin_clean_pending_list(func.to_regclass("ix_place_search")))
    )
    await connection.execute(text("ANALYZE place, search_token"))
    await session.commit()
    return written_count


async def _set_local_setting(session: AsyncSession, name: str, value: str) -> None:
    """Sets the PostgreSQL setting `name` until the transaction ends."""
    await session.exec(select(func.set_config(name, value, True)))


def _build_upsert_statement() -> Insert:
    """The statement writes the new and changed places of the JSON parameter `rows`."""
    rows = bind_json_rows(Place, "rows")
    statement = insert(Place).from_select(rows.c.keys(), rows.select())
    return statement.on_conflict_do_update(
        index_elements=[Place.id],
        set_=dict(statement.excluded),
        where=tuple_(*statement.table.c).is_distinct_from(tuple_(*statement.excluded)),
    ).execution_options(preserve_rowcount=True)


def _build_row(place: PlaceFields, destination: DestinationResponse | None) -> dict[str, object]:
    return {
        **vars(place),
        **build_place_search_columns(place, destination),
        # A source id contains a colon, so it never equals a curated place's id.
        "id": place.source_id,
        "position": len(place.name),
        "is_curated": False,
        "photos": [],
        "destination_id": destination.id if destination else None,
        "country": destination.country if destination else None,
    }
