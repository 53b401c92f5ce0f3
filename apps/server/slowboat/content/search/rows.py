"""Search of the small tables whose rows hold a whole response."""

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import ResponseRow
from slowboat.content.repository import SchemaT
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.queries import ListQuery
from slowboat.content.search.matching import TextMatch, build_exact_match, build_typo_match


async def search_rows(
    session: AsyncSession,
    model: type[ResponseRow],
    schema: type[SchemaT],
    query: ListQuery,
    *filters: ColumnElement[bool],
) -> Page[SchemaT]:
    """Returns a page of the exact matches of `query`, else of those with one typo."""

    async def find_matches(match: TextMatch) -> list[SchemaT]:
        statement = (
            select(model)
            .where(match.condition, *filters)
            .order_by(*match.order, col(model.position))
        )
        rows = await session.exec(statement.offset(query.offset).limit(query.fetch_count))
        return [schema.model_validate(row.data) for row in rows]

    items = await find_matches(build_exact_match(model, query.query))
    if not items and (
        typo_match := await build_typo_match(session, model, query.query, is_curated=True)
    ):
        items = await find_matches(typo_match)
    return query.build_page(items)
