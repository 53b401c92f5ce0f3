"""Reads of published content that requests, packs and imports share."""

from collections.abc import Iterable, Sequence
from typing import Any, TypeVar

import sqlalchemy
from pydantic import BaseModel
from sqlalchemy import ColumnElement, Text, cast, inspect, true
from sqlmodel import ARRAY, SQLModel, any_, bindparam, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import Dataset, DatasetId, Destination, FeedItem, Place, SearchableRow
from slowboat.content.schemas.destinations import DestinationResponse, DestinationSummary
from slowboat.content.schemas.feed import FeedItemResponse
from slowboat.content.schemas.places import PlaceResponse
from slowboat.database import execute_statement
from slowboat.errors import NotFoundError

RowT = TypeVar("RowT", bound=SQLModel)
SearchableRowT = TypeVar("SearchableRowT", bound=SearchableRow)
SchemaT = TypeVar("SchemaT", bound=BaseModel)

IS_CURATED = col(Place.is_curated) == true()
IS_PUBLISHED = col(FeedItem.is_published) == true()
PLACE_COLUMN_NAMES = [name for name in Place.model_fields if name in PlaceResponse.model_fields]
PLACE_COLUMNS = [inspect(Place).columns[name] for name in PLACE_COLUMN_NAMES]
SELECT_PLACES = sqlalchemy.select(*PLACE_COLUMNS).order_by(col(Place.position))
SELECT_DESTINATIONS_BY_ID = select(Destination.id, cast(col(Destination.data), Text)).where(
    Destination.id == any_(bindparam("ids", type_=ARRAY(Text)))
)


class RowNotFoundError(NotFoundError):
    def __init__(self, model: type[SQLModel], row_id: str) -> None:
        super().__init__(f"{model.__name__} with id={row_id!r} does not exist")


async def get_row(session: AsyncSession, model: type[RowT], row_id: str) -> RowT:
    row = await session.get(model, row_id)
    if row is None:
        raise RowNotFoundError(model, row_id)
    return row


async def get_dataset_json(session: AsyncSession, dataset_id: DatasetId) -> str:
    rows = await session.exec(select(cast(col(Dataset.data), Text)).where(Dataset.id == dataset_id))
    if (dataset_json := rows.first()) is None:
        raise RowNotFoundError(Dataset, dataset_id)
    return dataset_json


async def get_dataset(
    session: AsyncSession, dataset_id: DatasetId, schema: type[SchemaT]
) -> SchemaT:
    return schema.model_validate_json(await get_dataset_json(session, dataset_id))


async def find_rows(
    session: AsyncSession, model: type[SearchableRowT], *conditions: ColumnElement[bool]
) -> list[SearchableRowT]:
    return list(await session.exec(select(model).where(*conditions).order_by(col(model.position))))


async def find_destinations(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[DestinationResponse]:
    rows = await find_rows(session, Destination, *conditions)
    return [DestinationResponse.model_validate(row.data) for row in rows]


async def find_feed_items(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[FeedItemResponse]:
    rows = await find_rows(session, FeedItem, IS_PUBLISHED, *conditions)
    return [FeedItemResponse.model_validate(row.data) for row in rows]


async def find_places(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[PlaceResponse]:
    connection = await session.connection()
    rows = await connection.execute(SELECT_PLACES.where(*conditions))
    return [PlaceResponse(**fields) for fields in await attach_destinations(session, rows)]


async def attach_destinations(
    session: AsyncSession, place_rows: Iterable[Sequence[Any]]
) -> list[dict[str, Any]]:
    """Returns the fields of a `PlaceResponse` for each row of PLACE_COLUMN_NAMES."""
    places = [dict(zip(PLACE_COLUMN_NAMES, row, strict=True)) for row in place_rows]
    ids = list({place["destination_id"] for place in places} - {None})
    rows = await execute_statement(session, SELECT_DESTINATIONS_BY_ID, {"ids": ids}) if ids else ()
    destinations = {row_id: DestinationSummary.model_validate_json(data) for row_id, data in rows}
    return [place | {"destination": destinations.get(place["destination_id"])} for place in places]
