"""Text normalization for search. The app implements the same rules for offline search."""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from functools import lru_cache
from typing import TypedDict

# Latin diacritics and emoji variation selectors. Thai, Lao, Khmer and Burmese marks are vowels and
# tones, so they stay.
IGNORED_MARK_PATTERN = re.compile("[\u0300-\u036f\ufe00-\ufe0f]")
STOP_WORDS = frozenset({"and", "at", "in", "near", "of", "the"})
MAX_TERM_COUNT = 8
MIN_PLURAL_LENGTH = 4


class SearchColumns(TypedDict):
    search_names: str
    search_text: str


# An import repeats the same kinds, categories and destination names on every row.
@lru_cache(maxsize=4096)
def split_words(text: str) -> Sequence[str]:
    """Returns the runs of letters, marks and digits, in lower case and without diacritics."""
    # `lower`, unlike `casefold`, has an exact equivalent in JavaScript.
    lowered = unicodedata.normalize("NFKD", text).lower().replace("đ", "d")
    return "".join(
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in IGNORED_MARK_PATTERN.sub("", lowered)
    ).split()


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

    `search_names` has one token per name. `search_text` has one per name and `context` value, and
    one per word of each.
    """
    name_words = [split_words(name) for name in names if name]
    all_words = name_words + [split_words(value) for value in context if value]
    return SearchColumns(
        search_names=_join_tokens("".join(words) for words in name_words),
        search_text=_join_tokens(
            token for words in all_words for token in ("".join(words), *words)
        ),
    )


def _join_tokens(tokens: Iterable[str]) -> str:
    return f" {' '.join(dict.fromkeys(tokens))} "
