from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from slowboat.content.catalog.collection import Catalog
from slowboat.content.catalog.entries import RouteEntry


def compute_leg_times(
    catalog: Catalog, route: RouteEntry, departure_date: date, departure_time: str
) -> tuple[datetime, datetime]:
    """Returns the departure and the arrival, each in its own destination's time zone."""
    origin, destination = catalog.get_endpoints(route)
    departs_at = datetime.combine(
        departure_date, time.fromisoformat(departure_time), ZoneInfo(origin.time_zone)
    )
    arrives_at = departs_at.astimezone(UTC) + timedelta(minutes=route.duration_min)
    return departs_at, arrives_at.astimezone(ZoneInfo(destination.time_zone))
