"""SQL conditions and distances for the geographic parameters of a place search."""

from math import cos, radians

from sqlmodel import Double, and_, bindparam, col, func

from slowboat.content.geo import EARTH_RADIUS_KM, compute_spans_degrees
from slowboat.content.models import Place
from slowboat.content.schemas.queries import PlaceQuery
from slowboat.content.search.statements import Filters

# The spherical law of cosines. The haversine form squares tiny differences, and PostgreSQL reports
# the resulting underflow as an error.
LAT_TERM = func.cosd(Place.lat - bindparam("lat", type_=Double))
LON_TERM = (
    bindparam("lat_cosine", type_=Double)
    * func.cosd(Place.lat)
    * (1 - func.cosd(Place.lon - bindparam("lon", type_=Double)))
)
DISTANCE_METERS = func.round(
    EARTH_RADIUS_KM * 1000 * func.acos(func.greatest(-1, LAT_TERM - LON_TERM))
)

IS_IN_LAT_RANGE = col(Place.lat).between(bindparam("south"), bindparam("north"))
IS_IN_LON_RANGE = col(Place.lon).between(bindparam("west"), bindparam("east"))
IS_IN_WRAPPED_LON_RANGE = ~col(Place.lon).between(bindparam("east"), bindparam("west"))
IS_IN_RADIUS = and_(
    # The enclosing box lets the coordinate index serve the radius.
    col(Place.lat).between(bindparam("min_lat"), bindparam("max_lat")),
    col(Place.lon).between(bindparam("min_lon"), bindparam("max_lon")),
    bindparam("radius_meters") >= DISTANCE_METERS,
)


def add_area_filters(filters: Filters, query: PlaceQuery) -> None:
    """Also adds the parameters of DISTANCE_METERS if `query` has a centre."""
    if query.west is not None and query.east is not None:
        crosses_antimeridian = query.west > query.east
        lon_condition = IS_IN_WRAPPED_LON_RANGE if crosses_antimeridian else IS_IN_LON_RANGE
        filters.add_condition(IS_IN_LAT_RANGE, south=query.south, north=query.north)
        filters.add_condition(lon_condition, west=query.west, east=query.east)
    if query.lat is None or query.lon is None:
        return
    filters.parameters.update(lat=query.lat, lon=query.lon, lat_cosine=cos(radians(query.lat)))
    if query.radius_meters is not None:
        lat_span, lon_span = compute_spans_degrees(query.lat, query.radius_meters / 1000)
        filters.add_condition(
            IS_IN_RADIUS,
            min_lat=query.lat - lat_span,
            max_lat=query.lat + lat_span,
            min_lon=query.lon - lon_span,
            max_lon=query.lon + lon_span,
            radius_meters=query.radius_meters,
        )
