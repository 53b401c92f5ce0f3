import { Inflate, strFromU8, ZipPassThrough } from "fflate";

import { MAX_DOCUMENT_BYTES } from "@/domain/documents";
import type { Bytes, SourceFile } from "@/services";

import { BackupError } from "./errors";

// fflate's `unzipSync` needs the whole archive in memory, and its streaming `Unzip` ends an entry at any bytes
// that resemble a header and checks no CRC. Entries are therefore located through the central directory.
// Field offsets are those of the ZIP specification (APPNOTE 4.3.7, 4.3.12 and 4.3.16).

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const STORED_METHOD = 0;
/** Deflate expands by at most 1,032 times, so one chunk yields at most about 4 MB. */
const INFLATE_CHUNK_BYTES = 4_096;
const MAX_COMPRESSED_BYTES = MAX_DOCUMENT_BYTES * 1.01;

export interface ZipEntry {
  name: string;
  method: number;
  crc: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

async function readExactRange(archive: SourceFile, offset: number, length: number): Promise<Bytes> {
  if (length > MAX_COMPRESSED_BYTES || offset + length > archive.sizeBytes)
    throw new BackupError("damaged", `offset=${offset} and length=${length} are out of range`);
  return archive.readRange(offset, length);
}

function createView(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecord(view: DataView, offset: number, record: typeof END_RECORD): boolean {
  return offset + record.size <= view.byteLength && view.getUint32(offset, true) === record.signature;
}

async function readCentralDirectory(archive: SourceFile): Promise<Bytes> {
  const tailLength = Math.min(archive.sizeBytes, END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = createView(await archive.readRange(archive.sizeBytes - tailLength, tailLength));
  for (let offset = tailLength - END_RECORD.size; offset >= 0; offset--) {
    if (hasRecord(tail, offset, END_RECORD))
      return readExactRange(archive, tail.getUint32(offset + 16, true), tail.getUint32(offset + 12, true));
  }
  const isTruncatedZip = hasRecord(
    createView(await archive.readRange(0, LOCAL_HEADER.size)),
    0,
    LOCAL_HEADER,
  );
  throw new BackupError(isTruncatedZip ? "damaged" : "foreign", `name=${archive.name} has no ZIP end record`);
}

export async function listZipEntries(archive: SourceFile): Promise<ZipEntry[]> {
  const directory = await readCentralDirectory(archive);
  const view = createView(directory);
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.length;) {
    if (!hasRecord(view, offset, CENTRAL_HEADER))
      throw new BackupError("damaged", `No central directory header at offset=${offset}`);
    const nameEnd = offset + CENTRAL_HEADER.size + view.getUint16(offset + 28, true);
    entries.push({
      name: strFromU8(directory.subarray(offset + CENTRAL_HEADER.size, nameEnd)),
      method: view.getUint16(offset + 10, true),
      crc: view.getInt32(offset + 16, true),
      compressedBytes: view.getUint32(offset + 20, true),
      sizeBytes: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Stops as soon as the output passes the entry's declared size. */
function inflateEntry(input: Bytes, { name, sizeBytes }: ZipEntry): Bytes {
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws a RangeError if the chunk does not fit.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let offset = 0; offset < input.length; offset += INFLATE_CHUNK_BYTES) {
      const end = offset + INFLATE_CHUNK_BYTES;
      inflater.push(input.subarray(offset, end), end >= input.length);
    }
  } catch (cause) {
    throw new BackupError("damaged", `Entry name=${name} does not inflate to sizeBytes=${sizeBytes}`, {
      cause,
    });
  }
  return output;
}

/** fflate exposes its CRC-32 only through a ZIP entry stream. */
function computeCrc(bytes: Bytes): number {
  const stream = new ZipPassThrough("");
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc;
}

export async function readZipEntry(archive: SourceFile, entry: ZipEntry): Promise<Bytes> {
  const { name, sizeBytes, headerOffset } = entry;
  if (sizeBytes > MAX_DOCUMENT_BYTES)
    throw new BackupError(
      "entryTooLarge",
      `sizeBytes=${sizeBytes} exceeds MAX_DOCUMENT_BYTES=${MAX_DOCUMENT_BYTES}`,
    );
  const header = createView(await readExactRange(archive, headerOffset, LOCAL_HEADER.size));
  const dataOffset =
    headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const data = await readExactRange(archive, dataOffset, entry.compressedBytes);
  const bytes = entry.method === STORED_METHOD ? data : inflateEntry(data, entry);
  if (bytes.length !== sizeBytes || computeCrc(bytes) !== entry.crc)
    throw new BackupError(
      "damaged",
      `Entry name=${name} does not match sizeBytes=${sizeBytes} and crc=${entry.crc}`,
    );
  return bytes;
}
