"""Maps the catalog's directory layout to a `Catalog`."""

from collections.abc import Iterable
from pathlib import Path
from typing import Protocol, TypeVar

from slowboat.content.catalog.classic_route_entries import ClassicRouteEntry
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import (
    ArticleEntry,
    BorderCrossingEntry,
    CountryEntry,
    DestinationEntry,
    PlaceEntry,
    RequirementsEntry,
    RouteEntry,
    StopEntry,
    StoryEntry,
)
from slowboat.content.catalog.faults import Fault, create_fault
from slowboat.content.catalog.reader import CatalogReader
from slowboat.content.schemas.guides import GuideSections
from slowboat.content.schemas.reference import Credit, RateTable


class IdentifiedEntry(Protocol):
    id: str
    file_path: str


EntryT = TypeVar("EntryT", bound=IdentifiedEntry)


def read_catalog(directory: Path) -> tuple[Catalog, list[Fault]]:
    """Returns the entries that match their schema and a fault for each of the others."""
    reader = CatalogReader(directory)
    catalog = Catalog(
        directory=directory,
        covers=reader.read_values("covers.yaml"),
        rates=reader.read_mapping("rates.yaml", RateTable),
        credits=reader.read_list("credits.yaml", Credit),
        rejected_ids=reader.rejected_ids,
    )
    for country_directory in reader.find_files("[a-z][a-z]"):
        _read_guide(reader, catalog, country_directory)
        _read_destinations(reader, catalog, country_directory)
        _read_feed_items(reader, catalog, country_directory)
    for path in reader.find_files("*/stops.yaml"):
        _add_entries(reader, catalog.stops, reader.read_list(path, StopEntry))
    for path in reader.find_files("*/routes.yaml"):
        _add_entries(reader, catalog.routes, reader.read_list(path, RouteEntry))
    for path in reader.find_files("*/border-crossings.yaml"):
        _add_entries(reader, catalog.border_crossings, reader.read_list(path, BorderCrossingEntry))
    for path in reader.find_files("classic-routes/*.yaml"):
        _add_entries(reader, catalog.classic_routes, [reader.read_mapping(path, ClassicRouteEntry)])
    return catalog, reader.faults


def _read_guide(reader: CatalogReader, catalog: Catalog, country_directory: str) -> None:
    code = country_directory.upper()
    if country := reader.read_mapping(f"{country_directory}/country.yaml", CountryEntry):
        catalog.countries[code] = country
        if country.code != code:
            message = f"{country.code!r} differs from the directory's code {code!r}"
            reader.faults.append(create_fault(country, "code", message))
    if rules := reader.read_mapping(f"{country_directory}/entry-rules.yaml", RequirementsEntry):
        catalog.entry_requirements[code] = rules
    sections = {
        name: reader.read_text(f"{country_directory}/guide/{name}.md")
        for name in GuideSections.model_fields
    }
    if all(sections.values()):
        catalog.guide_sections[code] = GuideSections.model_validate(sections)


def _read_destinations(reader: CatalogReader, catalog: Catalog, country_directory: str) -> None:
    destinations = reader.read_list(
        f"{country_directory}/destinations.yaml",
        DestinationEntry,
        country=country_directory.upper(),
    )
    _add_entries(reader, catalog.destinations, destinations)
    for path in reader.find_files(f"{country_directory}/places/*.yaml"):
        places = reader.read_list(path, PlaceEntry, destinationId=Path(path).stem)
        _add_entries(reader, catalog.places, places)


def _read_feed_items(reader: CatalogReader, catalog: Catalog, country_directory: str) -> None:
    code = country_directory.upper()
    for path in reader.find_files(f"{country_directory}/articles/*.md"):
        article = reader.read_markdown(path, ArticleEntry, id=Path(path).stem, country=code)
        _add_entries(reader, catalog.feed_items, [article])
    for path in reader.find_files(f"{country_directory}/stories.yaml"):
        _add_entries(reader, catalog.feed_items, reader.read_list(path, StoryEntry, country=code))


def _add_entries(
    reader: CatalogReader, entries_by_id: dict[str, EntryT], entries: Iterable[EntryT | None]
) -> None:
    for entry in filter(None, entries):
        first = entries_by_id.setdefault(entry.id, entry)
        if first is not entry:
            message = f"duplicate id, first used in {first.file_path}"
            reader.faults.append(Fault(entry.file_path, entry.id, "id", message))
