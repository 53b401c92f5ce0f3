"""Builds country packs from the published tables."""

import gzip
import hashlib
from datetime import datetime
from typing import Any

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content import repository
from slowboat.content.models import ClassicRoute, Country, CountryPack, FeedItem, Place
from slowboat.content.schemas.classic_routes import ClassicRouteResponse
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.details import PackResponse
from slowboat.content.schemas.guides import GuideResponse
from slowboat.content.schemas.network import NetworkResponse
from slowboat.content.schemas.reference import Credit, RateTable

# The level at which the API compresses responses.
GZIP_LEVEL = 4
# New rates or credits must not mark every pack as outdated. The estimated cost follows the rates.
UNVERSIONED_FIELDS: dict[str, Any] = {
    "rates": True,
    "credits": True,
    "classic_routes": {"__all__": {"estimated_cost_usd"}},
}


async def rebuild_pack(session: AsyncSession, country_code: str, *, now: datetime) -> bool:
    """Stores the country's pack and returns whether its version changed."""
    pack = await _build_unversioned_pack(session, country_code)
    content_hash = hashlib.sha256(
        pack.model_dump_json(exclude=UNVERSIONED_FIELDS).encode()
    ).hexdigest()
    previous = await session.get(CountryPack, country_code)
    version = previous.version if previous else 0
    has_changed = previous is None or previous.content_hash != content_hash
    if has_changed:
        # A timestamp, unlike a counter, keeps increasing after a database is restored or rebuilt.
        version = max(version + 1, int(now.timestamp()))
    pack.version = pack.guide.version = version
    body = pack.model_dump_json().encode()
    await session.merge(
        CountryPack(
            id=country_code,
            version=version,
            content_hash=content_hash,
            body=body,
            download_bytes=len(gzip.compress(body, GZIP_LEVEL)),
        )
    )
    return has_changed


async def _build_unversioned_pack(session: AsyncSession, country_code: str) -> PackResponse:
    country = await repository.get_row(session, Country, country_code)
    feed_items = await repository.find_feed_items(session, col(FeedItem.country) == country_code)
    linked_place_ids = {place_id for item in feed_items for place_id in item.place_ids}
    places = await repository.find_places(
        session,
        repository.IS_CURATED,
        (col(Place.country) == country_code) | col(Place.id).in_(linked_place_ids),
    )
    linked_destination_ids = {place.destination_id for place in places if place.destination_id}
    linked_destination_ids.update(*(item.destination_ids for item in feed_items))
    network = await repository.get_dataset(session, "network", NetworkResponse)
    classic_routes = await repository.find_rows(
        session, ClassicRoute, col(ClassicRoute.countries).contains([country_code])
    )
    return PackResponse(
        **dict(_filter_network(network, country_code, linked_destination_ids)),
        country=country_code,
        version=0,
        guide=GuideResponse(**country.data, version=0),
        places=places,
        feed_items=feed_items,
        classic_routes=[ClassicRouteResponse.model_validate(row.data) for row in classic_routes],
        rates=await repository.get_dataset(session, "rates", RateTable),
        credits=(await repository.get_dataset(session, "credits", Page[Credit])).items,
    )


def _filter_network(
    network: NetworkResponse, country_code: str, linked_destination_ids: set[str]
) -> NetworkResponse:
    """Keeps the routes that touch the country, with the stops and destinations at both ends."""
    stop_ids = {stop.id for stop in network.stops if stop.country == country_code}
    routes = [
        route for route in network.routes if stop_ids & {route.from_stop_id, route.to_stop_id}
    ]
    stop_ids.update(*((route.from_stop_id, route.to_stop_id) for route in routes))
    stops = [stop for stop in network.stops if stop.id in stop_ids]
    crossings = [
        crossing for crossing in network.border_crossings if country_code in crossing.countries
    ]
    destination_ids = {
        *linked_destination_ids,
        *(stop.destination_id for stop in stops),
        *(side.destination_id for crossing in crossings for side in crossing.sides),
    }
    destinations = [
        destination
        for destination in network.destinations
        if destination.country == country_code or destination.id in destination_ids
    ]
    return NetworkResponse(
        destinations=destinations, stops=stops, routes=routes, border_crossings=crossings
    )
