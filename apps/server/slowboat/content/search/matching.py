"""SQL conditions and ranks for a text query. The app's offline search has the same rules.

Normalized text has only letters, marks and digits, so it needs no escaping in a pattern.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, and_, any_, case, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import SearchableRow
from slowboat.content.repository import bind_text_array
from slowboat.content.search.normalization import extract_terms, normalize_text
from slowboat.content.search.spelling import find_corrections

# A shorter substring has no trigram, so the index cannot serve it.
MIN_SUBSTRING_LENGTH = 3
# A typo is rarely in the first letters, so a name that shares them is the likeliest.
TYPO_RANK_PREFIX_LENGTH = 2
# More terms match few rows, so selecting the top rank separately would only repeat the index scan.
MAX_BROAD_TERM_COUNT = 2


@dataclass(frozen=True)
class TextMatch:
    condition: ColumnElement[bool]
    order: list[ColumnElement[Any]]
    # Selects the matches that `order` puts before all others.
    top_rank_condition: ColumnElement[bool] | None = None


def build_exact_match(model: type[SearchableRow], query: str) -> TextMatch:
    """Matches the whole query as a substring, or each of its terms as the start of a token."""
    phrase, terms = normalize_text(query), extract_terms(query)
    if not phrase:
        return TextMatch(true(), [])
    is_indexable = len(phrase) >= MIN_SUBSTRING_LENGTH
    condition = (
        col(model.search_text).like(f"%{phrase}%")
        if is_indexable
        else _has_token_prefix(model, phrase)
    )
    if terms and terms != [phrase]:
        condition |= and_(*(_has_token_prefix(model, term) for term in terms))
    has_name_prefix = _has_name_prefix(model, phrase)
    rank = case(
        (col(model.search_names).like(f"% {phrase} %"), 0),
        (has_name_prefix, 1),
        (_has_token_prefix(model, phrase), 2),
        (col(model.search_names).like(f"%{phrase}%"), 3),
        else_=4,
    )
    is_broad = len(terms) <= MAX_BROAD_TERM_COUNT
    return TextMatch(condition, [rank], has_name_prefix if is_broad else None)


async def build_typo_match(
    session: AsyncSession, model: type[SearchableRow], query: str, *, is_curated: bool
) -> TextMatch | None:
    """Matches a correction of the whole query, or each of its terms as typed or corrected.

    Returns None if the vocabulary that `is_curated` selects has no correction.
    """
    phrase, terms = normalize_text(query), extract_terms(query)
    corrections = await find_corrections(session, [phrase, *terms], is_curated=is_curated)
    if not any(corrections.values()):
        return None
    condition = _has_any_token(model, corrections[phrase])
    if terms and terms != [phrase]:
        condition |= and_(
            *(
                _has_token_prefix(model, term) | _has_any_token(model, corrections[term])
                for term in terms
            )
        )
    has_name_prefix = _has_name_prefix(model, phrase[:TYPO_RANK_PREFIX_LENGTH])
    top_rank_condition = condition & has_name_prefix if len(terms) <= MAX_BROAD_TERM_COUNT else None
    return TextMatch(condition, [has_name_prefix.desc()], top_rank_condition)


def _has_name_prefix(model: type[SearchableRow], prefix: str) -> ColumnElement[bool]:
    return col(model.search_names).like(f"% {prefix}%")


def _has_token_prefix(model: type[SearchableRow], prefix: str) -> ColumnElement[bool]:
    return col(model.search_text).like(f"% {prefix}%")


def _has_any_token(model: type[SearchableRow], tokens: list[str]) -> ColumnElement[bool]:
    return col(model.search_text).like(any_(bind_text_array(f"% {token} %" for token in tokens)))
