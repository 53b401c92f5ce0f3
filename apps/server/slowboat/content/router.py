"""Public, read-only travel content."""

from typing import Annotated

import orjson
from fastapi import APIRouter, Path, Query, Response

from slowboat.content import repository, service
from slowboat.content.caching import ETagRoute
from slowboat.content.models import CountryPack, Photo
from slowboat.content.schemas.classic_routes import ClassicRouteResponse
from slowboat.content.schemas.common import Page
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.schemas.details import (
    DestinationDetail,
    FeedItemDetail,
    PackResponse,
    PlaceDetail,
)
from slowboat.content.schemas.feed import FeedItemResponse
from slowboat.content.schemas.guides import CountryResponse, GuideResponse
from slowboat.content.schemas.network import NetworkResponse
from slowboat.content.schemas.places import PlaceResult
from slowboat.content.schemas.queries import CountryQuery, FeedQuery, ListQuery, PlaceQuery
from slowboat.content.schemas.reference import Credit, RateTable
from slowboat.content.search import places as place_search
from slowboat.database import DatabaseSession
from slowboat.schemas import NO_NUL_PATTERN

router = APIRouter(tags=["content"], route_class=ETagRoute)

ContentId = Annotated[str, Path(alias="id", pattern=NO_NUL_PATTERN)]
CountryPath = Annotated[str, Path(pattern=r"^[A-Za-z]{2}$")]


def build_page_response(page: Page[str]) -> Response:
    """Each item is JSON that was validated when it was published, so it is copied as text."""
    body = page.model_dump() | {"items": [orjson.Fragment(item) for item in page.items]}
    return Response(orjson.dumps(body), media_type="application/json")


@router.get("/content/countries")
async def list_countries(
    query: Annotated[ListQuery, Query()], session: DatabaseSession
) -> Page[CountryResponse]:
    return await service.list_countries(session, query)


@router.get("/content/guides/{country}")
async def get_guide(country: CountryPath, session: DatabaseSession) -> GuideResponse:
    return await service.get_guide(session, country.upper())


@router.get("/content/packs/{country}", response_model=PackResponse)
async def get_pack(country: CountryPath, session: DatabaseSession) -> Response:
    pack = await repository.get_row(session, CountryPack, country.upper())
    return Response(pack.body, media_type="application/json")


@router.get("/content/feed", response_model=Page[FeedItemResponse])
async def list_feed_items(
    query: Annotated[FeedQuery, Query()], session: DatabaseSession
) -> Response:
    return build_page_response(await service.list_feed_items(session, query))


@router.get("/content/feed/{id}")
async def get_feed_item(item_id: ContentId, session: DatabaseSession) -> FeedItemDetail:
    return await service.get_feed_item(session, item_id)


@router.get("/content/destinations", response_model=Page[DestinationResponse])
async def list_destinations(
    query: Annotated[CountryQuery, Query()], session: DatabaseSession
) -> Response:
    return build_page_response(await service.list_destinations(session, query))


@router.get("/content/destinations/{id}")
async def get_destination(destination_id: ContentId, session: DatabaseSession) -> DestinationDetail:
    return await service.get_destination(session, destination_id)


@router.get("/content/places")
async def list_places(
    query: Annotated[PlaceQuery, Query()], session: DatabaseSession
) -> Page[PlaceResult]:
    """Curated places."""
    return await place_search.search_places(session, query, include_imported=False)


@router.get("/content/places/{id}")
async def get_place(place_id: ContentId, session: DatabaseSession) -> PlaceDetail:
    return await service.get_place(session, place_id)


@router.get("/search/places")
async def search_places(
    query: Annotated[PlaceQuery, Query()], session: DatabaseSession
) -> Page[PlaceResult]:
    """Curated places, then imported ones."""
    return await place_search.search_places(session, query)


@router.get("/content/routes", response_model=NetworkResponse)
async def get_network(session: DatabaseSession) -> Response:
    network_json = await repository.get_dataset_json(session, "network")
    return Response(network_json, media_type="application/json")


@router.get("/content/classic-routes", response_model=Page[ClassicRouteResponse])
async def list_classic_routes(
    query: Annotated[CountryQuery, Query()], session: DatabaseSession
) -> Response:
    return build_page_response(await service.list_classic_routes(session, query))


@router.get("/content/classic-routes/{id}")
async def get_classic_route(route_id: ContentId, session: DatabaseSession) -> ClassicRouteResponse:
    return await service.get_classic_route(session, route_id)


@router.get("/content/rates")
async def get_rates(session: DatabaseSession) -> RateTable:
    return await repository.get_dataset(session, "rates", RateTable)


@router.get("/content/credits")
async def list_credits(session: DatabaseSession) -> Page[Credit]:
    return await repository.get_dataset(session, "credits", Page[Credit])


@router.get(
    "/content/photos/{id}", response_class=Response, responses={200: {"content": {"image/*": {}}}}
)
async def get_photo(photo_id: ContentId, session: DatabaseSession) -> Response:
    photo = await repository.get_row(session, Photo, photo_id)
    # The id is a hash of the content, so a cached copy is never stale.
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(photo.content, media_type=photo.mime_type, headers=headers)
