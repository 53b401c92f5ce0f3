from typing import Annotated

from fastapi import APIRouter, Query, Request, status
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from slowboat.auth.dependencies import CurrentUser
from slowboat.clock import RequestTime
from slowboat.database import DatabaseSession
from slowboat.documents import service
from slowboat.documents.schemas import UploadResponse
from slowboat.errors import InvalidRequestError
from slowboat.schemas import EntityId
from slowboat.settings import AppSettings

router = APIRouter(prefix="/documents", tags=["documents"])

BINARY_SCHEMA = {"type": "string", "format": "binary"}
FORM_SCHEMA = {"type": "object", "properties": {"file": BINARY_SCHEMA}, "required": ["file"]}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}


# The handler parses the form itself: FastAPI would read a file parameter before authenticating.
@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    max_body_size=service.MAX_UPLOAD_BODY_BYTES,
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_document(
    trip_id: Annotated[EntityId, Query(alias="tripId")],
    document_id: Annotated[EntityId, Query(alias="documentId")],
    request: Request,
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    now: RequestTime,
) -> UploadResponse:
    """Upload the file of a synced `document` record. Idempotent.

    Error codes: `documentNotFound`, `documentTooLarge`, `quotaExceeded`, `unsupportedFileType`.
    """
    target = service.UploadTarget(trip_id, document_id, user.id)
    await service.authorize_upload(session, target, lock=False)
    # A slow upload must not hold a pooled connection.
    await session.rollback()

    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidRequestError("The multipart body has no file part named 'file'")
        await service.store_upload(
            session, target, file, directory=settings.document_directory, now=now
        )
    return UploadResponse(remote_key=document_id)


@router.get(
    "/{key}",
    response_class=FileResponse,
    responses={200: {"content": {"*/*": {"schema": BINARY_SCHEMA}}}},
)
async def download_document(
    key: EntityId, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    """Error code: `documentNotFound`, also while the file is not uploaded yet."""
    download = await service.get_download(
        session, key, user.id, directory=settings.document_directory
    )
    return FileResponse(
        download.path,
        media_type=download.mime_type,
        filename=download.file_name,
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
