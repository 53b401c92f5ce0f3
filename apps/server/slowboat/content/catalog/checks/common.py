from collections.abc import Iterator

from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import ArticleEntry, Entry, PlaceEntry, StopEntry, StoryEntry
from slowboat.content.catalog.faults import Fault, check_reference, create_fault
from slowboat.content.geo import compute_distance_km
from slowboat.content.schemas.common import Sourced

# Wide enough for a day trip, narrow enough to catch a namesake in another province.
MAX_DESTINATION_DISTANCE_KM = 80


def check_source(entry: Entry, field: str, value: Sourced) -> Iterator[Fault]:
    if not value.is_estimate and (value.source is None or value.source.date is None):
        yield create_fault(entry, field, "missing source: give a dated source or isEstimate: true")


def check_location(catalog: Catalog, entry: PlaceEntry | StopEntry) -> Iterator[Fault]:
    destination_id = entry.destination_id
    yield from check_reference(
        catalog, entry, "destinationId", destination_id, catalog.destinations
    )
    if destination := catalog.destinations.get(destination_id):
        distance_km = compute_distance_km(entry, destination)
        if distance_km > MAX_DESTINATION_DISTANCE_KM:
            yield create_fault(
                entry,
                "lat, lon",
                f"{distance_km:.0f} km from destination {destination_id!r}; "
                f"the limit is {MAX_DESTINATION_DISTANCE_KM} km",
            )


def check_images(
    catalog: Catalog, entry: PlaceEntry | ArticleEntry | StoryEntry
) -> Iterator[Fault]:
    yield from check_reference(catalog, entry, "cover", entry.cover, catalog.covers)
    for index, photo in enumerate(entry.photos):
        if not catalog.get_photo_path(photo).is_file():
            yield create_fault(entry, f"photos.{index}.file", f"photos/{photo.file} is missing")
