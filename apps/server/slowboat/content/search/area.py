"""SQL conditions and distances for the geographic parameters of a place search."""

from math import cos, radians

from psycopg.sql import SQL, Composable

from slowboat.content.geo import EARTH_RADIUS_KM, compute_spans_degrees
from slowboat.content.schemas.queries import PlaceQuery

# The spherical law of cosines. The haversine form squares tiny differences, and PostgreSQL reports
# the resulting underflow as an error.
DISTANCE_METERS = SQL("""
    round({earth_radius} * acos(greatest(
        -1, cosd(lat - {lat}) - {lat_cosine} * cosd(lat) * (1 - cosd(lon - {lon}))
    )))
""")


def build_area_filters(query: PlaceQuery) -> list[Composable]:
    filters: list[Composable] = []
    if query.west is not None and query.east is not None:
        crosses_antimeridian = query.west > query.east
        filters += [
            SQL("lat BETWEEN {} AND {}").format(query.south, query.north),
            SQL("lon NOT BETWEEN {} AND {}").format(query.east, query.west)
            if crosses_antimeridian
            else SQL("lon BETWEEN {} AND {}").format(query.west, query.east),
        ]
    if query.lat is not None and query.lon is not None and query.radius_meters is not None:
        # The enclosing box lets the coordinate index serve the radius.
        lat_span, lon_span = compute_spans_degrees(query.lat, query.radius_meters / 1000)
        distance_meters = build_distance_meters(query.lat, query.lon)
        filters += [
            SQL("lat BETWEEN {} AND {}").format(query.lat - lat_span, query.lat + lat_span),
            SQL("lon BETWEEN {} AND {}").format(query.lon - lon_span, query.lon + lon_span),
            SQL("{} <= {}").format(distance_meters, query.radius_meters),
        ]
    return filters


def build_distance_meters(lat: float, lon: float) -> Composable:
    return DISTANCE_METERS.format(
        earth_radius=EARTH_RADIUS_KM * 1000, lat=lat, lon=lon, lat_cosine=cos(radians(lat))
    )
