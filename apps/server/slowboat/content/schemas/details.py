"""Responses that combine several kinds of content."""

from pydantic import Field

from slowboat.content.schemas.classic_routes import ClassicRouteResponse
from slowboat.content.schemas.common import ContentModel
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.schemas.feed import FeedItemResponse
from slowboat.content.schemas.guides import GuideResponse
from slowboat.content.schemas.network import NetworkResponse
from slowboat.content.schemas.places import PlaceResponse, PlaceResult
from slowboat.content.schemas.reference import Credit, RateTable


class DestinationDetail(ContentModel):
    destination: DestinationResponse
    places: list[PlaceResponse] = Field(
        description="The destination's curated places, in the editor's order."
    )
    feed_items: list[FeedItemResponse]


class PlaceDetail(ContentModel):
    place: PlaceResponse
    nearby: list[PlaceResult] = Field(description="Other places within 1 km, nearest first.")


class FeedItemDetail(ContentModel):
    item: FeedItemResponse
    places: list[PlaceResponse]
    destinations: list[DestinationResponse]


class PackResponse(NetworkResponse):
    """A country's content, plus the foreign entries to which it refers."""

    country: str
    version: int = Field(description="Increases when anything but `rates` or `credits` changes.")
    guide: GuideResponse
    places: list[PlaceResponse]
    feed_items: list[FeedItemResponse]
    classic_routes: list[ClassicRouteResponse]
    rates: RateTable
    credits: list[Credit]
