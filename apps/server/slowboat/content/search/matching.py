"""SQL conditions and ranks for a text query. The app's offline search has the same rules.

Normalized text has only letters, marks and digits, so a pattern or a tsquery needs no escaping.
"""

from dataclasses import dataclass

from psycopg.sql import SQL, Composable

from slowboat.content.search.normalization import (
    INDEXED_PREFIX_LENGTH,
    MAX_TOKEN_LENGTH,
    extract_terms,
    normalize_text,
)
from slowboat.content.search.spelling import CorrectionsByToken

# A shorter substring has no trigram, so the index cannot serve it.
MIN_SUBSTRING_LENGTH = 3
# A typo is rarely in the first letters, so a name that shares them is the likeliest.
TYPO_RANK_PREFIX_LENGTH = 2
# More terms match few rows, so selecting the top rank separately would only repeat the index scan.
MAX_BROAD_TERM_COUNT = 2

EXACT_MATCH_RANK = SQL("""
    CASE
        WHEN search_names @@ {token}::tsquery THEN 0
        WHEN search_names @@ {prefix}::tsquery THEN 1
        WHEN search_tokens @@ {prefix}::tsquery THEN 2
        WHEN search_names::text LIKE {substring} THEN 3
        ELSE 4
    END
""")


@dataclass(frozen=True)
class TextMatch:
    condition: Composable
    order: list[Composable]
    # Selects the matches that `order` puts before all others.
    top_rank_condition: Composable | None = None


def build_exact_match(query: str) -> TextMatch:
    """Matches the whole query as a substring, or each of its terms as the start of a token."""
    phrase, terms = normalize_text(query)[:MAX_TOKEN_LENGTH], extract_terms(query)
    if not phrase:
        return TextMatch(SQL("true"), [])
    prefix, substring = _format_prefix(phrase), f"%{phrase}%"
    is_indexable = len(phrase) >= MIN_SUBSTRING_LENGTH
    condition = (
        SQL("search_text LIKE {}").format(substring) if is_indexable else _match_terms([phrase], {})
    )
    if terms and terms != [phrase]:
        has_terms = _match_terms(terms, {})
        condition = SQL("({} OR {})").format(has_terms, condition)
    rank = EXACT_MATCH_RANK.format(token=phrase, prefix=prefix, substring=substring)
    is_broad = len(terms) <= MAX_BROAD_TERM_COUNT
    return TextMatch(condition, [rank], _match_names(prefix) if is_broad else None)


def build_typo_match(query: str, corrections: CorrectionsByToken) -> TextMatch | None:
    """Matches a correction of the whole query, or each of its terms as typed or corrected.

    Returns None if there is no correction.
    """
    if not any(corrections.values()):
        return None
    phrase, terms = normalize_text(query), extract_terms(query)
    alternatives = []
    if tokens := corrections[phrase]:
        keys = map(_get_index_key, tokens)
        alternatives.append(_match_tokens(" | ".join(tokens), " | ".join(keys)))
    if terms and terms != [phrase]:
        alternatives.append(_match_terms(terms, corrections))
    condition = SQL("({})").format(SQL(" OR ").join(alternatives))
    has_name_prefix = _match_names(_format_prefix(phrase[:TYPO_RANK_PREFIX_LENGTH]))
    is_broad = len(terms) <= MAX_BROAD_TERM_COUNT
    return TextMatch(
        condition,
        [SQL("{} DESC").format(has_name_prefix)],
        SQL("({} AND {})").format(condition, has_name_prefix) if is_broad else None,
    )


def _format_prefix(prefix: str) -> str:
    return f"{prefix[:MAX_TOKEN_LENGTH]}:*"


def _match_names(tsquery: str) -> Composable:
    return SQL("search_names @@ {}::tsquery").format(tsquery)


def _get_index_key(token: str) -> str:
    return token[:INDEXED_PREFIX_LENGTH]


def _match_terms(terms: list[str], corrections: CorrectionsByToken) -> Composable:
    """Each of `terms` starts a token, or one of its `corrections` is a token."""
    token_groups, key_groups = [], []
    for term in terms:
        tokens = corrections.get(term, [])
        token_groups.append(f"({' | '.join([_format_prefix(term), *tokens])})")
        is_partial_key = len(term) < INDEXED_PREFIX_LENGTH
        key = _format_prefix(term) if is_partial_key else _get_index_key(term)
        key_groups.append(f"({' | '.join([key, *map(_get_index_key, tokens)])})")
    return _match_tokens(" & ".join(token_groups), " & ".join(key_groups))


def _match_tokens(token_query: str, key_query: str) -> Composable:
    """`key_query` selects from the index a superset of the rows that `token_query` matches."""
    return SQL("(search_tokens @@ {}::tsquery AND search_prefixes @@ {}::tsquery)").format(
        token_query, key_query
    )
