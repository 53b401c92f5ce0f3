"""SQL conditions and ranks for a text query. The app's offline search has the same rules.

Normalized text has only letters, marks and digits, so a pattern or a tsquery needs no escaping.
"""

from dataclasses import dataclass
from functools import cache

from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Mapped
from sqlmodel import Text, and_, bindparam, case, cast, col, or_, true

from slowboat.content.models import SearchableRow
from slowboat.content.search.normalization import (
    INDEXED_PREFIX_LENGTH,
    MAX_TOKEN_LENGTH,
    extract_terms,
    normalize_text,
)
from slowboat.content.search.spelling import CorrectionsByToken
from slowboat.content.search.statements import Condition, Order

# A shorter substring has no trigram, so the index cannot serve it.
MIN_SUBSTRING_LENGTH = 3
# A typo is rarely in the first letters, so a name that shares them is the likeliest.
TYPO_RANK_PREFIX_LENGTH = 2
# More terms match few rows, so selecting the top rank separately would only repeat the index scan.
MAX_BROAD_TERM_COUNT = 2


@dataclass(frozen=True)
class MatchClauses:
    condition: Condition
    order: Order
    # Partitions the matches: `order` puts those of one group before those of the next.
    rank_groups: tuple[Condition, ...]


@dataclass(frozen=True)
class TextMatch:
    clauses: MatchClauses
    parameters: dict[str, str]


MATCH_ALL = TextMatch(MatchClauses(true(), order=(), rank_groups=(true(),)), parameters={})


def build_exact_match(model: type[SearchableRow], query: str) -> TextMatch:
    """Matches the whole query as a substring, or each of its terms as the start of a token."""
    phrase, terms = normalize_text(query)[:MAX_TOKEN_LENGTH], extract_terms(query)
    if not phrase:
        return MATCH_ALL
    clauses = _build_exact_clauses(
        model,
        is_indexable=len(phrase) >= MIN_SUBSTRING_LENGTH,
        has_terms=terms not in ([], [phrase]),
        is_broad=len(terms) <= MAX_BROAD_TERM_COUNT,
    )
    parameters = {
        "phrase": phrase,
        "prefix": _format_prefix(phrase),
        "substring": f"%{phrase}%",
        **_build_term_parameters("phrase", [phrase], {}),
        **_build_term_parameters("term", terms, {}),
    }
    return TextMatch(clauses, parameters)


def build_typo_match(
    model: type[SearchableRow], query: str, corrections: CorrectionsByToken
) -> TextMatch | None:
    """Matches a correction of the whole query, or each of its terms as typed or corrected.

    Returns None if there is no correction.
    """
    if not any(corrections.values()):
        return None
    phrase, terms = normalize_text(query), extract_terms(query)
    clauses = _build_typo_clauses(
        model,
        is_phrase_corrected=bool(corrections[phrase]),
        has_terms=terms not in ([], [phrase]),
        is_broad=len(terms) <= MAX_BROAD_TERM_COUNT,
    )
    parameters = {
        "prefix": _format_prefix(phrase[:TYPO_RANK_PREFIX_LENGTH]),
        "phrase_tokens": " | ".join(corrections[phrase]),
        "phrase_keys": " | ".join(map(_get_index_key, corrections[phrase])),
        **_build_term_parameters("term", terms, corrections),
    }
    return TextMatch(clauses, parameters)


@cache
def _build_exact_clauses(
    model: type[SearchableRow], *, is_indexable: bool, has_terms: bool, is_broad: bool
) -> MatchClauses:
    substring = bindparam("substring", type_=Text)
    condition = (
        col(model.search_text).like(substring) if is_indexable else _match_tokens(model, "phrase")
    )
    if has_terms:
        condition = or_(_match_tokens(model, "term"), condition)
    has_name_prefix = _match_tsquery(col(model.search_names), "prefix")
    rank = case(
        (_match_tsquery(col(model.search_names), "phrase"), 0),
        (has_name_prefix, 1),
        (_match_tsquery(col(model.search_tokens), "prefix"), 2),
        (cast(model.search_names, Text).like(substring), 3),
        else_=4,
    )
    groups = (has_name_prefix, condition & ~has_name_prefix) if is_broad else (condition,)
    return MatchClauses(condition, (rank,), groups)


@cache
def _build_typo_clauses(
    model: type[SearchableRow], *, is_phrase_corrected: bool, has_terms: bool, is_broad: bool
) -> MatchClauses:
    alternatives = []
    if is_phrase_corrected:
        alternatives.append(_match_tokens(model, "phrase"))
    if has_terms:
        alternatives.append(_match_tokens(model, "term"))
    condition = or_(*alternatives)
    has_name_prefix = _match_tsquery(col(model.search_names), "prefix")
    groups = (
        (condition & has_name_prefix, condition & ~has_name_prefix) if is_broad else (condition,)
    )
    return MatchClauses(condition, (has_name_prefix.desc(),), groups)


def _match_tsquery(vector: Mapped[str], parameter_name: str) -> Condition:
    return vector.bool_op("@@")(cast(bindparam(parameter_name), TSQUERY))


def _match_tokens(model: type[SearchableRow], name: str) -> Condition:
    """`{name}_keys` selects from the index a superset of the rows that `{name}_tokens` matches."""
    return and_(
        _match_tsquery(col(model.search_tokens), f"{name}_tokens"),
        _match_tsquery(col(model.search_prefixes), f"{name}_keys"),
    )


def _build_term_parameters(
    name: str, terms: list[str], corrections: CorrectionsByToken
) -> dict[str, str]:
    """For `_match_tokens`: each of `terms` starts a token, or one of its `corrections` is one."""
    token_groups, key_groups = [], []
    for term in terms:
        tokens = corrections.get(term, [])
        token_groups.append(f"({' | '.join([_format_prefix(term), *tokens])})")
        is_partial_key = len(term) < INDEXED_PREFIX_LENGTH
        key = _format_prefix(term) if is_partial_key else _get_index_key(term)
        key_groups.append(f"({' | '.join([key, *map(_get_index_key, tokens)])})")
    return {f"{name}_tokens": " & ".join(token_groups), f"{name}_keys": " & ".join(key_groups)}


def _format_prefix(prefix: str) -> str:
    return f"{prefix[:MAX_TOKEN_LENGTH]}:*"


def _get_index_key(token: str) -> str:
    return token[:INDEXED_PREFIX_LENGTH]
