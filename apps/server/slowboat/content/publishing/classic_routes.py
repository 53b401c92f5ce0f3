"""Resolves a classic route into days and items that the app copies into a new trip."""

from slowboat.content.catalog.classic_route_entries import (
    ClassicRouteEntry,
    DayItem,
    DayPlan,
    PlaceItem,
    RouteItem,
    TextItem,
    TransferItem,
)
from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.timetable import compute_leg_times
from slowboat.content.publishing.resolver import CatalogResolver
from slowboat.content.schemas.classic_routes import (
    ClassicRouteDay,
    ClassicRouteEndpoint,
    ClassicRouteItem,
    ClassicRouteLeg,
    ClassicRouteResponse,
)
from slowboat.content.schemas.common import CostRange
from slowboat.content.schemas.network import RouteMode

MODE_LABELS: dict[RouteMode, str] = {
    "bus": "Bus",
    "sleeperBus": "Sleeper bus",
    "train": "Train",
    "van": "Van",
    "ferry": "Boat",
}


def resolve_classic_route(
    resolver: CatalogResolver, entry: ClassicRouteEntry
) -> ClassicRouteResponse:
    days = [
        ClassicRouteDay(
            title=day.title,
            destination=resolver.resolve_destination(day.destination_id),
            items=[_resolve_item(resolver, day, item) for item in day.items],
        )
        for day in entry.days
    ]
    return ClassicRouteResponse(
        **entry.model_dump(exclude={"days"}),
        days=days,
        countries=_list_countries(days),
        estimated_cost_usd=_estimate_cost_usd(resolver.catalog, entry),
    )


def _list_countries(days: list[ClassicRouteDay]) -> list[str]:
    countries = []
    for day in days:
        countries += [item.leg.from_.destination.country for item in day.items if item.leg]
        countries.append(day.destination.country)
    return list(dict.fromkeys(countries))


def _estimate_cost_usd(catalog: Catalog, entry: ClassicRouteEntry) -> CostRange:
    costs = [catalog.destinations[day.destination_id].daily_cost_usd for day in entry.days]
    for item in (item for day in entry.days for item in day.items if isinstance(item, RouteItem)):
        route = catalog.routes[item.route_id]
        units_per_usd = float(catalog.get_rates().per_usd[route.currency])
        costs.append(
            CostRange(min=route.fare_min / units_per_usd, max=route.fare_max / units_per_usd)
        )
    return CostRange(
        min=round(sum(cost.min for cost in costs)), max=round(sum(cost.max for cost in costs))
    )


def _resolve_item(resolver: CatalogResolver, day: DayPlan, item: DayItem) -> ClassicRouteItem:
    match item:
        case RouteItem():
            return _resolve_route_item(resolver, day, item)
        case TransferItem():
            leg = ClassicRouteLeg(
                mode=item.mode,
                from_=_resolve_endpoint(resolver, item.from_destination_id),
                to=_resolve_endpoint(resolver, item.to_destination_id),
            )
            return ClassicRouteItem(kind="transport", title=item.title, note=item.note, leg=leg)
        case PlaceItem():
            place = resolver.resolve_place(item.place_id)
            is_stay = place.category == "stay"
            return ClassicRouteItem(
                kind="stay" if is_stay else "place",
                title=place.name,
                time=item.time,
                note=item.note,
                place=place,
                night_count=(item.night_count or 1) if is_stay else None,
            )
        case TextItem():
            return ClassicRouteItem(**dict(item))


def _resolve_route_item(
    resolver: CatalogResolver, day: DayPlan, item: RouteItem
) -> ClassicRouteItem:
    catalog = resolver.catalog
    route = catalog.routes[item.route_id]
    from_stop, to_stop = catalog.stops[route.from_stop_id], catalog.stops[route.to_stop_id]
    leg = ClassicRouteLeg(
        mode=route.mode,
        from_=_resolve_endpoint(resolver, from_stop.destination_id, from_stop.name),
        to=_resolve_endpoint(resolver, to_stop.destination_id, to_stop.name),
        route_id=route.id,
        border_crossing_id=route.border_crossing_id,
    )
    if item.departure:
        departs_at, arrives_at = compute_leg_times(
            catalog, route, resolver.now.date(), item.departure
        )
        leg.arrival_time = f"{arrives_at:%H:%M}"
        leg.arrival_day_offset = max(0, (arrives_at.date() - departs_at.date()).days)
    elif _is_last_leg(day, item) and day.destination_id == from_stop.destination_id:
        # A day that names the origin of its last leg ends on a night ride.
        leg.arrival_day_offset = 1
    title = f"{MODE_LABELS[route.mode]} to {leg.to.destination.name}"
    return ClassicRouteItem(
        kind="transport", title=title, time=item.departure, note=item.note, leg=leg
    )


def _is_last_leg(day: DayPlan, item: RouteItem) -> bool:
    return [leg for leg in day.items if isinstance(leg, RouteItem | TransferItem)][-1] is item


def _resolve_endpoint(
    resolver: CatalogResolver, destination_id: str, stop_name: str | None = None
) -> ClassicRouteEndpoint:
    destination = resolver.resolve_destination(destination_id)
    return ClassicRouteEndpoint(name=stop_name or destination.name, destination=destination)
