"""Published content. A table has a column for each field that a query filters or sorts on."""

from datetime import date
from typing import Any, Literal

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

DatasetId = Literal["network", "rates", "credits"]


class SearchableRow(SQLModel):
    id: str = Field(primary_key=True)
    # Orders rows of equal relevance.
    position: int
    # Both columns are written by `build_search_columns`.
    search_names: str
    search_text: str


class ResponseRow(SearchableRow):
    """A row whose `data` is the JSON of its response model."""

    data: dict[str, Any] = Field(sa_type=JSONB)


class Country(ResponseRow, table=True):
    pass


class Destination(ResponseRow, table=True):
    country: str


class ClassicRoute(ResponseRow, table=True):
    __tablename__ = "classic_route"

    countries: list[str] = Field(sa_type=JSONB)


class FeedItem(ResponseRow, table=True):
    __tablename__ = "feed_item"

    country: str
    kind: str
    category: str
    destination_ids: list[str] = Field(sa_type=JSONB)
    published_at: date
    is_published: bool = False


def _build_trigram_index(column_name: str) -> Index:
    return Index(
        f"ix_place_{column_name}",
        column_name,
        postgresql_using="gin",
        postgresql_ops={column_name: "gin_trgm_ops"},
        postgresql_where=text("NOT is_curated"),
    )


class Place(SearchableRow, table=True):
    __table_args__ = (
        _build_trigram_index("search_names"),
        _build_trigram_index("search_text"),
        Index("ix_place_lat_lon", "lat", "lon"),
        Index("ix_place_destination_id", "destination_id", "category"),
        Index("ix_place_category", "category", "position", postgresql_where=text("NOT is_curated")),
        # Scanning every curated place is faster than finding them among a trigram's matches.
        Index("ix_place_curated", "position", postgresql_where=text("is_curated")),
    )

    source_id: str
    is_curated: bool
    name: str
    local_name: str | None
    category: str
    kind: str | None
    lat: float
    lon: float
    address: str | None
    price_hint: str | None
    summary: str | None
    cover: str | None
    photos: list[dict[str, str]] = Field(sa_type=JSONB)
    # No foreign key: publishing replaces every destination and must keep imported places.
    destination_id: str | None
    country: str | None


class SearchToken(SQLModel, table=True):
    """The vocabulary against which typos are corrected."""

    __tablename__ = "search_token"

    is_curated: bool = Field(primary_key=True)
    token: str = Field(primary_key=True)
    row_count: int


class Dataset(SQLModel, table=True):
    """Content that is only ever read whole. `id` is a `DatasetId`."""

    id: str = Field(primary_key=True)
    data: dict[str, Any] = Field(sa_type=JSONB)


class CountryPack(SQLModel, table=True):
    __tablename__ = "country_pack"

    id: str = Field(primary_key=True)
    version: int = Field(sa_type=BigInteger)
    content_hash: str
    body: bytes
    download_bytes: int


class Photo(SQLModel, table=True):
    id: str = Field(primary_key=True)
    mime_type: str
    content: bytes
