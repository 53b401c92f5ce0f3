"""Encodes `SyncResponse`.

Record data was validated when it was pushed, so it is copied into the response as JSON text.
Parsing and validating a page again would block the event loop several times longer.
"""

from dataclasses import dataclass

import orjson

from slowboat.clock import to_epoch_ms
from slowboat.sync.conflicts import Record
from slowboat.sync.repository import EncodedRecord
from slowboat.sync.schemas import SyncMembership, TripSyncRefusal, TripSyncSuccess
from slowboat.trips.models import Membership


@dataclass(frozen=True)
class TripResult:
    """`records` replaces `success.records` in the response."""

    success: TripSyncSuccess
    records: list[EncodedRecord]


@dataclass(frozen=True)
class SyncResult:
    trip_ids: list[str]
    trips: list[TripResult | TripSyncRefusal]


def encode_record(record: Record) -> EncodedRecord:
    return EncodedRecord(
        record.type, record.id, record.updated_at, orjson.dumps(record.data).decode()
    )


def serialize_membership(membership: Membership) -> SyncMembership:
    return SyncMembership(
        member_id=membership.member_id,
        user_id=membership.user_id,
        role=membership.role,
        joined_at=to_epoch_ms(membership.joined_at),
        removed_at=to_epoch_ms(membership.removed_at) if membership.removed_at else None,
    )


def serialize_trip(result: TripResult | TripSyncRefusal) -> dict[str, object]:
    if isinstance(result, TripSyncRefusal):
        return result.model_dump()
    records = [
        {
            "type": record.type,
            "id": record.id,
            "updatedAt": record.updated_at,
            "data": orjson.Fragment(record.data_json or "null"),
        }
        for record in result.records
    ]
    return result.success.model_dump() | {"records": records}


def encode_sync_response(result: SyncResult) -> bytes:
    trips = [serialize_trip(trip) for trip in result.trips]
    return orjson.dumps({"tripIds": result.trip_ids, "trips": trips})
