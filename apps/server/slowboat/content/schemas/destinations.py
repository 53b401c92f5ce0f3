from typing import Annotated

from pydantic import Field

from slowboat.content.schemas.common import (
    ContentModel,
    CostRange,
    CountryCode,
    Latitude,
    Longitude,
    Name,
    Slug,
    Source,
    Text,
)


class DestinationLocation(ContentModel):
    id: Slug
    name: Name
    country: CountryCode
    lat: Latitude
    lon: Longitude
    time_zone: str


class DestinationFields(DestinationLocation):
    local_name: Text | None = None
    aliases: list[Text] = Field(default_factory=list)
    region: Text
    booking_slug: Slug | None = None
    summary: Text
    suggested_nights: int = Field(ge=0, le=30)
    daily_cost_usd: CostRange
    best_months: list[Annotated[int, Field(ge=1, le=12)]] = Field(min_length=1)
    cover: Slug
    is_main: bool = False
    source: Source

    @property
    def names(self) -> list[str]:
        return [name for name in (self.name, self.local_name, *self.aliases) if name]


class DestinationSummary(DestinationLocation):
    """The fields that a trip record copies from a destination."""

    utc_offset_minutes: int


class DestinationResponse(DestinationFields, DestinationSummary):
    country_name: str
