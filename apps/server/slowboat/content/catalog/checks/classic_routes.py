"""Checks that a classic route becomes a trip without a transport gap or overlap."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta

from slowboat.content.catalog.classic_route_entries import (
    ClassicRouteEntry,
    PlaceItem,
    RouteItem,
    TransferItem,
)
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.faults import Fault, check_reference, create_fault
from slowboat.content.catalog.timetable import compute_leg_times

# A classic route has no dates. Any start date gives the same order of departures and arrivals.
REFERENCE_START_DATE = date(2027, 1, 1)


def check_classic_routes(catalog: Catalog) -> Iterator[Fault]:
    for entry in catalog.classic_routes.values():
        yield from _check_references(catalog, entry)
        if _has_resolved_routes(catalog, entry):
            yield from _check_continuity(catalog, entry)
            yield from _check_timetable(catalog, entry)


def _iterate_route_items(entry: ClassicRouteEntry) -> Iterator[tuple[str, int, RouteItem]]:
    for day_index, day in enumerate(entry.days):
        for item_index, item in enumerate(day.items):
            if isinstance(item, RouteItem):
                yield f"days.{day_index}.items.{item_index}", day_index, item


def _has_resolved_routes(catalog: Catalog, entry: ClassicRouteEntry) -> bool:
    return all(
        item.route_id in catalog.routes and catalog.has_endpoints(catalog.routes[item.route_id])
        for _, _, item in _iterate_route_items(entry)
    )


def _check_references(catalog: Catalog, entry: ClassicRouteEntry) -> Iterator[Fault]:
    destinations = catalog.destinations
    yield from check_reference(catalog, entry, "cover", entry.cover, catalog.covers)
    for day_index, day in enumerate(entry.days):
        field = f"days.{day_index}.destinationId"
        yield from check_reference(catalog, entry, field, day.destination_id, destinations)
        for item_index, item in enumerate(day.items):
            field = f"days.{day_index}.items.{item_index}"
            if isinstance(item, RouteItem):
                yield from check_reference(catalog, entry, field, item.route_id, catalog.routes)
            elif isinstance(item, PlaceItem):
                yield from check_reference(catalog, entry, field, item.place_id, catalog.places)
            elif isinstance(item, TransferItem):
                for value in (item.from_destination_id, item.to_destination_id):
                    yield from check_reference(catalog, entry, field, value, destinations)


def _get_endpoint_ids(catalog: Catalog, leg: RouteItem | TransferItem) -> tuple[str, str]:
    if isinstance(leg, TransferItem):
        return leg.from_destination_id, leg.to_destination_id
    origin, destination = catalog.get_endpoints(catalog.routes[leg.route_id])
    return origin.id, destination.id


def _check_continuity(catalog: Catalog, entry: ClassicRouteEntry) -> Iterator[Fault]:
    current_id: str | None = None
    for day_index, day in enumerate(entry.days):
        origin_id = None
        for item_index, item in enumerate(day.items):
            if isinstance(item, RouteItem | TransferItem):
                origin_id, destination_id = _get_endpoint_ids(catalog, item)
                if current_id not in (None, origin_id):
                    message = f"leg leaves {origin_id!r} but the traveller is in {current_id!r}"
                    yield create_fault(entry, f"days.{day_index}.items.{item_index}", message)
                current_id = destination_id
        # A day that ends on a night ride names the ride's origin.
        if day.destination_id not in (current_id, origin_id):
            if current_id is not None:
                message = f"no leg from {current_id!r} to {day.destination_id!r}"
                yield create_fault(entry, f"days.{day_index}.destinationId", message)
            current_id = day.destination_id


def _check_timetable(catalog: Catalog, entry: ClassicRouteEntry) -> Iterator[Fault]:
    previous_arrival: datetime | None = None
    for field, day_index, item in _iterate_route_items(entry):
        route = catalog.routes[item.route_id]
        crossing = catalog.border_crossings.get(route.border_crossing_id or "")
        if crossing and crossing.status == "closed":
            yield create_fault(entry, f"{field}.routeId", f"crossing {crossing.id!r} is closed")
        if item.departure is None:
            continue
        if item.departure not in route.departures:
            message = f"{item.departure} is not a departure of route {route.id!r}"
            yield create_fault(entry, f"{field}.departure", message)
        departure_date = REFERENCE_START_DATE + timedelta(days=day_index)
        departs_at, arrives_at = compute_leg_times(catalog, route, departure_date, item.departure)
        if previous_arrival and departs_at < previous_arrival:
            message = f"{item.departure} precedes the previous arrival at {previous_arrival:%H:%M}"
            yield create_fault(entry, f"{field}.departure", message)
        previous_arrival = arrives_at
