import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { FatalImportError } from './errors';
import { limits, MB } from './limits';
import { type Content, readChunks, type SourceFile } from './sourceFile';

// The layout follows PKWARE's APPNOTE.TXT, section 4.3. The central directory gives every size before extraction,
// but fflate can read it only from an in-memory archive.
const END_OF_DIRECTORY = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const DIRECTORY_ENTRY = 0x02014b50;
const ZIP64_FIELD = 1;
const IN_ZIP64_FIELD = 0xffffffff;
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * MB;
const STORED = 0;
const DEFLATED = 8;
// Small, because a deflated chunk can expand by a factor of 1,000.
const COMPRESSED_CHUNK_BYTES = 16 * 1024;

interface Entry {
  name: string;
  method: number;
  checksum: number;
  size: number;
  compressedSize: number;
  offset: number;
}

export const isZip = (head: Uint8Array): boolean =>
  head[0] === 0x50 && head[1] === 0x4b && (head[2] === 3 || head[2] === 5);

const createCorruptionError = ({ name }: SourceFile): Error =>
  new FatalImportError(`${name} is damaged or incomplete. Download it again.`);

async function readView(file: SourceFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw createCorruptionError(file);
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const readU16 = (view: DataView, position: number): number => view.getUint16(position, true);
const readU32 = (view: DataView, position: number): number => view.getUint32(position, true);
const readU64 = (view: DataView, position: number): number =>
  readU32(view, position) + readU32(view, position + 4) * 2 ** 32;

async function findDirectory(file: SourceFile): Promise<{ count: number; size: number; offset: number }> {
  const length = Math.min(file.size, LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.size - length, length);
  let position = length - END_BYTES;
  while (readU32(tail, position) !== END_OF_DIRECTORY) position -= 1;
  if (position < LOCATOR_BYTES || readU32(tail, position - LOCATOR_BYTES) !== ZIP64_LOCATOR)
    return {
      count: readU16(tail, position + 10),
      size: readU32(tail, position + 12),
      offset: readU32(tail, position + 16),
    };
  const end = await readView(file, readU64(tail, position - LOCATOR_BYTES + 8), 56);
  return { count: readU64(end, 32), size: readU64(end, 40), offset: readU64(end, 48) };
}

async function readDirectory(file: SourceFile): Promise<Entry[]> {
  const { count, size, offset } = await findDirectory(file);
  if (count > limits.archiveEntries || size > MAX_DIRECTORY_BYTES)
    throw new FatalImportError(`${file.name} holds more than ${limits.archiveEntries} files.`);
  const view = await readView(file, offset, size);
  const decoder = new TextDecoder();
  let nextPosition = 0;
  return Array.from({ length: count }, () => {
    const position = nextPosition;
    if (readU32(view, position) !== DIRECTORY_ENTRY) throw createCorruptionError(file);
    const method = readU16(view, position + 10);
    const advice = 'Unpack it first, then choose the files that were inside.';
    if (readU16(view, position + 8) & 1)
      throw new FatalImportError(`${file.name} needs a password. ${advice}`);
    if (method !== STORED && method !== DEFLATED)
      throw new FatalImportError(`${file.name} is packed in a way that the app cannot open. ${advice}`);

    let field = position + 46 + readU16(view, position + 28);
    const fieldsEnd = field + readU16(view, position + 30);
    nextPosition = fieldsEnd + readU16(view, position + 32);
    while (field < fieldsEnd && readU16(view, field) !== ZIP64_FIELD) field += 4 + readU16(view, field + 2);
    let zip64FieldIndex = 0;
    const resolveZip64Value = (value: number): number =>
      value === IN_ZIP64_FIELD ? readU64(view, field + 4 + 8 * zip64FieldIndex++) : value;
    return {
      name: decoder.decode(
        new Uint8Array(view.buffer, view.byteOffset + position + 46, readU16(view, position + 28)),
      ),
      method,
      checksum: view.getInt32(position + 16, true),
      size: resolveZip64Value(readU32(view, position + 24)),
      compressedSize: resolveZip64Value(readU32(view, position + 20)),
      offset: resolveZip64Value(readU32(view, position + 42)),
    };
  });
}

async function* extractEntry(file: SourceFile, entry: Entry): AsyncGenerator<Uint8Array> {
  const header = await readView(file, entry.offset, 30);
  const from = entry.offset + 30 + readU16(header, 26) + readU16(header, 28);
  const until = from + entry.compressedSize;
  if (until > file.size) throw createCorruptionError(file);
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => outputChunks.push(chunk));
  let size = 0;
  let checksum = 0;
  for await (const compressedChunk of readChunks(file, from, until, COMPRESSED_CHUNK_BYTES)) {
    try {
      (entry.method === STORED ? outputChunks : inflate).push(compressedChunk);
    } catch {
      throw createCorruptionError(file);
    }
    for (const chunk of outputChunks.splice(0)) {
      size += chunk.length;
      if (size > entry.size) throw createCorruptionError(file);
      checksum = CRC32.buf(chunk, checksum);
      if (chunk.length > 0) yield chunk;
    }
  }
  if (size !== entry.size || checksum !== entry.checksum) throw createCorruptionError(file);
}

/** Returns the non-empty members of `file`, named by path. A member that exceeds its declared size throws. */
export async function listZip(file: SourceFile): Promise<Content[]> {
  const entries = await readDirectory(file).catch((error: unknown) => {
    throw error instanceof RangeError ? createCorruptionError(file) : error;
  });
  return entries
    .filter(({ size }) => size > 0)
    .map((entry) => ({ name: entry.name, size: entry.size, open: () => extractEntry(file, entry) }));
}
