"""Checks of stops, routes and border crossings."""

from collections.abc import Iterator

from slowboat.content.catalog.checks.common import check_location, check_source
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import BorderCrossingEntry, RouteEntry
from slowboat.content.catalog.faults import Fault, check_reference, create_fault
from slowboat.content.geo import compute_distance_km
from slowboat.content.schemas.network import RouteMode

# Speeds are measured along the straight line between the two stops.
MAX_SPEED_KMH: dict[RouteMode, int] = {
    "bus": 90,
    "sleeperBus": 90,
    "van": 90,
    "train": 220,
    "ferry": 70,
}
MIN_SPEED_KMH = 1


def check_network(catalog: Catalog) -> Iterator[Fault]:
    for stop in catalog.stops.values():
        yield from check_location(catalog, stop)
    for route in catalog.routes.values():
        yield from _check_route(catalog, route)
    for crossing in catalog.border_crossings.values():
        yield from _check_crossing(catalog, crossing)


def _check_route(catalog: Catalog, route: RouteEntry) -> Iterator[Fault]:
    yield from check_source(route, "source", route)
    yield from check_reference(catalog, route, "fromStopId", route.from_stop_id, catalog.stops)
    yield from check_reference(catalog, route, "toStopId", route.to_stop_id, catalog.stops)
    yield from check_reference(
        catalog, route, "borderCrossingId", route.border_crossing_id, catalog.border_crossings
    )
    if catalog.rates:
        currencies = catalog.rates.per_usd
        yield from check_reference(catalog, route, "currency", route.currency, currencies)
    if route.fare_min > route.fare_max:
        yield create_fault(route, "fareMin", f"{route.fare_min} exceeds fareMax={route.fare_max}")
    if catalog.has_endpoints(route):
        yield from _check_endpoints(catalog, route)
        yield from _check_speed(catalog, route)


def _check_endpoints(catalog: Catalog, route: RouteEntry) -> Iterator[Fault]:
    origin, destination = catalog.get_endpoints(route)
    if origin is destination:
        yield create_fault(route, "toStopId", f"both stops belong to destination {origin.id!r}")
    countries = {origin.country, destination.country}
    description = f"a route from {origin.country} to {destination.country}"
    if route.border_crossing_id is None:
        if len(countries) > 1:
            yield create_fault(route, "borderCrossingId", f"required for {description}")
        return
    crossing = catalog.border_crossings.get(route.border_crossing_id)
    if crossing and crossing.countries != countries:
        yield create_fault(route, "borderCrossingId", f"{crossing.id!r} is not on {description}")


def _check_speed(catalog: Catalog, route: RouteEntry) -> Iterator[Fault]:
    distance_km = compute_distance_km(
        catalog.stops[route.from_stop_id], catalog.stops[route.to_stop_id]
    )
    speed_kmh = distance_km / (route.duration_min / 60)
    max_speed_kmh = MAX_SPEED_KMH[route.mode]
    if not MIN_SPEED_KMH <= speed_kmh <= max_speed_kmh:
        yield create_fault(
            route,
            "durationMin",
            f"impossible speed of {speed_kmh:.0f} km/h over {distance_km:.0f} km; "
            f"mode {route.mode!r} allows {MIN_SPEED_KMH} to {max_speed_kmh} km/h",
        )


def _check_crossing(catalog: Catalog, crossing: BorderCrossingEntry) -> Iterator[Fault]:
    yield from check_source(crossing, "source", crossing)
    if len(crossing.countries) == 1:
        yield create_fault(crossing, "sides", "both sides have the same country")
    for index, side in enumerate(crossing.sides):
        field = f"sides.{index}.destinationId"
        yield from check_reference(
            catalog, crossing, field, side.destination_id, catalog.destinations
        )
