"""Corrects typos against the tokens of the published content."""

from string import ascii_lowercase

from sqlalchemy import any_, func, insert, literal, union_all
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import ClassicRoute, Country, Destination, FeedItem, Place, SearchToken

CORRECTABLE_LENGTHS = range(4, 21)
MAX_CORRECTION_COUNT = 3


async def find_corrections(session: AsyncSession, token: str) -> list[str]:
    """Returns known tokens one edit from `token`: curated ones first, then the most frequent."""
    if len(token) not in CORRECTABLE_LENGTHS:
        return []
    edits = func.string_to_array(" ".join(_generate_edits(token)), " ")
    corrections = await session.exec(
        select(SearchToken.token)
        .where(SearchToken.token == any_(edits))
        .group_by(SearchToken.token)
        .order_by(
            func.bool_or(SearchToken.is_curated).desc(),
            func.sum(SearchToken.row_count).desc(),
            SearchToken.token,
        )
        .limit(MAX_CORRECTION_COUNT)
    )
    return list(corrections)


async def rebuild_tokens(session: AsyncSession, *, is_curated: bool) -> None:
    """Recounts the tokens of the curated content, or those of the imported places."""
    models = (Country, Destination, FeedItem, ClassicRoute) if is_curated else ()
    texts = union_all(
        select(Place.search_text).where(Place.is_curated == is_curated),
        *(select(model.search_text) for model in models),
    ).subquery()
    token = func.unnest(func.string_to_array(func.trim(texts.c.search_text), " ")).label("token")
    counts = select(token, literal(is_curated), func.count()).group_by("token")
    await session.exec(delete(SearchToken).where(col(SearchToken.is_curated) == is_curated))
    await session.exec(
        insert(SearchToken).from_select(["token", "is_curated", "row_count"], counts)
    )


def _generate_edits(token: str) -> set[str]:
    """Returns the strings one insertion, deletion, substitution or transposition from `token`."""
    alphabet = set(ascii_lowercase + token)
    edits = set()
    for index in range(len(token) + 1):
        before, after = token[:index], token[index:]
        edits.add(before + after[1:])
        edits.add(before + after[1:2] + after[:1] + after[2:])
        edits.update(before + character + after for character in alphabet)
        edits.update(before + character + after[1:] for character in alphabet)
    return edits - {token}
