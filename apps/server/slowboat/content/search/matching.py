"""SQL conditions and ranks for a text query.

Normalized text has only letters, marks and digits, so it needs no escaping in a pattern.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, and_, case, false, or_, true
from sqlmodel import col

from slowboat.content.models import SearchableRow
from slowboat.content.search.normalization import extract_terms, normalize_text

# A shorter substring has no trigram, so the index cannot serve it.
MIN_SUBSTRING_LENGTH = 3
TYPO_TOKEN_LENGTHS = range(4, 17)


@dataclass(frozen=True)
class TextMatch:
    condition: ColumnElement[bool]
    order: list[ColumnElement[Any]]


def iterate_text_matches(model: type[SearchableRow], query: str) -> Iterator[TextMatch]:
    """Yields the exact match, then the typo-tolerant one. Use the first that finds a row."""
    phrase = normalize_text(query)
    if not phrase:
        yield TextMatch(true(), [])
        return
    terms = extract_terms(query)
    yield _build_exact_match(model, phrase, terms)
    yield _build_typo_match(model, phrase, terms)


def _build_exact_match(model: type[SearchableRow], phrase: str, terms: list[str]) -> TextMatch:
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


def _build_typo_match(model: type[SearchableRow], phrase: str, terms: list[str]) -> TextMatch:
    has_similar_phrase = _has_similar_token(model, phrase)
    if terms in ([], [phrase]):
        return TextMatch(has_similar_phrase, [])
    has_similar_terms = and_(
        *(_has_prefix(model, term) | _has_similar_token(model, term) for term in terms)
    )
    return TextMatch(
        has_similar_phrase | has_similar_terms, [case((has_similar_phrase, 0), else_=1)]
    )


def _has_prefix(model: type[SearchableRow], prefix: str) -> ColumnElement[bool]:
    return col(model.search_text).like(f"% {prefix}%")


def _has_similar_token(model: type[SearchableRow], token: str) -> ColumnElement[bool]:
    """Matches a token at most one insertion, deletion, substitution or transposition away."""
    if len(token) not in TYPO_TOKEN_LENGTHS:
        return false()
    search_text = col(model.search_text)
    # One edit leaves the text on one side of the middle character intact. The trigram index finds
    # those candidates, and the regular expression runs only on them.
    middle = len(token) // 2
    is_candidate = or_(
        _has_prefix(model, token[:middle]), search_text.like(f"%{token[middle + 1 :]} %")
    )
    return is_candidate & search_text.regexp_match(_build_edit_pattern(token)).is_(True)


def _build_edit_pattern(token: str) -> str:
    variants = []
    for index, character in enumerate(token):
        before, after = token[:index], token[index + 1 :]
        variants.append(f"{before}(?:.?|.{character}){after}")
        if after:
            variants.append(f"{before}{after[0]}{character}{after[1:]}")
    return f" (?:{'|'.join(variants)}) "
