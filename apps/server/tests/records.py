"""Builders for valid sync records. Keyword arguments override fields of `data`."""

TRIP_ID = "trip-1"


def build_record(record_type, record_id, updated_at, data):
    return {"type": record_type, "id": record_id, "updatedAt": updated_at, "data": data}


def build_tombstone(record_type, record_id, updated_at=1):
    return build_record(record_type, record_id, updated_at, None)


def build_trip(record_id=TRIP_ID, updated_at=1, **data):
    defaults = {
        "name": "Hanoi loop",
        "startDate": "2027-03-01",
        "endDate": "2027-03-05",
        "countries": ["VN"],
        "baseCurrency": "USD",
        "budgetMinor": None,
        "cover": "karst",
    }
    return build_record("trip", record_id, updated_at, defaults | data)


def build_member(record_id, updated_at=1, **data):
    return build_record("member", record_id, updated_at, {"displayName": record_id.title()} | data)


def build_item(record_id="item-1", updated_at=1, **data):
    defaults = {"dayId": "2027-03-02", "orderKey": "a0", "kind": "text", "title": "Old Quarter"}
    nulls = dict.fromkeys(["time", "note", "documentId", "place", "nightCount", "leg"])
    return build_record("item", record_id, updated_at, defaults | nulls | data)


def build_expense(record_id="expense-1", updated_at=1, record_type="expense", **data):
    defaults = {
        "title": "Phở",
        "amountMinor": 100_000,
        "currency": "VND",
        "rateToBase": "0.00004",
        "category": "food",
        "date": "2027-03-02",
        "payerId": "owner",
        "splitMode": "equal",
        "shares": [{"memberId": "owner", "value": 1}, {"memberId": "member", "value": 1}],
        "isRefund": False,
        "receiptDocumentId": None,
        "createdBy": "owner",
        "createdAt": 1,
    }
    return build_record(record_type, record_id, updated_at, defaults | data)


def build_document(record_id="document-1", updated_at=1, **data):
    defaults = {
        "title": "Train ticket",
        "type": "ticket",
        "mimeType": "application/pdf",
        "fileName": "ticket.pdf",
        "sizeBytes": 100,
        "addedBy": "owner",
        "createdAt": 1,
    }
    return build_record("document", record_id, updated_at, defaults | data)


def build_note(text, edited_by, updated_at, base_updated_at=None, installation_id="phone-1"):
    data = {
        "text": text,
        "editedBy": edited_by,
        "installationId": installation_id,
        "baseUpdatedAt": base_updated_at,
        "isConflictCopy": False,
        "createdAt": 1,
    }
    return build_record("note", "note-1", updated_at, data)


PRIVATE_RECORDS = [
    build_expense("private-1", record_type="personalExpense"),
    build_record(
        "personalChecklist", "private-2", 1, {"kind": "packing", "title": "Bag", "orderKey": "a0"}
    ),
    build_record(
        "personalChecklistItem",
        "private-3",
        1,
        {"checklistId": "private-2", "text": "Inhaler", "isDone": False, "orderKey": "a0"},
    ),
]
