"""Answers the public content requests."""

from sqlalchemy import func
from sqlmodel import Text, bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content import repository
from slowboat.content.models import (
    ClassicRoute,
    Country,
    CountryPack,
    Destination,
    FeedItem,
    Place,
)
from slowboat.content.schemas.classic_routes import ClassicRouteResponse
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.schemas.details import DestinationDetail, FeedItemDetail, PlaceDetail
from slowboat.content.schemas.guides import CountryResponse, GuideResponse, GuideSummary
from slowboat.content.schemas.queries import CountryQuery, FeedQuery, ListQuery, PlaceQuery
from slowboat.content.search.places import search_places
from slowboat.content.search.rows import search_rows
from slowboat.content.search.statements import Filters, build_equality_filters

NEARBY_RADIUS_METERS = 1000
NEARBY_SEARCH_LIMIT = 60

HAS_DESTINATION = col(FeedItem.destination_ids).bool_op("?")(
    bindparam("destination_id", type_=Text)
)
HAS_COUNTRY = col(ClassicRoute.countries).bool_op("?")(bindparam("country", type_=Text))


async def list_countries(session: AsyncSession, query: ListQuery) -> Page[CountryResponse]:
    guides = await search_rows(session, Country, query, Filters())
    pack_columns = select(
        CountryPack.id,
        CountryPack.version,
        func.length(CountryPack.body),
        CountryPack.download_bytes,
    )
    packs = {code: values for code, *values in await session.exec(pack_columns)}
    countries = []
    for guide in map(GuideSummary.model_validate_json, guides.items):
        version, size_bytes, download_bytes = packs[guide.country]
        countries.append(
            CountryResponse(
                **dict(guide),
                code=guide.country,
                pack_version=version,
                pack_size_bytes=size_bytes,
                pack_download_bytes=download_bytes,
            )
        )
    return Page(items=countries, next_cursor=guides.next_cursor)


async def get_guide(session: AsyncSession, country_code: str) -> GuideResponse:
    country = await repository.get_row(session, Country, country_code)
    version = await session.exec(select(CountryPack.version).where(CountryPack.id == country_code))
    return GuideResponse(**country.data, version=version.one())


async def list_destinations(session: AsyncSession, query: CountryQuery) -> Page[str]:
    filters = build_equality_filters(Destination, country=query.country)
    return await search_rows(session, Destination, query, filters)


async def get_destination(session: AsyncSession, destination_id: str) -> DestinationDetail:
    destination = await repository.get_row(session, Destination, destination_id)
    return DestinationDetail(
        destination=DestinationResponse.model_validate(destination.data),
        places=await repository.find_places(
            session, repository.IS_CURATED, col(Place.destination_id) == destination_id
        ),
        feed_items=await repository.find_feed_items(
            session, col(FeedItem.destination_ids).contains([destination_id])
        ),
    )


async def get_place(session: AsyncSession, place_id: str) -> PlaceDetail:
    places = await repository.find_places(session, col(Place.id) == place_id)
    if not places:
        raise repository.RowNotFoundError(Place, place_id)
    [place] = places
    query = PlaceQuery(
        lat=place.lat, lon=place.lon, radius_meters=NEARBY_RADIUS_METERS, limit=NEARBY_SEARCH_LIMIT
    )
    results = await search_places(session, query)
    nearby = [result for result in results.items if result.id != place_id]
    return PlaceDetail(
        place=place, nearby=sorted(nearby, key=lambda result: result.distance_meters or 0)
    )


async def list_feed_items(session: AsyncSession, query: FeedQuery) -> Page[str]:
    filters = build_equality_filters(
        FeedItem, country=query.country, category=query.category, kind=query.kind
    )
    filters.add_condition(repository.IS_PUBLISHED)
    if query.destination_id:
        filters.add_condition(HAS_DESTINATION, destination_id=query.destination_id)
    return await search_rows(session, FeedItem, query, filters)


async def get_feed_item(session: AsyncSession, item_id: str) -> FeedItemDetail:
    items = await repository.find_feed_items(session, col(FeedItem.id) == item_id)
    if not items:
        raise repository.RowNotFoundError(FeedItem, item_id)
    [item] = items
    places = await repository.find_places(
        session, repository.IS_CURATED, col(Place.id).in_(item.place_ids)
    )
    return FeedItemDetail(
        item=item,
        places=sorted(places, key=lambda place: item.place_ids.index(place.id)),
        destinations=await repository.find_destinations(
            session, col(Destination.id).in_(item.destination_ids)
        ),
    )


async def list_classic_routes(session: AsyncSession, query: CountryQuery) -> Page[str]:
    filters = Filters()
    if query.country:
        filters.add_condition(HAS_COUNTRY, country=query.country)
    return await search_rows(session, ClassicRoute, query, filters)


async def get_classic_route(session: AsyncSession, route_id: str) -> ClassicRouteResponse:
    row = await repository.get_row(session, ClassicRoute, route_id)
    return ClassicRouteResponse.model_validate(row.data)
