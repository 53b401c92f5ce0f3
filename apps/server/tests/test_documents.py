import pytest

from slowboat.documents import service
from tests.records import build_document, build_tombstone
from tests.user_client import PDF_BYTES, get_error

MEBIBYTE = 1024 * 1024
UPLOAD_PATH = "/documents?tripId=trip-1&documentId=document-1"
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}
PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-'


@pytest.fixture(autouse=True)
async def document_record(owner):
    await owner.sync(build_document(fileName="Vé tàu Huế.pdf"))


def count_files(settings):
    return len(list(settings.document_directory.iterdir()))


async def stream_pdf(mebibyte_count, on_chunk):
    yield PART_HEADER
    for index in range(mebibyte_count):
        on_chunk(index)
        yield bytes(MEBIBYTE)
    yield b"\r\n--x--\r\n"


async def test_remote_key_is_the_document_id(owner):
    assert (await owner.upload()).json() == {"remoteKey": "document-1"}


async def test_member_downloads_the_same_bytes_and_name(owner, member):
    await owner.upload()

    response = await member.get("/documents/document-1")

    assert response.content == PDF_BYTES
    assert response.headers["Content-Disposition"] == (
        "attachment; filename*=utf-8''V%C3%A9%20t%C3%A0u%20Hu%E1%BA%BF.pdf"
    )


@pytest.mark.parametrize(
    ("header", "expected_type"),
    [
        (b"\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf"),
        (b"\xff\xd8\xff\xe1", "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n", "image/png"),
        (b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic", "image/heic"),
        (b"\x00\x00\x00\x18ftypmif1\x00\x00\x00\x00mif1heic", "image/heic"),
    ],
)
async def test_type_is_detected_from_the_content(owner, header, expected_type):
    await owner.upload(header + bytes(100))

    assert (await owner.get("/documents/document-1")).headers["Content-Type"] == expected_type


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"GIF89a", b"PK\x03\x04 %PDF-"])
async def test_other_content_named_pdf_is_refused(owner, content):
    assert get_error(await owner.upload(content)) == (415, "unsupportedFileType")


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(20_971_520, 201), (20_971_521, 413)])
async def test_limit_is_exactly_20_mebibytes(owner, size_bytes, expected_status):
    assert (await owner.upload(PDF_BYTES.ljust(size_bytes))).status_code == expected_status


async def test_declared_oversize_body_is_refused_unread(owner):
    chunks = []
    headers = MULTIPART_HEADERS | {"Content-Length": str(25 * MEBIBYTE)}

    response = await owner.post(UPLOAD_PATH, content=stream_pdf(25, chunks.append), headers=headers)

    assert (response.status_code, len(chunks)) == (413, 0)


async def test_chunked_oversize_body_is_cut_off_at_the_limit(owner):
    chunks = []

    response = await owner.post(
        UPLOAD_PATH, content=stream_pdf(25, chunks.append), headers=MULTIPART_HEADERS
    )

    assert (response.status_code, len(chunks)) == (413, 21)


async def test_body_of_a_non_member_is_not_read(non_member):
    chunks = []

    response = await non_member.post(
        UPLOAD_PATH, content=stream_pdf(5, chunks.append), headers=MULTIPART_HEADERS
    )

    assert (response.status_code, len(chunks)) == (404, 0)


async def test_upload_in_transit_holds_no_database_connection(owner, session):
    connection_counts = []
    body = stream_pdf(2, lambda _: connection_counts.append(session.bind.pool.checkedout()))

    await owner.post(UPLOAD_PATH, content=body, headers=MULTIPART_HEADERS)

    assert connection_counts == [0, 0]


async def test_body_without_a_file_is_refused(owner):
    assert get_error(await owner.post(UPLOAD_PATH, data={"file": "text"})) == (
        422,
        "invalidRequest",
    )


async def test_malformed_multipart_body_is_refused(owner):
    response = await owner.post(UPLOAD_PATH, content=b"not multipart", headers=MULTIPART_HEADERS)

    assert get_error(response) == (400, "badRequest")


async def test_repeated_upload_stores_one_file(owner, settings):
    await owner.upload()

    assert ((await owner.upload()).status_code, count_files(settings)) == (201, 1)


async def test_upload_replaces_a_file_that_a_restore_lost(owner, settings):
    await owner.upload()
    next(settings.document_directory.iterdir()).unlink()

    await owner.upload()

    assert (await owner.get("/documents/document-1")).content == PDF_BYTES


async def test_upload_over_the_trip_quota_is_refused(owner, monkeypatch):
    monkeypatch.setattr(service, "TRIP_QUOTA_BYTES", len(PDF_BYTES))
    await owner.sync(build_document("document-2"))
    await owner.upload()

    assert get_error(await owner.upload(document_id="document-2")) == (413, "quotaExceeded")


async def test_rename_keeps_the_file(owner):
    await owner.upload()

    await owner.sync(build_document(updated_at=2, title="Night train"))

    assert (await owner.get("/documents/document-1")).content == PDF_BYTES


async def test_tombstone_deletes_the_file(owner, settings):
    await owner.upload()

    await owner.sync(build_tombstone("document", "document-1"))

    assert count_files(settings) == 0


async def test_upload_after_the_tombstone_is_refused(owner):
    await owner.sync(build_tombstone("document", "document-1"))

    assert get_error(await owner.upload()) == (404, "documentNotFound")


async def test_deleting_the_trip_deletes_its_files(owner, settings):
    await owner.upload()

    await owner.delete("/trips/trip-1")

    assert count_files(settings) == 0
