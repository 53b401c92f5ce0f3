"""Reads of published content that requests, packs and imports share."""

from typing import TypeVar

import sqlalchemy
from pydantic import BaseModel
from sqlalchemy import ColumnElement, inspect, true
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import Dataset, DatasetId, Destination, FeedItem, Place, SearchableRow
from slowboat.content.schemas.destinations import DestinationResponse
from slowboat.content.schemas.feed import FeedItemResponse
from slowboat.content.schemas.places import PlaceResponse
from slowboat.errors import NotFoundError

RowT = TypeVar("RowT", bound=SQLModel)
SearchableRowT = TypeVar("SearchableRowT", bound=SearchableRow)
SchemaT = TypeVar("SchemaT", bound=BaseModel)

IS_CURATED = col(Place.is_curated) == true()
IS_PUBLISHED = col(FeedItem.is_published) == true()


async def get_row(session: AsyncSession, model: type[RowT], row_id: str) -> RowT:
    row = await session.get(model, row_id)
    if row is None:
        raise NotFoundError(f"{model.__name__} with id={row_id!r} does not exist")
    return row


async def get_dataset(
    session: AsyncSession, dataset_id: DatasetId, schema: type[SchemaT]
) -> SchemaT:
    return schema.model_validate((await get_row(session, Dataset, dataset_id)).data)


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
    # Plain columns are faster to load than ORM objects, and every search ends in this query.
    statement = (
        sqlalchemy.select(*inspect(Place).columns, col(Destination.data).label("destination"))
        .outerjoin_from(Place, Destination, col(Destination.id) == Place.destination_id)
        .where(*conditions)
        .order_by(col(Place.position))
    )
    connection = await session.connection()
    rows = await connection.execute(statement)
    return [PlaceResponse.model_validate(row._asdict()) for row in rows]
