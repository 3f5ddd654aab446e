/** A user-selected file with random access, read in chunks. */
export interface SourceFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A standalone file or an archive member. Each `open` call returns a new stream from offset 0. */
export interface Content {
  name: string;
  size: number;
  open(): AsyncIterable<Uint8Array>;
}

const CHUNK_BYTES = 128 * 1024;

export const createMemoryFile = (name: string, bytes: Uint8Array): SourceFile => ({
  name,
  size: bytes.length,
  read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
});

export async function* readChunks(
  file: SourceFile,
  from = 0,
  until = file.size,
  chunkBytes = CHUNK_BYTES,
): AsyncGenerator<Uint8Array> {
  for (let offset = from; offset < until; offset += chunkBytes)
    yield await file.read(offset, Math.min(chunkBytes, until - offset));
}

export const toContent = (file: SourceFile): Content => ({
  name: file.name,
  size: file.size,
  open: () => readChunks(file),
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

export async function readFirstItem<Item>(items: AsyncIterable<Item>): Promise<Item | undefined> {
  for await (const item of items) return item;
  return undefined;
}
