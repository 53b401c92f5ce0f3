import datetime
from typing import Literal

from pydantic import Field

from slowboat.content.schemas.common import (
    ContentModel,
    CountryCode,
    CurrencyCode,
    Slug,
    Source,
    Sourced,
    Text,
    Url,
)
from slowboat.content.schemas.destinations import DestinationSummary


class EmergencyNumber(ContentModel):
    service: Literal["police", "ambulance", "fire", "touristPolice", "general"]
    number: str = Field(pattern=r"^\+?[0-9][0-9 -]*$")


class Phrase(ContentModel):
    english: Text
    local: Text
    pronunciation: Text


class EntryRule(Sourced):
    passports: list[CountryCode] = Field(min_length=1)
    kind: Literal["visaFree", "visaOnArrival", "eVisa", "eVisaOrVisaOnArrival", "visaRequired"]
    max_stay_days: int | None = Field(default=None, gt=0)
    fee_usd: float | None = Field(default=None, ge=0)
    note: Text | None = None
    official_url: Url | None = None


class ArrivalCard(ContentModel):
    name: Text
    url: Url
    opens_days_before: int | None = Field(default=None, gt=0)
    note: Text | None = None
    source: Source


class EntryRequirements(ContentModel):
    official_url: Url
    passport_validity_months: int | None = Field(default=None, ge=0)
    arrival_card: ArrivalCard | None = None
    rules: list[EntryRule] = Field(
        description="A passport is in at most one rule. The rule for any other passport is unknown."
    )


class GuideSections(ContentModel):
    """Markdown."""

    visa: Text
    sim: Text
    safety: Text
    transport: Text
    plugs: Text
    food: Text
    holidays: Text


class Holiday(ContentModel):
    date: datetime.date
    name: str
    is_major: bool
    festival: str | None = Field(
        description="Shared by all days of a major holiday, such as Tet; null unless `isMajor`."
    )
    note: str | None = Field(description="Effect on travel; null unless `isMajor`.")


class CountryFields(ContentModel):
    name: Text
    cover: Slug
    summary: Text
    currency: CurrencyCode


class GuideFields(CountryFields):
    main_destination_id: Slug
    language: Text
    plug_types: list[Text] = Field(min_length=1)
    voltage: int = Field(gt=0)
    emergency_numbers: list[EmergencyNumber] = Field(min_length=1)
    phrases: list[Phrase]
    sources: list[Source] = Field(min_length=1)


class GuideContent(GuideFields):
    country: CountryCode
    main_destination: DestinationSummary
    sections: GuideSections
    entry: EntryRequirements
    holidays: list[Holiday] = Field(
        description="One element per day and holiday, ascending by date."
    )


class GuideResponse(GuideContent):
    version: int


class GuideSummary(CountryFields):
    """The part of a guide that the country list shows."""

    country: CountryCode
    main_destination: DestinationSummary


class CountryResponse(CountryFields):
    code: CountryCode
    main_destination: DestinationSummary
    pack_version: int
    pack_size_bytes: int = Field(description="Size of the pack's JSON.")
    pack_download_bytes: int = Field(description="Size of the pack's JSON after gzip.")
