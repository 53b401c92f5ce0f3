"""Field types and value objects that catalog files and responses share."""

from typing import Annotated, Generic, Literal, Self, TypeVar

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from slowboat.schemas import Schema

SLUG_PATTERN = r"^[a-z0-9]+(-[a-z0-9]+)*$"

Slug = Annotated[str, StringConstraints(pattern=SLUG_PATTERN, max_length=100)]
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
# The app copies these values into trip records, so they have the length limits of those records.
Name = Annotated[Text, StringConstraints(max_length=120)]
Title = Annotated[Text, StringConstraints(max_length=200)]
Address = Annotated[Text, StringConstraints(max_length=300)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Url = Annotated[str, StringConstraints(pattern=r"^https?://\S+$")]
PartialDate = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12][0-9]|3[01]))?)?$")
]
SourceId = Annotated[str, StringConstraints(pattern=r"^[a-z]+:[A-Za-z0-9_-]+$", max_length=100)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

PlaceCategory = Literal["food", "thingsToDo", "attraction", "stay", "tour"]

ItemT = TypeVar("ItemT")


class ContentModel(Schema):
    """A field with a default is optional in a catalog file and always present in a response."""

    model_config = ConfigDict(
        json_schema_serialization_defaults_required=True,
        allow_inf_nan=False,
    )


class Page(ContentModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Source(ContentModel):
    name: Text
    url: Url | None = None
    date: PartialDate | None = None


class Sourced(ContentModel):
    source: Source | None = None
    is_estimate: bool = False


class CostRange(ContentModel):
    min: float = Field(ge=0)
    max: float = Field(ge=0)

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.min > self.max:
            raise ValueError(f"min={self.min:g} exceeds max={self.max:g}")
        return self


class PhotoResponse(ContentModel):
    url: str = Field(description="Path relative to the API's base URL.")
    credit: str
