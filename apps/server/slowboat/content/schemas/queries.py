"""Query parameters."""

from typing import Self

from pydantic import Field, model_validator

from slowboat.content.schemas.common import (
    ContentModel,
    CountryCode,
    ItemT,
    Latitude,
    Longitude,
    Page,
    PlaceCategory,
    Slug,
)
from slowboat.content.schemas.feed import FeedItemKind

MAX_QUERY_LENGTH = 200
DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 500
MAX_RADIUS_METERS = 200_000


class ListQuery(ContentModel):
    query: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,7}$", description="`nextCursor` of the previous page."
    )
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    @property
    def offset(self) -> int:
        return int(self.cursor or 0)

    @property
    def fetch_count(self) -> int:
        """One more than `limit`: the extra row shows that another page exists."""
        return self.limit + 1

    def build_page(self, fetched_items: list[ItemT]) -> Page[ItemT]:
        has_more = len(fetched_items) > self.limit
        return Page(
            items=fetched_items[: self.limit],
            next_cursor=str(self.offset + self.limit) if has_more else None,
        )


class CountryQuery(ListQuery):
    country: CountryCode | None = None


class CategoryQuery(CountryQuery):
    category: PlaceCategory | None = None
    destination_id: Slug | None = None


class FeedQuery(CategoryQuery):
    kind: FeedItemKind | None = None


class PlaceQuery(CategoryQuery):
    south: Latitude | None = None
    west: Longitude | None = None
    north: Latitude | None = None
    east: Longitude | None = None
    lat: Latitude | None = Field(
        default=None, description="With `lon`, the centre by which results are sorted."
    )
    lon: Longitude | None = None
    radius_meters: int | None = Field(default=None, ge=1, le=MAX_RADIUS_METERS)

    @model_validator(mode="after")
    def check_bounding_box(self) -> Self:
        if [self.south, self.west, self.north, self.east].count(None) not in (0, 4):
            raise ValueError("south, west, north and east must be given together")
        if self.south is not None and self.north is not None and self.south > self.north:
            raise ValueError(f"south={self.south} exceeds north={self.north}")
        return self

    @model_validator(mode="after")
    def check_centre(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        if self.radius_meters is not None and self.lat is None:
            raise ValueError("radiusMeters requires lat and lon")
        return self
