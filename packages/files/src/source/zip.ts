import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { limits, MB } from './limits';
import { FinalRefusal } from './refusal';
import { type Content, piecesOf, type SourceFile } from './sourceFile';

// The layout is that of PKWARE's APPNOTE.TXT, section 4.3. fflate reads an archive's directory only from memory,
// and the directory is what gives every size before anything is unpacked.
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
// Deflate can grow a piece a thousandfold.
const PACKED_PIECE_BYTES = 16 * 1024;

interface Entry {
  name: string;
  method: number;
  checksum: number;
  size: number;
  packedSize: number;
  offset: number;
}

export const isZip = (head: Uint8Array): boolean =>
  head[0] === 0x50 && head[1] === 0x4b && (head[2] === 3 || head[2] === 5);

const damaged = ({ name }: SourceFile): Error =>
  new FinalRefusal(`${name} is damaged or incomplete. Download it again.`);

async function viewOf(file: SourceFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw damaged(file);
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const u16 = (view: DataView, at: number): number => view.getUint16(at, true);
const u32 = (view: DataView, at: number): number => view.getUint32(at, true);
const u64 = (view: DataView, at: number): number => u32(view, at) + u32(view, at + 4) * 2 ** 32;

async function findDirectory(file: SourceFile): Promise<{ count: number; size: number; offset: number }> {
  const length = Math.min(file.size, LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = await viewOf(file, file.size - length, length);
  let at = length - END_BYTES;
  while (u32(tail, at) !== END_OF_DIRECTORY) at -= 1;
  if (at < LOCATOR_BYTES || u32(tail, at - LOCATOR_BYTES) !== ZIP64_LOCATOR)
    return { count: u16(tail, at + 10), size: u32(tail, at + 12), offset: u32(tail, at + 16) };
  const end = await viewOf(file, u64(tail, at - LOCATOR_BYTES + 8), 56);
  return { count: u64(end, 32), size: u64(end, 40), offset: u64(end, 48) };
}

async function readDirectory(file: SourceFile): Promise<Entry[]> {
  const { count, size, offset } = await findDirectory(file);
  if (count > limits.archiveEntries || size > MAX_DIRECTORY_BYTES)
    throw new FinalRefusal(`${file.name} holds more than ${limits.archiveEntries} files.`);
  const view = await viewOf(file, offset, size);
  const decoder = new TextDecoder();
  let next = 0;
  return Array.from({ length: count }, () => {
    const at = next;
    if (u32(view, at) !== DIRECTORY_ENTRY) throw damaged(file);
    const method = u16(view, at + 10);
    const advice = 'Unpack it first, then choose the files that were inside.';
    if (u16(view, at + 8) & 1) throw new FinalRefusal(`${file.name} needs a password. ${advice}`);
    if (method !== STORED && method !== DEFLATED)
      throw new FinalRefusal(`${file.name} is packed in a way that the app cannot open. ${advice}`);

    let field = at + 46 + u16(view, at + 28);
    const fieldsEnd = field + u16(view, at + 30);
    next = fieldsEnd + u16(view, at + 32);
    while (field < fieldsEnd && u16(view, field) !== ZIP64_FIELD) field += 4 + u16(view, field + 2);
    let widened = 0;
    const wide = (value: number): number =>
      value === IN_ZIP64_FIELD ? u64(view, field + 4 + 8 * widened++) : value;
    return {
      name: decoder.decode(new Uint8Array(view.buffer, view.byteOffset + at + 46, u16(view, at + 28))),
      method,
      checksum: view.getInt32(at + 16, true),
      size: wide(u32(view, at + 24)),
      packedSize: wide(u32(view, at + 20)),
      offset: wide(u32(view, at + 42)),
    };
  });
}

async function* unpack(file: SourceFile, entry: Entry): AsyncGenerator<Uint8Array> {
  const header = await viewOf(file, entry.offset, 30);
  const from = entry.offset + 30 + u16(header, 26) + u16(header, 28);
  const until = from + entry.packedSize;
  if (until > file.size) throw damaged(file);
  const ready: Uint8Array[] = [];
  const inflate = new Inflate((piece) => ready.push(piece));
  let size = 0;
  let checksum = 0;
  for await (const packed of piecesOf(file, from, until, PACKED_PIECE_BYTES)) {
    try {
      (entry.method === STORED ? ready : inflate).push(packed);
    } catch {
      throw damaged(file);
    }
    for (const piece of ready.splice(0)) {
      size += piece.length;
      if (size > entry.size) throw damaged(file);
      checksum = CRC32.buf(piece, checksum);
      if (piece.length > 0) yield piece;
    }
  }
  if (size !== entry.size || checksum !== entry.checksum) throw damaged(file);
}

/** The files of an archive, named by their paths. None gives more bytes than its stated size. */
export async function listZip(file: SourceFile): Promise<Content[]> {
  const entries = await readDirectory(file).catch((error: unknown) => {
    throw error instanceof RangeError ? damaged(file) : error;
  });
  return entries
    .filter(({ size }) => size > 0)
    .map((entry) => ({ name: entry.name, size: entry.size, open: () => unpack(file, entry) }));
}
