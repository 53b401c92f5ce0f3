"""Files in the document directory.

A file is written before its `upload` row commits and deleted after the row's deletion commits.
A crash in between leaves an orphaned file, never a row without a file.
"""

import os
import shutil
from collections.abc import Collection, Iterable
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import anyio
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from slowboat.documents.models import Upload

FILE_SUFFIX = ".upload"
# A younger file can belong to an upload whose row is not committed yet.
MIN_ORPHAN_AGE = timedelta(hours=1)


def get_file_path(directory: Path, file_id: UUID) -> Path:
    return directory / f"{file_id}{FILE_SUFFIX}"


def write_file(directory: Path, source: BinaryIO) -> UUID:
    file_id = uuid4()
    source.seek(0)
    with get_file_path(directory, file_id).open("xb") as target:
        shutil.copyfileobj(source, target)
        target.flush()
        os.fsync(target.fileno())
    return file_id


async def has_file(directory: Path, file_id: UUID) -> bool:
    return await anyio.Path(get_file_path(directory, file_id)).is_file()


async def delete_files(directory: Path, file_ids: Iterable[UUID]) -> None:
    for file_id in file_ids:
        await anyio.Path(get_file_path(directory, file_id)).unlink(missing_ok=True)


async def delete_uploads(
    session: AsyncSession, trip_id: str, document_ids: Collection[str] | None = None
) -> list[UUID]:
    """Delete the rows of `document_ids` (None means the whole trip) and return their file ids."""
    if document_ids is not None and not document_ids:
        return []
    statement = delete(Upload).where(col(Upload.trip_id) == trip_id)
    if document_ids is not None:
        statement = statement.where(col(Upload.document_id).in_(document_ids))
    return list((await session.exec(statement.returning(col(Upload.file_id)))).scalars())


async def delete_orphaned_files(session: AsyncSession, *, directory: Path, now: datetime) -> None:
    file_ids = {str(file_id) for file_id in await session.exec(select(Upload.file_id))}
    max_modified_time = (now - MIN_ORPHAN_AGE).timestamp()
    async for path in anyio.Path(directory).glob(f"*{FILE_SUFFIX}"):
        # Another worker can be running the same job.
        with suppress(FileNotFoundError):
            if path.stem not in file_ids and (await path.stat()).st_mtime <= max_modified_time:
                await path.unlink()
