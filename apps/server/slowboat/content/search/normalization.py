"""Text normalization for search. The app implements the same rules for offline search."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache
from itertools import chain
from typing import TypedDict

# Latin diacritics and emoji variation selectors. Thai, Lao, Khmer and Burmese marks are vowels and
# tones, so they stay.
IGNORED_MARK_PATTERN = re.compile("[\u0300-\u036f\ufe00-\ufe0f]")
STOP_WORDS = frozenset({"and", "at", "in", "near", "of", "the"})
MAX_TERM_COUNT = 8
MIN_PLURAL_LENGTH = 4
# PostgreSQL limits a lexeme to 2,046 bytes, and a character has up to 4.
MAX_TOKEN_LENGTH = 500
# GIN skips through the rows of a whole key, but reads every row of a partial one (`hostel:*`).
INDEXED_PREFIX_LENGTH = 4
# An import repeats the same kinds, categories and destination names on every row.
CACHE_SIZE = 4096


class SearchColumns(TypedDict):
    search_names: str
    search_tokens: str
    search_prefixes: str
    search_text: str


def split_words(text: str) -> list[str]:
    """Returns the runs of letters, marks and digits, in lower case and without diacritics."""
    # `lower`, unlike `casefold`, has an exact equivalent in JavaScript.
    lowered = unicodedata.normalize("NFKD", text).lower().replace("đ", "d")
    return "".join(map(_fold_character, lowered)).split()


@lru_cache(maxsize=CACHE_SIZE)
def normalize_text(text: str) -> str:
    """Removes case, diacritics, spaces and punctuation: `Đà Lạt` becomes `dalat`."""
    return "".join(split_words(text))


def extract_terms(query: str) -> list[str]:
    """Returns the word prefixes that a match needs: `Hostels in Hanoi` gives hostel and hanoi."""
    words = [word for word in split_words(query) if word not in STOP_WORDS]
    return [
        word.removesuffix("s") if len(word) >= MIN_PLURAL_LENGTH else word
        for word in words[:MAX_TERM_COUNT]
    ]


def build_search_columns(
    names: Iterable[str | None], context: Iterable[str | None] = ()
) -> SearchColumns:
    """Returns space-delimited tokens.

    `search_names` has one token per name, and `search_text` one per name and `context` value.
    `search_tokens` also has one per word of each, and `search_prefixes` has their first letters.
    """
    name_tokens = [_list_tokens(name) for name in names if name]
    value_tokens = name_tokens + [_list_tokens(value) for value in context if value]
    all_tokens = list(chain(*value_tokens))
    return SearchColumns(
        search_names=_join_tokens([tokens[0] for tokens in name_tokens]),
        search_tokens=_join_tokens(all_tokens),
        search_prefixes=_join_tokens([token[:INDEXED_PREFIX_LENGTH] for token in all_tokens]),
        search_text=_join_tokens([tokens[0] for tokens in value_tokens]),
    )


@lru_cache(maxsize=CACHE_SIZE)
def _fold_character(character: str) -> str:
    if IGNORED_MARK_PATTERN.match(character):
        return ""
    return character if unicodedata.category(character)[0] in "LMN" else " "


@lru_cache(maxsize=CACHE_SIZE)
def _list_tokens(text: str) -> tuple[str, ...]:
    """Returns the whole of `text` as one token, then each of its words."""
    words = split_words(text)
    return tuple(token[:MAX_TOKEN_LENGTH] for token in ("".join(words), *words))


def _join_tokens(tokens: Iterable[str]) -> str:
    return " ".join(dict.fromkeys(tokens))
