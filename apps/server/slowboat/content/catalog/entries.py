"""Models of the catalog's files."""

import re
from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated, Literal, Self
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import Discriminator, Field, Tag, field_validator, model_validator

from slowboat.content.schemas.classic_routes import TransferMode
from slowboat.content.schemas.common import (
    Address,
    ClockTime,
    ContentModel,
    CountryCode,
    Name,
    Slug,
    Text,
    Title,
)
from slowboat.content.schemas.destinations import DestinationFields
from slowboat.content.schemas.feed import FeedItemFields, StoryFrame
from slowboat.content.schemas.guides import EntryRequirements, GuideFields, GuideSections
from slowboat.content.schemas.network import BorderCrossing, RouteFields, StopFields
from slowboat.content.schemas.places import PlaceFields
from slowboat.content.schemas.reference import Credit, RateTable


class Entry(ContentModel):
    """The loader sets `file_path` and `label`, which locate the entry in a fault."""

    file_path: str = Field(exclude=True)
    label: str = Field(exclude=True)


class PhotoReference(ContentModel):
    file: str = Field(pattern=r"^[\w-]+\.(jpg|jpeg|png|webp)$")
    credit: Text


class HolidayNote(ContentModel):
    match: list[Text] = Field(min_length=1)
    name: Text
    note: Text

    def matches_name(self, holiday_name: str) -> bool:
        return any(text.casefold() in holiday_name.casefold() for text in self.match)


class CountryEntry(GuideFields, Entry):
    code: CountryCode
    holiday_notes: list[HolidayNote] = Field(default_factory=list)


class RequirementsEntry(EntryRequirements, Entry):
    pass


class DestinationEntry(DestinationFields, Entry):
    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        try:
            ZoneInfo(time_zone)
        except (ZoneInfoNotFoundError, OSError) as error:
            raise ValueError("unknown IANA time zone") from error
        return time_zone


class PlaceEntry(PlaceFields, Entry):
    id: Slug
    destination_id: Slug
    kind: Name
    address: Address
    summary: Text
    cover: Slug | None = None
    photos: list[PhotoReference] = Field(default_factory=list)


class StopEntry(StopFields, Entry):
    source_id: Text | None = None


class RouteEntry(RouteFields, Entry):
    bookable: bool = True

    @field_validator("departures")
    @classmethod
    def sort_departures(cls, departures: list[str]) -> list[str]:
        return sorted(set(departures))


class BorderCrossingEntry(BorderCrossing, Entry):
    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self


class ArticleEntry(FeedItemFields, Entry):
    summary: Text
    body: Text
    photos: list[PhotoReference] = Field(default_factory=list)

    def find_linked_ids(self, scheme: Literal["place", "destination"]) -> list[str]:
        return list(dict.fromkeys(re.findall(rf"\]\({scheme}:([^)]*)\)", self.body)))


class StoryEntry(FeedItemFields, Entry):
    frames: list[StoryFrame] = Field(min_length=4, max_length=6)
    photos: list[PhotoReference] = Field(default_factory=list)


class RouteItem(ContentModel):
    route_id: Slug
    departure: ClockTime | None = None
    note: Text | None = None


class PlaceItem(ContentModel):
    place_id: Slug
    time: ClockTime | None = None
    night_count: int | None = Field(default=None, ge=1)
    note: Text | None = None


class TransferItem(ContentModel):
    mode: TransferMode
    from_destination_id: Slug
    to_destination_id: Slug
    title: Title
    note: Text | None = None


class TextItem(ContentModel):
    kind: Literal["activity", "text"]
    title: Title
    time: ClockTime | None = None
    note: Text | None = None


def _get_item_tag(item: object) -> str:
    keys = item if isinstance(item, dict) else {}
    tags_by_key = {"routeId": "route", "placeId": "place", "mode": "transfer"}
    return next((tag for key, tag in tags_by_key.items() if key in keys), "text")


DayItem = Annotated[
    Annotated[RouteItem, Tag("route")]
    | Annotated[PlaceItem, Tag("place")]
    | Annotated[TransferItem, Tag("transfer")]
    | Annotated[TextItem, Tag("text")],
    Discriminator(_get_item_tag),
]


class DayPlan(ContentModel):
    destination_id: Slug
    title: Text | None = Field(default=None, max_length=80)
    items: list[DayItem] = Field(default_factory=list)


class ClassicRouteEntry(Entry):
    id: Slug
    title: Text = Field(max_length=60)
    summary: Text
    cover: Slug
    days: list[DayPlan] = Field(min_length=1, max_length=120)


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
