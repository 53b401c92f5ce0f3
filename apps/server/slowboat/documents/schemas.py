from pydantic import Field

from slowboat.schemas import Schema


class UploadResponse(Schema):
    remote_key: str = Field(description="Equal to the document's id.")
