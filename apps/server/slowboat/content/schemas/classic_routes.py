from typing import Literal

from pydantic import Field

from slowboat.content.schemas.common import ContentModel, CostRange
from slowboat.content.schemas.destinations import DestinationSummary
from slowboat.content.schemas.network import RouteMode
from slowboat.content.schemas.places import PlaceResponse

TransferMode = Literal["motorbike", "flight", "taxi"]


class ClassicRouteEndpoint(ContentModel):
    name: str
    destination: DestinationSummary


class ClassicRouteLeg(ContentModel):
    """Has the shape of an itinerary item's leg."""

    mode: Literal[RouteMode, TransferMode]
    from_: ClassicRouteEndpoint = Field(validation_alias="from", serialization_alias="from")
    to: ClassicRouteEndpoint
    arrival_time: str | None = None
    arrival_day_offset: int = 0
    route_id: str | None = None
    border_crossing_id: str | None = None


class ClassicRouteItem(ContentModel):
    kind: Literal["place", "stay", "transport", "activity", "text"]
    title: str
    time: str | None = None
    note: str | None = None
    place: PlaceResponse | None = None
    night_count: int | None = None
    leg: ClassicRouteLeg | None = None


class ClassicRouteDay(ContentModel):
    title: str | None
    destination: DestinationSummary
    items: list[ClassicRouteItem]


class ClassicRouteResponse(ContentModel):
    id: str
    title: str
    summary: str
    cover: str
    countries: list[str] = Field(description="In order of first visit.")
    estimated_cost_usd: CostRange = Field(
        description="Daily costs and route fares for one person. Excludes flights, taxis and hire."
    )
    days: list[ClassicRouteDay]
