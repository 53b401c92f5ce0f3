"""The content editor's command line: `python -m slowboat.cli`."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.exc import DBAPIError
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.clock import get_system_time
from slowboat.content.catalog import CATALOG_DIRECTORY, Catalog, CatalogError, load_catalog
from slowboat.content.place_import import writer
from slowboat.content.place_import.parser import PlaceFileError, parse_places
from slowboat.content.publishing import catalog as publishing
from slowboat.database import open_database
from slowboat.settings import DatabaseSettings, load_settings

ResultT = TypeVar("ResultT")

CatalogDirectory = Annotated[Path, typer.Argument(exists=True, file_okay=False, show_default=False)]

app = typer.Typer(
    help="Validate and publish Slowboat's travel content.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@app.command()
def validate_catalog(directory: CatalogDirectory = CATALOG_DIRECTORY) -> None:
    """Name the file, entry and field of every fault in the catalog."""
    catalog = _load_valid_catalog(directory)
    typer.echo(
        f"The catalog is valid: {len(catalog.countries)} countries, "
        f"{len(catalog.destinations)} destinations, {len(catalog.places)} places, "
        f"{len(catalog.routes)} routes, {len(catalog.border_crossings)} border crossings, "
        f"{len(catalog.feed_items)} feed items, {len(catalog.classic_routes)} classic routes."
    )


@app.command()
def publish_catalog(directory: CatalogDirectory = CATALOG_DIRECTORY) -> None:
    """Validate the catalog and write it to DATABASE_URL in one transaction."""
    catalog = _load_valid_catalog(directory)
    changed_codes = _run_in_session(
        lambda session: publishing.publish_catalog(session, catalog, now=get_system_time())
    )
    typer.echo(f"Published the catalog. Changed countries: {', '.join(changed_codes) or 'none'}.")


@app.command()
def import_places(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Add or update the places of a CSV file, by source id."""
    try:
        with Progress(console=Console(stderr=True), transient=True) as progress:
            task_id = progress.add_task("Reading", total=None)
            places = parse_places(file)
            progress.update(task_id, description="Importing", total=len(places))
            written_count = _run_in_session(
                lambda session: writer.import_places(
                    session, places, lambda count: progress.advance(task_id, count)
                )
            )
    except PlaceFileError as error:
        _exit_with_error(f"{error}\nNothing was imported.")
    typer.echo(
        f"Places: {written_count} added or updated, "
        f"{len(places) - written_count} unchanged or already curated."
    )


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def _load_valid_catalog(directory: Path) -> Catalog:
    try:
        return load_catalog(directory)
    except CatalogError as error:
        _exit_with_error(f"{error}\nFaults: {len(error.faults)}")


def _run_in_session(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    database_url = load_settings(DatabaseSettings).database_url

    async def run_operation() -> ResultT:
        async with open_database(database_url) as session_factory, session_factory() as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except DBAPIError as error:
        _exit_with_error(
            f"Database error: {str(error.orig).splitlines()[0]}\n"
            "Nothing was written. Check DATABASE_URL and run `alembic upgrade head`."
        )


if __name__ == "__main__":
    app()
