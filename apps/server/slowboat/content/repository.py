"""Reads of published content that requests, packs and imports share."""

from collections.abc import Iterable
from typing import Any, TypeVar

import sqlalchemy
from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, Text, any_, cast, inspect, literal, true
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.content.models import Dataset, DatasetId, Destination, FeedItem, Place, SearchableRow
from slowboat.content.schemas.destinations import DestinationResponse, DestinationSummary
from slowboat.content.schemas.feed import FeedItemResponse
from slowboat.content.schemas.places import PlaceResponse
from slowboat.errors import NotFoundError

RowT = TypeVar("RowT", bound=SQLModel)
SearchableRowT = TypeVar("SearchableRowT", bound=SearchableRow)
SchemaT = TypeVar("SchemaT", bound=BaseModel)

IS_CURATED = col(Place.is_curated) == true()
IS_PUBLISHED = col(FeedItem.is_published) == true()
# Plain columns are faster to load than ORM objects, and every search ends in this statement.
SELECT_PLACES = sqlalchemy.select(
    *(column for column in inspect(Place).columns if column.name in PlaceResponse.model_fields)
).order_by(col(Place.position))


class RowNotFoundError(NotFoundError):
    def __init__(self, model: type[SQLModel], row_id: str) -> None:
        super().__init__(f"{model.__name__} with id={row_id!r} does not exist")


def bind_text_array(values: Iterable[str]) -> ColumnElement[Any]:
    """Binds one parameter, so the compiled statement is reused for any number of `values`."""
    return literal(list(values), ARRAY(Text))


def build_equality_filters(*pairs: tuple[object, str | None]) -> list[ColumnElement[bool]]:
    """Returns `column = value` for each pair whose value is not None."""
    return [col(column) == value for column, value in pairs if value is not None]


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
    rows = (await connection.execute(SELECT_PLACES.where(*conditions))).all()
    destinations = await _find_destination_summaries(
        session, {row.destination_id for row in rows if row.destination_id}
    )
    return [
        PlaceResponse(**row._asdict(), destination=destinations.get(row.destination_id))
        for row in rows
    ]


async def _find_destination_summaries(
    session: AsyncSession, destination_ids: set[str]
) -> dict[str, DestinationSummary]:
    rows = await session.exec(
        select(Destination.id, Destination.data).where(
            Destination.id == any_(bind_text_array(destination_ids))
        )
    )
    return {row_id: DestinationSummary.model_validate(data) for row_id, data in rows}
