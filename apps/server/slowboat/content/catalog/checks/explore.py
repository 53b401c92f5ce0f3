"""Checks of destinations, places and feed items."""

from collections.abc import Iterator

from slowboat.content.catalog.checks.common import check_images, check_location
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import ArticleEntry, PlaceEntry, StoryEntry
from slowboat.content.catalog.faults import Fault, check_reference, create_fault


def check_destinations(catalog: Catalog) -> Iterator[Fault]:
    for destination in catalog.destinations.values():
        yield from check_reference(catalog, destination, "cover", destination.cover, catalog.covers)


def check_places(catalog: Catalog) -> Iterator[Fault]:
    places_by_source_id: dict[str, PlaceEntry] = {}
    for place in catalog.places.values():
        yield from check_location(catalog, place)
        yield from check_images(catalog, place)
        first = places_by_source_id.setdefault(place.source_id, place)
        if first is not place:
            message = f"duplicate {place.source_id!r}, first used by {first.id!r}"
            yield create_fault(place, "sourceId", message)


def check_feed_items(catalog: Catalog) -> Iterator[Fault]:
    for item in catalog.feed_items.values():
        yield from check_images(catalog, item)
        for value in item.destination_ids:
            yield from check_reference(catalog, item, "destinationIds", value, catalog.destinations)
        if isinstance(item, ArticleEntry):
            yield from _check_links(catalog, item)
        else:
            yield from _check_frames(catalog, item)


def _check_links(catalog: Catalog, article: ArticleEntry) -> Iterator[Fault]:
    for place_id in article.find_linked_ids("place"):
        yield from check_reference(catalog, article, "body", place_id, catalog.places)
    for destination_id in article.find_linked_ids("destination"):
        yield from check_reference(catalog, article, "body", destination_id, catalog.destinations)


def _check_frames(catalog: Catalog, story: StoryEntry) -> Iterator[Fault]:
    for index, frame in enumerate(story.frames):
        field = f"frames.{index}"
        yield from check_reference(catalog, story, f"{field}.cover", frame.cover, catalog.covers)
        yield from check_reference(
            catalog, story, f"{field}.placeId", frame.place_id, catalog.places
        )
