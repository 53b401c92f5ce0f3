"""All entries of a catalog, and lookups across them."""

from dataclasses import dataclass, field
from pathlib import Path

from slowboat.content.catalog.classic_route_entries import ClassicRouteEntry
from slowboat.content.catalog.entries import (
    ArticleEntry,
    BorderCrossingEntry,
    CountryEntry,
    DestinationEntry,
    PhotoReference,
    PlaceEntry,
    RequirementsEntry,
    RouteEntry,
    StopEntry,
    StoryEntry,
)
from slowboat.content.schemas.guides import GuideSections
from slowboat.content.schemas.reference import Credit, RateTable


@dataclass
class Catalog:
    """Entries in file order, keyed by id or by country code."""

    directory: Path
    covers: list[str] = field(default_factory=list)
    rates: RateTable | None = None
    credits: list[Credit] = field(default_factory=list)
    countries: dict[str, CountryEntry] = field(default_factory=dict)
    guide_sections: dict[str, GuideSections] = field(default_factory=dict)
    entry_requirements: dict[str, RequirementsEntry] = field(default_factory=dict)
    destinations: dict[str, DestinationEntry] = field(default_factory=dict)
    places: dict[str, PlaceEntry] = field(default_factory=dict)
    stops: dict[str, StopEntry] = field(default_factory=dict)
    routes: dict[str, RouteEntry] = field(default_factory=dict)
    border_crossings: dict[str, BorderCrossingEntry] = field(default_factory=dict)
    feed_items: dict[str, ArticleEntry | StoryEntry] = field(default_factory=dict)
    classic_routes: dict[str, ClassicRouteEntry] = field(default_factory=dict)
    # Ids of entries that failed their schema. A reference to one is not a second fault.
    rejected_ids: set[str] = field(default_factory=set)

    def get_rates(self) -> RateTable:
        if self.rates is None:
            raise ValueError(f"directory={self.directory} has no valid rates.yaml")
        return self.rates

    def get_photo_path(self, photo: PhotoReference) -> Path:
        return self.directory / "photos" / photo.file

    def has_endpoints(self, route: RouteEntry) -> bool:
        return all(
            stop_id in self.stops and self.stops[stop_id].destination_id in self.destinations
            for stop_id in (route.from_stop_id, route.to_stop_id)
        )

    def get_endpoints(self, route: RouteEntry) -> tuple[DestinationEntry, DestinationEntry]:
        return (
            self.destinations[self.stops[route.from_stop_id].destination_id],
            self.destinations[self.stops[route.to_stop_id].destination_id],
        )
