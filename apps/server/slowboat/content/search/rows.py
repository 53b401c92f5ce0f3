"""Search of the small tables whose rows hold a whole response."""

from psycopg.sql import SQL, Composable, Identifier
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import ResponseRow
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.queries import ListQuery
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match
from slowboat.content.search.spelling import find_corrections
from slowboat.content.search.statements import build_page_statement
from slowboat.database import fetch_rows


async def search_rows(
    session: AsyncSession,
    model: type[ResponseRow],
    query: ListQuery,
    *filters: Composable,
) -> Page[str]:
    """Returns the JSON of the exact matches of `query`, else of those with one typo."""

    async def find_matches(match: TextMatch) -> list[str]:
        statement = build_page_statement(
            SQL("SELECT data::text FROM {}").format(Identifier(str(model.__tablename__))),
            [match.condition, *filters],
            [*match.order, SQL("position")],
            limit=query.fetch_count,
            offset=query.offset,
        )
        return [data for (data,) in await fetch_rows(session, statement)]

    items = await find_matches(build_exact_match(query.query))
    if not items:
        corrections = await find_corrections(session, query.query, include_imported=False)
        if typo_match := build_typo_match(query.query, corrections.curated):
            items = await find_matches(typo_match)
    return query.build_page(items)
