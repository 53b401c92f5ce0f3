"""Publishes the catalog when the development server starts."""

import os
from pathlib import Path

import typer

from slowboat import cli
from slowboat.content.catalog import CATALOG_DIRECTORY


def publish_development_catalog() -> None:
    """Publishes CATALOG_DIRECTORY to DATABASE_URL. A fault does not stop the server."""
    try:
        cli.publish_catalog(Path(os.environ.get("CATALOG_DIRECTORY") or CATALOG_DIRECTORY))
    except typer.Exit:
        typer.echo(
            "The catalog was not published; the server keeps its previous content.", err=True
        )
