"""Composes search statements with psycopg, which quotes every value.

A search runs up to eight, and building one with SQLAlchemy takes longer than executing it.
"""

from collections.abc import Iterable

from psycopg.sql import SQL, Composable, Composed, Identifier


def build_equality_filters(**values_by_column: str | None) -> list[Composable]:
    """Returns `column = value` for each value that is not None."""
    return [
        SQL("{} = {}").format(Identifier(column), value)
        for column, value in values_by_column.items()
        if value is not None
    ]


def build_page_statement(
    select: Composable,
    conditions: Iterable[Composable],
    order: Iterable[Composable],
    *,
    limit: int,
    offset: int = 0,
) -> Composed:
    return SQL("{} WHERE {} ORDER BY {} LIMIT {} OFFSET {}").format(
        select, SQL(" AND ").join(conditions), SQL(", ").join(order), limit, offset
    )
