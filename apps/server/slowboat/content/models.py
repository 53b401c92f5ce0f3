"""Published content. A table has a column for each field that a query filters or sorts on."""

from datetime import date
from typing import Any, Literal

from sqlalchemy import BigInteger, Index, String, text
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlmodel import Field, SQLModel

DatasetId = Literal["network", "rates", "credits"]

IS_IMPORTED = text("NOT is_curated")


class SearchableRow(SQLModel):
    id: str = Field(primary_key=True)
    # Orders rows of equal relevance.
    position: int
    # These columns are written by `build_search_columns`.
    search_names: str = Field(sa_type=TSVECTOR)
    search_tokens: str = Field(sa_type=TSVECTOR)
    search_prefixes: str = Field(sa_type=TSVECTOR)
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


class Place(SearchableRow, table=True):
    __table_args__ = (
        # One scan of this index intersects the conditions on any of its columns.
        Index(
            "ix_place_search",
            "search_names",
            "search_prefixes",
            "search_text",
            "category",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=IS_IMPORTED,
        ),
        Index("ix_place_lat_lon", "lat", "lon", "category", postgresql_where=IS_IMPORTED),
        Index(
            "ix_place_destination_id", "destination_id", "category", postgresql_where=IS_IMPORTED
        ),
        Index("ix_place_category", "category", "position", postgresql_where=IS_IMPORTED),
        # Scanning every curated place is faster than finding them among another index's matches.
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
    __table_args__ = (
        Index("ix_search_token_curated", "token", postgresql_where=text("is_curated")),
    )

    # A lookup compares thousands of candidates, and bytewise comparison is the fastest.
    token: str = Field(primary_key=True, sa_type=String(collation="C"))
    is_curated: bool = Field(primary_key=True)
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
