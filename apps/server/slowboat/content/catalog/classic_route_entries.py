"""Models of a classic route's file."""

from typing import Annotated, Literal

from pydantic import Discriminator, Field, Tag

from slowboat.content.catalog.entries import Entry
from slowboat.content.schemas.classic_routes import TransferMode
from slowboat.content.schemas.common import (
    ClockTime,
    ContentModel,
    Slug,
    Text,
    Title,
)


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
