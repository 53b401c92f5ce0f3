"""Turns catalog entries into responses by adding their derived fields."""

from datetime import datetime, timedelta
from math import ceil
from zoneinfo import ZoneInfo

from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import ArticleEntry, RouteEntry, StoryEntry
from slowboat.content.catalog.holiday_calendar import list_holidays
from slowboat.content.publishing.photos import resolve_photos
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.schemas.feed import FeedItemResponse
from slowboat.content.schemas.guides import GuideContent
from slowboat.content.schemas.network import NetworkResponse, RouteResponse, StopResponse
from slowboat.content.schemas.places import PlaceResponse

WORDS_PER_MINUTE = 200


class CatalogResolver:
    def __init__(self, catalog: Catalog, now: datetime) -> None:
        self.catalog = catalog
        self.now = now

    def resolve_destination(self, destination_id: str) -> DestinationResponse:
        entry = self.catalog.destinations[destination_id]
        utc_offset = self.now.astimezone(ZoneInfo(entry.time_zone)).utcoffset() or timedelta()
        return DestinationResponse(
            **dict(entry),
            country_name=self.catalog.countries[entry.country].name,
            utc_offset_minutes=utc_offset // timedelta(minutes=1),
        )

    def resolve_guide(self, country_code: str) -> GuideContent:
        entry = self.catalog.countries[country_code]
        return GuideContent(
            **dict(entry),
            country=country_code,
            main_destination=self.resolve_destination(entry.main_destination_id),
            sections=self.catalog.guide_sections[country_code],
            entry=self.catalog.entry_requirements[country_code],
            holidays=list_holidays(entry, self.now.year),
        )

    def resolve_place(self, place_id: str) -> PlaceResponse:
        entry = self.catalog.places[place_id]
        return PlaceResponse(
            **entry.model_dump(exclude={"photos"}),
            photos=resolve_photos(self.catalog, entry.photos),
            is_curated=True,
            destination=self.resolve_destination(entry.destination_id),
        )

    def resolve_feed_item(self, item_id: str) -> FeedItemResponse:
        entry = self.catalog.feed_items[item_id]
        if isinstance(entry, ArticleEntry):
            return self._resolve_article(entry)
        return self._resolve_story(entry)

    def resolve_network(self, destinations: list[DestinationResponse]) -> NetworkResponse:
        catalog = self.catalog
        return NetworkResponse(
            destinations=destinations,
            stops=[
                StopResponse(
                    **dict(stop), country=catalog.destinations[stop.destination_id].country
                )
                for stop in catalog.stops.values()
            ],
            routes=[self._resolve_route(route) for route in catalog.routes.values()],
            border_crossings=list(catalog.border_crossings.values()),
        )

    def _resolve_route(self, entry: RouteEntry) -> RouteResponse:
        from_slug, to_slug = (end.booking_slug for end in self.catalog.get_endpoints(entry))
        is_bookable = entry.bookable and None not in (from_slug, to_slug) and from_slug != to_slug
        return RouteResponse(
            **entry.model_dump(exclude={"bookable"}),
            bookable=is_bookable,
            booking_ref=f"{from_slug}/{to_slug}" if is_bookable else None,
        )

    def _resolve_article(self, entry: ArticleEntry) -> FeedItemResponse:
        destination_ids = entry.destination_ids + entry.find_linked_ids("destination")
        return FeedItemResponse(
            **entry.model_dump(exclude={"photos", "destination_ids"}),
            kind="article",
            frames=[],
            reading_minutes=ceil(len(entry.body.split()) / WORDS_PER_MINUTE),
            destination_ids=list(dict.fromkeys(destination_ids)),
            place_ids=entry.find_linked_ids("place"),
            photos=resolve_photos(self.catalog, entry.photos),
        )

    def _resolve_story(self, entry: StoryEntry) -> FeedItemResponse:
        place_ids = [frame.place_id for frame in entry.frames if frame.place_id]
        return FeedItemResponse(
            **entry.model_dump(exclude={"photos"}),
            kind="story",
            summary=entry.frames[0].text,
            body="",
            reading_minutes=1,
            place_ids=list(dict.fromkeys(place_ids)),
            photos=resolve_photos(self.catalog, entry.photos),
        )
