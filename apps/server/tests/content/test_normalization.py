import json
from pathlib import Path

import pytest

from slowboat.content.search.normalization import extract_terms, normalize_text

# The app's offline search is tested against the same file.
VECTORS = json.loads((Path(__file__).parent / "fixtures" / "search-vectors.json").read_bytes())


@pytest.mark.parametrize("vector", VECTORS)
def test_normalized_text_matches_the_vector(vector):
    assert normalize_text(vector["text"]) == vector["normalized"]


@pytest.mark.parametrize("vector", VECTORS)
def test_terms_match_the_vector(vector):
    assert extract_terms(vector["text"]) == vector["terms"]
