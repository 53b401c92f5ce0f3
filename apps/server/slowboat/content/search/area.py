"""SQL conditions and distances for the geographic parameters of a place search."""

from math import cos, radians
from typing import Any

from sqlalchemy import ColumnElement, func
from sqlmodel import col

from slowboat.content.geo import EARTH_RADIUS_KM, compute_spans_degrees
from slowboat.content.models import Place
from slowboat.content.schemas.queries import PlaceQuery


def build_area_filters(query: PlaceQuery) -> list[ColumnElement[bool]]:
    lat, lon = col(Place.lat), col(Place.lon)
    filters: list[ColumnElement[bool]] = []
    if query.west is not None and query.east is not None:
        crosses_antimeridian = query.west > query.east
        filters += [
            lat.between(query.south, query.north),
            ~lon.between(query.east, query.west)
            if crosses_antimeridian
            else lon.between(query.west, query.east),
        ]
    if query.lat is not None and query.lon is not None and query.radius_meters is not None:
        # The enclosing box lets the coordinate index serve the radius.
        lat_span, lon_span = compute_spans_degrees(query.lat, query.radius_meters / 1000)
        filters += [
            lat.between(query.lat - lat_span, query.lat + lat_span),
            lon.between(query.lon - lon_span, query.lon + lon_span),
            build_distance_meters(query.lat, query.lon) <= query.radius_meters,
        ]
    return filters


def build_distance_meters(lat: float, lon: float) -> ColumnElement[Any]:
    # The spherical law of cosines. The haversine form squares tiny differences, and PostgreSQL
    # reports the resulting underflow as an error.
    place_lat = col(Place.lat)
    cosine = func.cosd(place_lat - lat) - cos(radians(lat)) * func.cosd(place_lat) * (
        1 - func.cosd(col(Place.lon) - lon)
    )
    return func.round(EARTH_RADIUS_KM * 1000 * func.acos(func.greatest(-1, cosine)))
