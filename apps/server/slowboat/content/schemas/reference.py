"""Content that belongs to no country."""

import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from slowboat.content.schemas.common import ContentModel, Text, Url

PositiveDecimalText = Annotated[
    str, StringConstraints(pattern=r"^([1-9][0-9]*(\.[0-9]+)?|0\.[0-9]*[1-9][0-9]*)$")
]


class RateTable(ContentModel):
    date: datetime.date
    source: Text
    per_usd: dict[str, PositiveDecimalText] = Field(
        description="Units that one US dollar buys, as decimal strings by ISO 4217 code."
    )


class Credit(ContentModel):
    name: Text
    usage: Text
    licence: Text
    url: Url | None = None
