"""The content editor's command line: `python -m slowboat.cli`."""

from pathlib import Path
from typing import Annotated

import typer

from slowboat.content.catalog import CATALOG_DIRECTORY, Catalog, CatalogError, load_catalog

app = typer.Typer(add_completion=False, no_args_is_help=True)

CatalogDirectory = Annotated[Path, typer.Argument(exists=True, file_okay=False, show_default=False)]


@app.callback()
def describe_commands() -> None:
    """Validate and publish Slowboat's travel content."""


def _load_or_exit(directory: Path) -> Catalog:
    try:
        return load_catalog(directory)
    except CatalogError as error:
        typer.echo(f"{error}\nFaults: {len(error.faults)}", err=True)
        raise typer.Exit(1) from error


@app.command()
def validate_catalog(directory: CatalogDirectory = CATALOG_DIRECTORY) -> None:
    """Name the file, entry and field of every fault in the catalog."""
    catalog = _load_or_exit(directory)
    typer.echo(f"The catalog is valid: {len(catalog.places)} places.")


if __name__ == "__main__":
    app()
