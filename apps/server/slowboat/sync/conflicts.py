"""The rules that decide between a pushed record and the stored one. No I/O."""

from dataclasses import dataclass, replace
from enum import StrEnum
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

PRIVATE_TYPES = frozenset({"personalExpense", "personalChecklist", "personalChecklistItem"})


class RejectionCode(StrEnum):
    INVALID = "invalid"
    TYPE_CHANGED = "typeChanged"
    FORBIDDEN = "forbidden"
    BASE_CURRENCY_LOCKED = "baseCurrencyLocked"


@dataclass(frozen=True)
class Record:
    """A validated record. `data` is its camelCase JSON, or None for a tombstone."""

    type: str
    id: str
    updated_at: int
    data: dict[str, Any] | None
    private_user_id: UUID | None = None


def find_rejection(
    change: Record, stored: Record | None, *, trip_id: str, user_id: UUID
) -> RejectionCode | None:
    if (change.type == "trip") != (change.id == trip_id):
        return RejectionCode.INVALID
    if stored is None:
        return None
    if stored.private_user_id not in (None, user_id):
        return RejectionCode.FORBIDDEN
    if stored.type != change.type:
        return RejectionCode.TYPE_CHANGED
    if change.type == "trip" and get_base_currency(change) != get_base_currency(stored):
        return RejectionCode.BASE_CURRENCY_LOCKED
    return None


def get_base_currency(trip: Record) -> str | None:
    return trip.data["baseCurrency"] if trip.data else None


def should_store(change: Record, stored: Record | None) -> bool:
    """A tombstone is final. Otherwise the greater `updated_at` wins, and a tie changes nothing."""
    if stored is None:
        return True
    if stored.data is None:
        return False
    return change.data is None or change.updated_at > stored.updated_at


def get_editor_id(note_data: dict[str, Any]) -> str:
    """Identify the member and the installation that made an edit."""
    return f"{note_data['editedBy']}:{note_data.get('installationId')}"


def get_revision_id(note: Record) -> str:
    """Return a deterministic id for one edit of `note`."""
    editor_id = get_editor_id(note.data) if note.data else ""
    return str(uuid5(NAMESPACE_OID, f"{note.id}:{note.updated_at}:{editor_id}"))


def build_conflict_copy(change: Record, stored: Record | None) -> Record | None:
    """Return a note with the losing text if two editors changed one note concurrently."""
    if stored is None or stored.data is None or change.data is None:
        return None
    if change.data["baseUpdatedAt"] == stored.updated_at:
        return None
    # After a lost response, an editor's next edit has a stale base but follows its own text.
    if get_editor_id(change.data) == get_editor_id(stored.data):
        return None

    if should_store(change, stored):
        loser, losing_data, winning_data = stored, stored.data, change.data
    else:
        loser, losing_data, winning_data = change, change.data, stored.data
    if losing_data["text"] in winning_data["text"]:
        return None
    data = losing_data | {"isConflictCopy": True, "baseUpdatedAt": None}
    return replace(loser, id=get_revision_id(loser), data=data)
