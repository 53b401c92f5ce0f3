"""The wire form of a record. Null `data` is a tombstone, which a trip, member or day never is."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints
from typing_extensions import TypeAliasType

from slowboat.schemas import EntityId, Schema
from slowboat.sync.record_data import (
    ChecklistData,
    ChecklistItemData,
    DayData,
    DocumentData,
    ExpenseData,
    IsoDate,
    ItemData,
    MemberData,
    NoteData,
    PersonalExpenseData,
    SettlementData,
    TripData,
    UnsignedInteger,
)


class BaseRecord(Schema):
    id: EntityId
    updated_at: UnsignedInteger


class TripRecord(BaseRecord):
    type: Literal["trip"]
    data: TripData


class MemberRecord(BaseRecord):
    type: Literal["member"]
    data: MemberData


class DayRecord(BaseRecord):
    type: Literal["day"]
    id: IsoDate
    data: DayData


class ItemRecord(BaseRecord):
    type: Literal["item"]
    data: ItemData | None


class ExpenseRecord(BaseRecord):
    type: Literal["expense"]
    data: ExpenseData | None


class PersonalExpenseRecord(BaseRecord):
    type: Literal["personalExpense"]
    data: PersonalExpenseData | None


class SettlementRecord(BaseRecord):
    type: Literal["settlement"]
    # from:to:amount:n, so that both parties marking one transfer create one record.
    id: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_:-]{1,160}$")]
    data: SettlementData | None


class DocumentRecord(BaseRecord):
    type: Literal["document"]
    data: DocumentData | None


class ChecklistRecord(BaseRecord):
    type: Literal["checklist"]
    data: ChecklistData | None


class ChecklistItemRecord(BaseRecord):
    type: Literal["checklistItem"]
    data: ChecklistItemData | None


class PersonalChecklistRecord(BaseRecord):
    type: Literal["personalChecklist"]
    data: ChecklistData | None


class PersonalChecklistItemRecord(BaseRecord):
    type: Literal["personalChecklistItem"]
    data: ChecklistItemData | None


class NoteRecord(BaseRecord):
    type: Literal["note"]
    data: NoteData | None


SyncRecord = TypeAliasType(
    "SyncRecord",
    Annotated[
        TripRecord
        | MemberRecord
        | DayRecord
        | ItemRecord
        | ExpenseRecord
        | PersonalExpenseRecord
        | SettlementRecord
        | DocumentRecord
        | ChecklistRecord
        | ChecklistItemRecord
        | PersonalChecklistRecord
        | PersonalChecklistItemRecord
        | NoteRecord,
        Field(discriminator="type"),
    ],
)
