"""Builds the table rows of a catalog and decides their default order."""

from collections import Counter
from collections.abc import Iterable, Iterator
from itertools import zip_longest
from typing import TypeVar

from sqlmodel import SQLModel

from slowboat.content.catalog.collection import Catalog
from slowboat.content.models import (
    ClassicRoute,
    Country,
    Dataset,
    DatasetId,
    Destination,
    FeedItem,
    Photo,
    Place,
)
from slowboat.content.publishing.classic_routes import resolve_classic_route
from slowboat.content.publishing.photos import read_photo
from slowboat.content.publishing.resolver import CatalogResolver
from slowboat.content.schemas.common import ContentModel, Page
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.search.normalization import build_search_columns
from slowboat.content.search.place_columns import build_place_search_columns

ValueT = TypeVar("ValueT")


def build_rows(resolver: CatalogResolver) -> list[SQLModel]:
    catalog = resolver.catalog
    # The best-covered country comes first, and main destinations precede the others.
    destination_counts = Counter(entry.country for entry in catalog.destinations.values())
    country_codes = [code for code, _ in destination_counts.most_common()]
    destinations = sorted(
        map(resolver.resolve_destination, catalog.destinations),
        key=lambda destination: (not destination.is_main, country_codes.index(destination.country)),
    )
    return [
        *_build_countries(resolver, country_codes),
        *_build_destinations(destinations),
        *_build_places(resolver, destinations),
        *_build_feed_items(resolver, country_codes),
        *_build_classic_routes(resolver, country_codes),
        *_build_datasets(resolver, destinations),
        *_build_photos(catalog),
    ]


def _interleave_groups(groups: Iterable[list[ValueT]]) -> list[ValueT]:
    """Returns the first value of every group, then the second of every group, and so on."""
    return [value for values in zip_longest(*groups) for value in values if value is not None]


def _build_countries(resolver: CatalogResolver, country_codes: list[str]) -> Iterator[Country]:
    for position, guide in enumerate(map(resolver.resolve_guide, country_codes)):
        yield Country(
            id=guide.country,
            position=position,
            data=guide.model_dump(mode="json"),
            **build_search_columns([guide.name, guide.country]),
        )


def _build_destinations(destinations: list[DestinationResponse]) -> Iterator[Destination]:
    for position, destination in enumerate(destinations):
        yield Destination(
            id=destination.id,
            position=position,
            country=destination.country,
            data=destination.model_dump(mode="json"),
            **build_search_columns(
                destination.names, [destination.region, destination.country_name]
            ),
        )


def _build_places(
    resolver: CatalogResolver, destinations: list[DestinationResponse]
) -> Iterator[Place]:
    catalog = resolver.catalog
    entries = _interleave_groups(
        [entry for entry in catalog.places.values() if entry.destination_id == destination.id]
        for destination in destinations
    )
    for position, entry in enumerate(entries):
        destination = catalog.destinations[entry.destination_id]
        yield Place(
            **resolver.resolve_place(entry.id).model_dump(by_alias=False, exclude={"destination"}),
            position=position,
            country=destination.country,
            **build_place_search_columns(entry, destination),
        )


def _build_feed_items(resolver: CatalogResolver, country_codes: list[str]) -> Iterator[FeedItem]:
    items = [resolver.resolve_feed_item(item_id) for item_id in resolver.catalog.feed_items]
    items = _interleave_groups(
        [item for item in items if item.country == code and item.kind == kind]
        for code in country_codes
        for kind in ("article", "story")
    )
    items.sort(key=lambda item: item.published_at, reverse=True)
    for position, item in enumerate(items):
        yield FeedItem(
            id=item.id,
            position=position,
            country=item.country,
            kind=item.kind,
            category=item.category,
            destination_ids=item.destination_ids,
            published_at=item.published_at,
            data=item.model_dump(mode="json"),
            **build_search_columns([item.title], item.summary.split()),
        )


def _build_classic_routes(
    resolver: CatalogResolver, country_codes: list[str]
) -> Iterator[ClassicRoute]:
    routes = [
        resolve_classic_route(resolver, entry) for entry in resolver.catalog.classic_routes.values()
    ]
    routes.sort(key=lambda route: country_codes.index(route.countries[0]))
    for position, route in enumerate(routes):
        yield ClassicRoute(
            id=route.id,
            position=position,
            countries=route.countries,
            data=route.model_dump(mode="json"),
            **build_search_columns([route.title], [day.destination.name for day in route.days]),
        )


def _build_datasets(
    resolver: CatalogResolver, destinations: list[DestinationResponse]
) -> list[Dataset]:
    datasets: dict[DatasetId, ContentModel] = {
        "network": resolver.resolve_network(destinations),
        "rates": resolver.catalog.get_rates(),
        "credits": Page(items=resolver.catalog.credits, next_cursor=None),
    }
    return [
        Dataset(id=name, data=value.model_dump(mode="json")) for name, value in datasets.items()
    ]


def _build_photos(catalog: Catalog) -> list[Photo]:
    references = [photo for place in catalog.places.values() for photo in place.photos]
    references += [photo for item in catalog.feed_items.values() for photo in item.photos]
    photos = (read_photo(catalog, reference) for reference in references)
    return list({photo.id: photo for photo in photos}.values())
