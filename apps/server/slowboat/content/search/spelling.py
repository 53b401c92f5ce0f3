"""Corrects typos against the tokens of the published content."""

from string import ascii_lowercase

from sqlalchemy import any_, func, insert, literal, union_all
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import ClassicRoute, Country, Destination, FeedItem, Place, SearchToken

CORRECTABLE_LENGTHS = range(4, 17)
# A short word is one edit from dozens of imported tokens, and each costs an index scan.
MAX_IMPORTED_CORRECTION_COUNT = 3


async def find_corrections(
    session: AsyncSession, tokens: list[str], *, is_curated: bool
) -> dict[str, list[str]]:
    """Maps each of `tokens` to the known tokens one edit from it, most frequent first."""
    edits_by_token = {token: _generate_edits(token) for token in set(tokens)}
    known_tokens = await _find_known_tokens(
        session, set().union(*edits_by_token.values()), is_curated=is_curated
    )
    max_count = None if is_curated else MAX_IMPORTED_CORRECTION_COUNT
    return {
        token: [known_token for known_token in known_tokens if known_token in edits][:max_count]
        for token, edits in edits_by_token.items()
    }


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


async def _find_known_tokens(
    session: AsyncSession, candidates: set[str], *, is_curated: bool
) -> list[str]:
    if not candidates:
        return []
    # The driver binds one string much faster than an array of thousands of elements.
    candidate_array = func.string_to_array(" ".join(candidates), " ")
    statement = (
        select(SearchToken.token)
        .where(SearchToken.is_curated == is_curated, SearchToken.token == any_(candidate_array))
        .order_by(col(SearchToken.row_count).desc(), SearchToken.token)
    )
    return list(await session.exec(statement))


def _generate_edits(token: str) -> set[str]:
    """Returns the strings one insertion, deletion, substitution or transposition from `token`."""
    if len(token) not in CORRECTABLE_LENGTHS:
        return set()
    alphabet = set(ascii_lowercase + token)
    edits = set()
    for index in range(len(token) + 1):
        before, after = token[:index], token[index:]
        edits.add(before + after[1:])
        edits.add(before + after[1:2] + after[:1] + after[2:])
        edits.update(before + character + after for character in alphabet)
        edits.update(before + character + after[1:] for character in alphabet)
    return edits - {token}
