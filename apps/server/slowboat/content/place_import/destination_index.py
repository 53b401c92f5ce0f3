"""Assigns an imported place to a destination."""

from collections import defaultdict
from itertools import product
from math import floor

from slowboat.content.geo import Point, compute_distance_km, compute_spans_degrees
from slowboat.content.schemas.destinations import DestinationResponse

DESTINATION_RADIUS_KM = 30


class DestinationIndex:
    """A grid of one-degree cells, each with the destinations that can be in range of it."""

    def __init__(self, destinations: list[DestinationResponse]) -> None:
        self._cells: defaultdict[tuple[int, int], list[DestinationResponse]] = defaultdict(list)
        for destination in destinations:
            lat_span, lon_span = compute_spans_degrees(destination.lat, DESTINATION_RADIUS_KM)
            for cell in product(
                _list_degrees(destination.lat, lat_span), _list_degrees(destination.lon, lon_span)
            ):
                self._cells[cell].append(destination)

    def find_nearest(self, point: Point) -> DestinationResponse | None:
        """Returns the nearest destination within DESTINATION_RADIUS_KM of `point`."""
        nearest = min(
            self._cells[floor(point.lat), floor(point.lon)],
            key=lambda destination: compute_distance_km(point, destination),
            default=None,
        )
        if nearest and compute_distance_km(point, nearest) <= DESTINATION_RADIUS_KM:
            return nearest
        return None


def _list_degrees(centre: float, span: float) -> range:
    return range(floor(centre - span), floor(centre + span) + 1)
