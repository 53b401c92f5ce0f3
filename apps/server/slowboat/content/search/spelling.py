"""Corrects typos against the tokens of the published content."""

from dataclasses import dataclass
from string import ascii_lowercase

from sqlalchemy import func, insert, literal, union_all
from sqlmodel import ARRAY, Text, any_, bindparam, cast, col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import ClassicRoute, Country, Destination, FeedItem, Place, SearchToken
from slowboat.content.search.normalization import extract_terms, normalize_text
from slowboat.database import execute_statement

CORRECTABLE_LENGTHS = range(4, 17)
# A short word is one edit from dozens of imported tokens, and each costs an index scan.
MAX_IMPORTED_CORRECTION_COUNT = 3

# The driver binds one string much faster than an array of thousands of elements. The subquery hides
# their count from the planner, which would otherwise estimate each one and scan the whole table.
CANDIDATES = select(func.string_to_array(bindparam("candidates"), " ")).scalar_subquery()
SELECT_KNOWN_TOKENS = (
    select(SearchToken.token, SearchToken.is_curated)
    .where(SearchToken.token == any_(cast(CANDIDATES, ARRAY(Text))))
    .order_by(col(SearchToken.row_count).desc(), SearchToken.token)
)
SELECT_CURATED_TOKENS = SELECT_KNOWN_TOKENS.where(SearchToken.is_curated)

# The known tokens one edit from each token, most frequent first.
CorrectionsByToken = dict[str, list[str]]


@dataclass(frozen=True)
class Corrections:
    curated: CorrectionsByToken
    imported: CorrectionsByToken


async def find_corrections(
    session: AsyncSession, query: str, *, include_imported: bool
) -> Corrections:
    """Corrects the whole of `query` and each of its terms."""
    tokens = {normalize_text(query), *extract_terms(query)}
    edits_by_token = {token: _generate_edits(token) for token in tokens}
    candidates = " ".join(set().union(*edits_by_token.values()))
    statement = SELECT_KNOWN_TOKENS if include_imported else SELECT_CURATED_TOKENS
    parameters = {"candidates": candidates}
    rows = (await execute_statement(session, statement, parameters)).all() if candidates else []
    corrections = Corrections(curated={}, imported={})
    for token, edits in edits_by_token.items():
        curated = [known for known, is_curated in rows if is_curated and known in edits]
        imported = [known for known, is_curated in rows if not is_curated and known in edits]
        corrections.curated[token] = curated
        corrections.imported[token] = imported[:MAX_IMPORTED_CORRECTION_COUNT]
    return corrections


async def rebuild_tokens(session: AsyncSession, *, is_curated: bool) -> None:
    """Recounts the tokens of the curated content, or those of the imported places."""
    models = (Country, Destination, FeedItem, ClassicRoute) if is_curated else ()
    vectors = union_all(
        select(Place.search_tokens).where(Place.is_curated == is_curated),
        *(select(model.search_tokens) for model in models),
    ).subquery()
    tokens = func.tsvector_to_array(vectors.c.search_tokens).collate("C")
    token = select(func.unnest(tokens).label("token")).subquery().c.token
    counts = (
        select(token, literal(is_curated), func.count())
        # A longer token is more than one edit from every correctable one.
        .where(func.length(token) <= max(CORRECTABLE_LENGTHS) + 1)
        .group_by(token)
        # Rows in key order fill the index sequentially.
        .order_by(token)
    )
    await session.exec(delete(SearchToken).where(col(SearchToken.is_curated) == is_curated))
    await session.exec(
        insert(SearchToken).from_select(["token", "is_curated", "row_count"], counts)
    )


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
        for suffix in (after, after[1:]):
            edits.update([f"{before}{character}{suffix}" for character in alphabet])
    return edits - {token}
