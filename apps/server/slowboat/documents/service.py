"""Upload and download of the files of `document` records."""

from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

import filetype
from anyio import to_thread
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from starlette.datastructures import UploadFile

from slowboat.documents.models import Upload
from slowboat.documents.storage import get_file_path, has_file, write_file
from slowboat.errors import ApiError, NotFoundError
from slowboat.sync.record_data import DocumentData
from slowboat.sync.repository import get_records, store_records
from slowboat.trips.access import TripAccess, authorize_member
from slowboat.trips.models import Membership

MAX_DOCUMENT_BYTES = 20 * 1024 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_DOCUMENT_BYTES + 64 * 1024
TRIP_QUOTA_BYTES = 500 * 1024 * 1024
IMAGE_MIME_TYPES = frozenset({"image/jpeg", "image/png", "image/heic"})
# PDF readers accept the signature anywhere in the first 1,024 bytes.
HEADER_BYTES = 1024


class DocumentNotFoundError(NotFoundError):
    code = "documentNotFound"


class DocumentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "documentTooLarge"


class QuotaExceededError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "quotaExceeded"


class UnsupportedFileTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE
    code = "unsupportedFileType"


@dataclass(frozen=True)
class UploadTarget:
    trip_id: str
    document_id: str
    user_id: UUID


@dataclass(frozen=True)
class Download:
    path: Path
    mime_type: str
    file_name: str


async def get_document(session: AsyncSession, trip_id: str, document_id: str) -> DocumentData:
    record = (await get_records(session, trip_id, [document_id])).get(document_id)
    if record is None or record.type != "document" or record.data is None:
        raise DocumentNotFoundError(f"document_id={document_id} has no live document record")
    return DocumentData.model_validate(record.data)


async def authorize_upload(
    session: AsyncSession, target: UploadTarget, *, lock: bool
) -> TripAccess:
    access = await authorize_member(session, target.trip_id, target.user_id, lock=lock)
    await get_document(session, target.trip_id, target.document_id)
    return access


def detect_mime_type(header: bytes) -> str:
    mime_type: str | None = filetype.guess_mime(header)
    if mime_type is not None and mime_type in IMAGE_MIME_TYPES:
        return mime_type
    if mime_type in (None, "application/pdf") and b"%PDF-" in header:
        return "application/pdf"
    raise UnsupportedFileTypeError(f"mime_type={mime_type} is not PDF, JPEG, PNG or HEIC")


async def check_quota(session: AsyncSession, trip_id: str, size_bytes: int) -> None:
    query = select(func.coalesce(func.sum(Upload.size_bytes), 0)).where(Upload.trip_id == trip_id)
    used_bytes = (await session.exec(query)).one()
    if used_bytes + size_bytes > TRIP_QUOTA_BYTES:
        raise QuotaExceededError(f"{used_bytes=} plus {size_bytes=} exceeds {TRIP_QUOTA_BYTES=}")


async def store_upload(
    session: AsyncSession, target: UploadTarget, file: UploadFile, *, directory: Path, now: datetime
) -> None:
    """Store `file` unless the document already has one, which makes a retry idempotent."""
    size_bytes = file.size or 0
    if size_bytes > MAX_DOCUMENT_BYTES:
        raise DocumentTooLargeError(f"{size_bytes=} exceeds {MAX_DOCUMENT_BYTES=}")
    mime_type = detect_mime_type(await file.read(HEADER_BYTES))

    # The member or the document can be removed while the body is in transit.
    access = await authorize_upload(session, target, lock=True)
    if existing := await session.get(Upload, (target.trip_id, target.document_id)):
        if await has_file(directory, existing.file_id):
            return
        await session.delete(existing)
    await check_quota(session, target.trip_id, size_bytes)

    session.add(
        Upload(
            trip_id=target.trip_id,
            document_id=target.document_id,
            file_id=await to_thread.run_sync(write_file, directory, file.file),
            mime_type=mime_type,
            size_bytes=size_bytes,
            created_at=now,
        )
    )
    # A new commit lets the uploader detect a restore from a backup that has only the record.
    records = await get_records(session, target.trip_id, [target.document_id])
    await store_records(session, access.trip, records.values(), access.active_user_ids)
    await session.commit()


async def get_download(
    session: AsyncSession, document_id: str, user_id: UUID, *, directory: Path
) -> Download:
    uploads = await session.exec(
        select(Upload)
        .join(Membership, col(Membership.trip_id) == Upload.trip_id)
        .where(
            Upload.document_id == document_id,
            Membership.user_id == user_id,
            col(Membership.removed_at).is_(None),
        )
        .order_by(col(Upload.created_at))
    )
    upload = uploads.first()
    if upload is None or not await has_file(directory, upload.file_id):
        raise DocumentNotFoundError("The key names no uploaded file in the caller's trips")
    document = await get_document(session, upload.trip_id, document_id)
    return Download(get_file_path(directory, upload.file_id), upload.mime_type, document.file_name)
