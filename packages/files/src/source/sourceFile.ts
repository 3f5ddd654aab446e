import { Refusal } from './refusal';

/** A file that the user chose. It is read in pieces, never whole. */
export interface SourceFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A loose file or a member of an archive. It can be read from its start any number of times. */
export interface Content {
  name: string;
  size: number;
  open(): AsyncIterable<Uint8Array>;
}

const PIECE_BYTES = 128 * 1024;

export const fileOfBytes = (name: string, bytes: Uint8Array): SourceFile => ({
  name,
  size: bytes.length,
  read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
});

export async function* piecesOf(
  file: SourceFile,
  from = 0,
  until = file.size,
  pieceBytes = PIECE_BYTES,
): AsyncGenerator<Uint8Array> {
  for (let offset = from; offset < until; offset += pieceBytes)
    yield await file.read(offset, Math.min(pieceBytes, until - offset));
}

export const contentOf = (file: SourceFile): Content => ({
  name: file.name,
  size: file.size,
  open: () => piecesOf(file),
});

export async function* textOf(content: Content): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decode(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Refusal(
        `${content.name} is not UTF-8 text. If it is a spreadsheet, save it as “CSV UTF-8” or as an Excel workbook (.xlsx).`,
      );
    }
  }
  for await (const bytes of content.open()) yield decode(bytes);
  decode();
}

export async function firstOf<Item>(items: AsyncIterable<Item>): Promise<Item | undefined> {
  for await (const item of items) return item;
  return undefined;
}
