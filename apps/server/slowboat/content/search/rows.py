"""Search of the small tables whose rows hold a whole response."""

from functools import cache

from sqlalchemy import Select, select
from sqlmodel import Text, cast, col
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import ResponseRow
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.queries import ListQuery
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match
from slowboat.content.search.spelling import find_corrections
from slowboat.content.search.statements import Filters, build_page_statement
from slowboat.database import execute_statement


async def search_rows(
    session: AsyncSession, model: type[ResponseRow], query: ListQuery, filters: Filters
) -> Page[str]:
    """Returns the JSON of the exact matches of `query`, else of those with one typo."""

    async def find_matches(match: TextMatch) -> list[str]:
        statement = build_page_statement(
            _select_json(model),
            (match.clauses.condition, *filters.conditions),
            (*match.clauses.order, col(model.position)),
        )
        bounds = {"limit": query.fetch_count, "offset": query.offset}
        parameters = match.parameters | filters.parameters | bounds
        return list((await execute_statement(session, statement, parameters)).scalars())

    items = await find_matches(build_exact_match(model, query.query))
    if not items:
        corrections = await find_corrections(session, query.query, include_imported=False)
        if typo_match := build_typo_match(model, query.query, corrections.curated):
            items = await find_matches(typo_match)
    return query.build_page(items)


@cache
def _select_json(model: type[ResponseRow]) -> Select[tuple[str]]:
    return select(cast(model.data, Text))
