"""The `data` of each record type.

Records are validated once and returned as stored, so a change must be additive or migrate the
stored JSON. No value is normalized: a device receives exactly what another device sent.
"""

from datetime import date
from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    StrictBool,
    StrictFloat,
    StrictInt,
    StringConstraints,
    model_validator,
)

from slowboat.schemas import EntityId, Schema, constrain_text

# Number.MAX_SAFE_INTEGER, the largest integer that the app represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1
MAX_EXPENSE_AMOUNT_MINOR = 1_000_000_000
MAX_TRIP_DAY_COUNT = 120
MAX_DISPLAY_NAME_LENGTH = 40


def validate_date(text: str) -> str:
    date.fromisoformat(text)
    return text


def validate_rate(text: str) -> str:
    if Decimal(text) == 0:
        raise ValueError("rateToBase must be greater than 0")
    return text


IsoDate = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}$"), AfterValidator(validate_date)
]
WallClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Rate = Annotated[
    str,
    StringConstraints(max_length=60, pattern=r"^[0-9]+(\.[0-9]+)?$"),
    AfterValidator(validate_rate),
]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
OrderKey = Annotated[str, StringConstraints(max_length=500, pattern=r"^[0-9A-Za-z]+$")]
CatalogId = Annotated[str, constrain_text(200)]
UnsignedInteger = Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)]
Latitude = Annotated[StrictFloat, Field(ge=-90, le=90)]
Longitude = Annotated[StrictFloat, Field(ge=-180, le=180)]


class RecordData(Schema):
    # Ignoring a field from a newer app would acknowledge a write and lose part of it.
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


class DestinationRef(RecordData):
    id: CatalogId
    name: Annotated[str, constrain_text(120)]
    country: CountryCode
    lat: Latitude
    lon: Longitude
    time_zone: Annotated[str, constrain_text(64)]
    utc_offset_minutes: Annotated[StrictInt, Field(ge=-12 * 60, le=14 * 60)]


class TripData(RecordData):
    name: Annotated[str, constrain_text(60)]
    start_date: IsoDate
    end_date: IsoDate
    countries: Annotated[list[CountryCode], Field(max_length=250)]
    base_currency: CurrencyCode
    budget_minor: UnsignedInteger | None
    cover: Annotated[str, constrain_text(40)]

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        duration = date.fromisoformat(self.end_date) - date.fromisoformat(self.start_date)
        day_count = duration.days + 1
        if not 1 <= day_count <= MAX_TRIP_DAY_COUNT:
            raise ValueError(f"day_count={day_count} is not in 1..{MAX_TRIP_DAY_COUNT}")
        return self


class MemberData(RecordData):
    display_name: Annotated[str, constrain_text(MAX_DISPLAY_NAME_LENGTH)]


class DayData(RecordData):
    title: Annotated[str, constrain_text(80, min_length=0)] | None
    destination: DestinationRef | None


class ItemPlace(RecordData):
    id: CatalogId | None
    name: Annotated[str, constrain_text(200)]
    category: Literal["food", "thingsToDo", "attraction", "stay", "tour"] | None
    lat: Latitude
    lon: Longitude
    address: Annotated[str, constrain_text(300, min_length=0)] | None
    destination: DestinationRef | None


class LegEndpoint(RecordData):
    name: Annotated[str, constrain_text(120)]
    destination: DestinationRef | None


class ItemLeg(RecordData):
    mode: Literal["bus", "sleeperBus", "train", "van", "ferry", "motorbike", "flight", "taxi"]
    from_: LegEndpoint | None = Field(alias="from")
    to: LegEndpoint | None
    arrival_time: WallClockTime | None
    arrival_day_offset: Annotated[StrictInt, Field(ge=0, le=9)]
    route_id: CatalogId | None
    border_crossing_id: CatalogId | None


class ItemData(RecordData):
    day_id: IsoDate
    order_key: OrderKey
    kind: Literal["place", "stay", "transport", "activity", "text"]
    title: Annotated[str, constrain_text(200)]
    time: WallClockTime | None
    note: Annotated[str, constrain_text(2000, min_length=0)] | None
    document_id: EntityId | None
    place: ItemPlace | None
    night_count: Annotated[StrictInt, Field(ge=1, le=MAX_TRIP_DAY_COUNT)] | None
    leg: ItemLeg | None


class ExpenseShare(RecordData):
    member_id: EntityId
    value: UnsignedInteger


class PersonalExpenseData(RecordData):
    title: Annotated[str, constrain_text(80, min_length=0)] | None
    amount_minor: Annotated[StrictInt, Field(gt=0, le=MAX_EXPENSE_AMOUNT_MINOR)]
    currency: CurrencyCode
    rate_to_base: Rate
    category: Literal["transport", "stay", "food", "activities", "shopping", "other"]
    date: IsoDate
    payer_id: EntityId
    split_mode: Literal["equal", "exact", "shares"]
    shares: Annotated[list[ExpenseShare], Field(max_length=100)]
    is_refund: StrictBool
    receipt_document_id: EntityId | None
    created_by: EntityId
    created_at: UnsignedInteger


class ExpenseData(PersonalExpenseData):
    @model_validator(mode="after")
    def validate_shares(self) -> Self:
        """Reject shares over which no device could allocate the amount."""
        if not any(share.value for share in self.shares):
            raise ValueError("shares must contain a value greater than 0")
        if len({share.member_id for share in self.shares}) < len(self.shares):
            raise ValueError("shares must not repeat a memberId")
        return self


class SettlementData(RecordData):
    from_id: EntityId
    to_id: EntityId
    amount_minor: Annotated[StrictInt, Field(gt=0, le=MAX_SAFE_INTEGER)]
    date: IsoDate
    created_at: UnsignedInteger


class DocumentData(RecordData):
    title: Annotated[str, constrain_text(120)]
    type: Literal["ticket", "booking", "insurance", "passport", "other"]
    mime_type: Literal["application/pdf", "image/jpeg", "image/png", "image/heic"]
    file_name: Annotated[str, constrain_text(255)]
    size_bytes: UnsignedInteger
    added_by: EntityId
    created_at: UnsignedInteger


class ChecklistData(RecordData):
    kind: Literal["packing", "todo"]
    title: Annotated[str, constrain_text(60)]
    order_key: OrderKey


class ChecklistItemData(RecordData):
    checklist_id: EntityId
    text: Annotated[str, constrain_text(200)]
    is_done: StrictBool
    order_key: OrderKey


class NoteData(RecordData):
    text: Annotated[str, constrain_text(20_000, min_length=0)]
    edited_by: EntityId
    installation_id: EntityId | None = Field(
        default=None, description="The app installation on which this edit was made."
    )
    base_updated_at: UnsignedInteger | None = Field(
        description="The `updatedAt` of the synced version on which this edit was made."
    )
    is_conflict_copy: StrictBool
    created_at: UnsignedInteger
