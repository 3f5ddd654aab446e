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

/** Decodes `content` as UTF-8. Each invalid byte sequence becomes U+FFFD. */
export async function* decodeText(content: Content): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const bytes of content.open()) yield decoder.decode(bytes, { stream: true });
  const remainder = decoder.decode();
  if (remainder) yield remainder;
}

export const hasDecodingError = (text: string): boolean => text.includes('\uFFFD');

export const describeEncodingError = (fileName: string): string =>
  `${fileName} is not UTF-8 text. If it is a spreadsheet, save it as “CSV UTF-8” or as an Excel workbook (.xlsx).`;

export async function firstOf<Item>(items: AsyncIterable<Item>): Promise<Item | undefined> {
  for await (const item of items) return item;
  return undefined;
}
