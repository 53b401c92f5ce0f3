"""Great-circle distance."""

from math import asin, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = radians(EARTH_RADIUS_KM)


class Point(Protocol):
    lat: float
    lon: float


def compute_distance_km(start: Point, end: Point) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))


def compute_spans_degrees(lat: float, distance_km: float) -> tuple[float, float]:
    """Returns the degrees of latitude and of longitude that `distance_km` covers at `lat`."""
    lat_span = distance_km / KM_PER_DEGREE
    return lat_span, min(360, lat_span / cos(radians(lat)))
