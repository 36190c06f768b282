import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import { BackupError } from './backupError';
import { assertWithinLimit } from './backupLimits';

// fflate's streaming `Unzip` ignores the central directory and the checksums, so it cannot detect
// a truncated or altered archive. Field offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

export interface ZipSource {
  byteCount: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  isStored: boolean;
  crc32: number;
  compressedByteCount: number;
  byteCount: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_LENGTH = 0xffff;
const STORED_METHOD = 0;
/** DEFLATE expands at most about 1,000 times, so one chunk yields at most about 32 MB. */
const COMPRESSED_CHUNK_LENGTH = 32 * 1024;

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasRecordAt(view: DataView, offset: number, record: typeof LOCAL_HEADER): boolean {
  const isInBounds = offset + record.length <= view.byteLength;
  return isInBounds && view.getUint32(offset, true) === record.signature;
}

function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

async function readEndRecord(source: ZipSource): Promise<DataView> {
  const tailLength = Math.min(source.byteCount, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await source.readRange(source.byteCount - tailLength, tailLength);
  const view = toDataView(tail);
  for (let offset = tail.length - END_RECORD.length; offset >= 0; offset--) {
    if (hasRecordAt(view, offset, END_RECORD)) return toDataView(tail.subarray(offset));
  }
  const head = toDataView(await source.readRange(0, LOCAL_HEADER.length));
  const reason = hasRecordAt(head, 0, LOCAL_HEADER) ? 'damaged' : 'not_backup';
  throw new BackupError(reason, 'the file has no end of central directory record');
}

/** Reads the central directory. Throws `BackupError`. */
export async function listZipEntries(source: ZipSource): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(source);
  const entryCount = endRecord.getUint16(10, true);
  const directoryLength = endRecord.getUint32(12, true);
  assertWithinLimit('directoryByteCount', directoryLength);
  const directory = await source.readRange(endRecord.getUint32(16, true), directoryLength);
  const view = toDataView(directory);

  const entries: ZipEntry[] = [];
  for (let offset = 0; entries.length < entryCount;) {
    if (!hasRecordAt(view, offset, DIRECTORY_HEADER)) {
      throw new BackupError('damaged', `directory header ${entries.length} is missing`);
    }
    const nameOffset = offset + DIRECTORY_HEADER.length;
    const nameEndOffset = nameOffset + view.getUint16(offset + 28, true);
    entries.push({
      name: strFromU8(directory.subarray(nameOffset, nameEndOffset)),
      isStored: view.getUint16(offset + 10, true) === STORED_METHOD,
      crc32: view.getUint32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    const extraFieldLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    offset = nameEndOffset + extraFieldLength + commentLength;
  }
  return entries;
}

/** Stops as soon as the output exceeds the size that the directory declares. */
async function inflateEntry(
  source: ZipSource,
  entry: ZipEntry,
  dataOffset: number,
): Promise<Uint8Array> {
  const output = new Uint8Array(entry.byteCount);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    // Throws a RangeError when `chunk` does not fit.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  const endOffset = Math.min(dataOffset + entry.compressedByteCount, source.byteCount);
  for (let offset = dataOffset; offset < endOffset; offset += COMPRESSED_CHUNK_LENGTH) {
    const length = Math.min(COMPRESSED_CHUNK_LENGTH, endOffset - offset);
    const chunk = await source.readRange(offset, length);
    try {
      inflate.push(chunk, offset + length === endOffset);
    } catch (cause) {
      const message = `entry "${entry.name}" does not inflate to ${entry.byteCount} bytes`;
      throw new BackupError('damaged', message, { cause });
    }
  }
  return output;
}

export function matchesZipEntry(bytes: Uint8Array, entry: ZipEntry): boolean {
  return bytes.length === entry.byteCount && calculateCrc32(bytes) === entry.crc32;
}

/** Allocates `entry.byteCount` bytes, so check that size first. Throws `BackupError`. */
export async function readZipEntry(source: ZipSource, entry: ZipEntry): Promise<Uint8Array> {
  const header = toDataView(await source.readRange(entry.headerOffset, LOCAL_HEADER.length));
  if (!hasRecordAt(header, 0, LOCAL_HEADER)) {
    throw new BackupError('damaged', `entry "${entry.name}" has no local header`);
  }
  const nameLength = header.getUint16(26, true);
  const extraFieldLength = header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.length + nameLength + extraFieldLength;
  const bytes = entry.isStored
    ? await source.readRange(dataOffset, entry.byteCount)
    : await inflateEntry(source, entry, dataOffset);
  if (!matchesZipEntry(bytes, entry)) {
    throw new BackupError('damaged', `entry "${entry.name}" does not match its CRC-32`);
  }
  return bytes;
}
