"""SQL conditions and ranks for a text query.

Normalized text has only letters, marks and digits, so it needs no escaping in a pattern.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, and_, case, false, or_, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import SearchableRow
from slowboat.content.search.normalization import extract_terms, normalize_text
from slowboat.content.search.spelling import find_corrections

# A shorter substring has no trigram, so the index cannot serve it.
MIN_SUBSTRING_LENGTH = 3


@dataclass(frozen=True)
class TextMatch:
    condition: ColumnElement[bool]
    order: list[ColumnElement[Any]]


def build_exact_match(model: type[SearchableRow], query: str) -> TextMatch:
    """Matches the whole query as a substring, or each of its terms as the start of a token."""
    phrase, terms = normalize_text(query), extract_terms(query)
    if not phrase:
        return TextMatch(true(), [])
    is_indexable = len(phrase) >= MIN_SUBSTRING_LENGTH
    condition = (
        col(model.search_text).like(f"%{phrase}%") if is_indexable else _has_prefix(model, phrase)
    )
    if terms and terms != [phrase]:
        condition |= and_(*(_has_prefix(model, term) for term in terms))
    rank = case(
        (col(model.search_names).like(f"% {phrase} %"), 0),
        (col(model.search_names).like(f"% {phrase}%"), 1),
        (_has_prefix(model, phrase), 2),
        (col(model.search_names).like(f"%{phrase}%"), 3),
        else_=4,
    )
    return TextMatch(condition, [rank])


async def build_typo_match(
    session: AsyncSession, model: type[SearchableRow], query: str
) -> TextMatch:
    """Matches a correction of the whole query, or each of its terms as typed or corrected."""
    phrase, terms = normalize_text(query), extract_terms(query)
    corrections = {
        token: await find_corrections(session, token) for token in dict.fromkeys([phrase, *terms])
    }
    condition = _has_any_token(model, corrections[phrase])
    if terms and terms != [phrase]:
        condition |= and_(
            *(_has_prefix(model, term) | _has_any_token(model, corrections[term]) for term in terms)
        )
    best_corrections = [tokens[0] for tokens in corrections.values() if tokens]
    return TextMatch(
        condition, [col(model.search_names).not_like(f"%{token}%") for token in best_corrections]
    )


def _has_prefix(model: type[SearchableRow], prefix: str) -> ColumnElement[bool]:
    return col(model.search_text).like(f"% {prefix}%")


def _has_any_token(model: type[SearchableRow], tokens: list[str]) -> ColumnElement[bool]:
    return or_(false(), *(col(model.search_text).like(f"% {token} %") for token in tokens))
