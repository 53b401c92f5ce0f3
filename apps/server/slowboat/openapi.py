"""`python -m slowboat.openapi` writes the file from which the app's API types are generated."""

import json
from pathlib import Path

from slowboat.api import create_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
