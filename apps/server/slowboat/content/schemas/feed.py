from datetime import date
from typing import Literal

from pydantic import Field

from slowboat.content.schemas.common import (
    ContentModel,
    CountryCode,
    PhotoResponse,
    PlaceCategory,
    Slug,
    Text,
)

FeedItemKind = Literal["story", "article"]


class StoryFrame(ContentModel):
    cover: Slug
    heading: Text
    text: Text
    place_id: Slug | None = None


class FeedItemFields(ContentModel):
    id: Slug
    country: CountryCode
    title: Text
    category: PlaceCategory
    cover: Slug
    published_at: date
    destination_ids: list[Slug] = Field(default_factory=list)


class FeedItemResponse(FeedItemFields):
    kind: FeedItemKind
    summary: str
    body: str = Field(
        description="Markdown with `place:ID` and `destination:ID` links; empty for a story."
    )
    frames: list[StoryFrame] = Field(description="Empty for an article.")
    reading_minutes: int
    place_ids: list[str] = Field(
        description="Places that the body or the frames link to, in order of first mention."
    )
    photos: list[PhotoResponse]
