"""Models of the catalog's files."""

import re
from typing import Literal, Self
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import Field, field_validator, model_validator

from slowboat.content.schemas.common import (
    Address,
    ContentModel,
    CountryCode,
    Name,
    Slug,
    Text,
)
from slowboat.content.schemas.destinations import DestinationFields
from slowboat.content.schemas.feed import FeedItemFields, StoryFrame
from slowboat.content.schemas.guides import EntryRequirements, GuideFields
from slowboat.content.schemas.network import BorderCrossing, RouteFields, StopFields
from slowboat.content.schemas.places import PlaceFields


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
