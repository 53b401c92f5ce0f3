from typing import Literal

from pydantic import Field

from slowboat.content.schemas.common import (
    ClockTime,
    ContentModel,
    CountryCode,
    CurrencyCode,
    Latitude,
    Longitude,
    Name,
    Slug,
    Sourced,
    Text,
)
from slowboat.content.schemas.destinations import DestinationResponse

RouteMode = Literal["bus", "sleeperBus", "train", "van", "ferry"]
VisaAcceptance = Literal["accepted", "refused", "unknown", "notRequired"]


class StopFields(ContentModel):
    id: Slug
    name: Name
    destination_id: Slug
    lat: Latitude
    lon: Longitude


class StopResponse(StopFields):
    country: CountryCode


class RouteFields(Sourced):
    id: Slug
    from_stop_id: Slug
    to_stop_id: Slug
    mode: RouteMode
    operator: Text
    duration_min: int = Field(gt=0)
    departures: list[ClockTime] = Field(
        default_factory=list,
        description="Local times at the origin, ascending; empty when unknown.",
    )
    fare_min: float = Field(ge=0, description="Major units of `currency`.")
    fare_max: float = Field(ge=0, description="Major units of `currency`.")
    currency: CurrencyCode
    border_crossing_id: Slug | None = None
    notes: Text | None = None


class RouteResponse(RouteFields):
    bookable: bool
    booking_ref: str | None = Field(
        description="12Go slugs as `from/to`, such as `hanoi/sapa`; null unless `bookable`."
    )


class BorderSide(ContentModel):
    """Conditions for entering `country` at a crossing."""

    country: CountryCode
    name: Text
    destination_id: Slug | None = None
    e_visa: VisaAcceptance
    visa_on_arrival: VisaAcceptance


class BorderCrossing(Sourced):
    id: Slug
    name: Text
    status: Literal["open", "closed", "restricted"]
    lat: Latitude | None = None
    lon: Longitude | None = None
    hours: Text | None = None
    notes: Text | None = None
    sides: list[BorderSide] = Field(min_length=2, max_length=2)

    @property
    def countries(self) -> set[str]:
        return {side.country for side in self.sides}


class NetworkResponse(ContentModel):
    destinations: list[DestinationResponse]
    stops: list[StopResponse]
    routes: list[RouteResponse]
    border_crossings: list[BorderCrossing]
