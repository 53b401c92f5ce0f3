from pydantic import Field

from slowboat.content.schemas.common import (
    Address,
    ContentModel,
    Latitude,
    Longitude,
    Name,
    PhotoResponse,
    PlaceCategory,
    SourceId,
    Title,
)
from slowboat.content.schemas.destinations import DestinationSummary


class PlaceFields(ContentModel):
    name: Title
    local_name: Title | None = None
    category: PlaceCategory
    kind: Name | None = None
    lat: Latitude
    lon: Longitude
    address: Address | None = None
    price_hint: Name | None = None
    source_id: SourceId


class PlaceResponse(PlaceFields):
    id: str
    summary: str | None
    cover: str | None
    photos: list[PhotoResponse]
    is_curated: bool = Field(
        description="A curated place always has a kind, an address, a summary and a destination."
    )
    destination_id: str | None
    destination: DestinationSummary | None


class PlaceResult(PlaceResponse):
    distance_meters: int | None = Field(
        description="Distance from the centre of the search; null when the search has no centre."
    )
