from slowboat.schemas import EntityId, Schema


class TransferOwnershipRequest(Schema):
    member_id: EntityId
