import { sum } from '@health/domain/lists';
import { isBackup } from '../backup/backupFormat';
import { FatalImportError, UserFacingError } from '../source/errors';
import { GB, limits, MB } from '../source/limits';
import {
  type Content,
  toContent,
  decodeText,
  describeEncodingError,
  createMemoryFile,
  readFirstItem,
  hasDecodingError,
  type SourceFile,
} from '../source/sourceFile';
import { isZip, listZip } from '../source/zip';
import { isAppleHealth, readAppleHealth } from './apple/readAppleHealth';
import type { ParsedRecord } from './parsedRecord';
import type { ReadContext } from './report';
import { readCsvTables } from './tables/csvTables';
import { readJsonTables } from './tables/jsonTables';
import { readTables } from './tables/readTables';
import type { TablePart } from './tables/table';
import { isWorkbook, openSheets } from './tables/workbookTables';

export interface ParsedBatch {
  /** Identifies the source file. Equal rows are duplicates across files, but not within one file. */
  fileIndex: number;
  file: string;
  records: ParsedRecord[];
  /** Progress over all files, from 0 to 1. */
  fraction: number;
}

interface Document {
  content: Content;
  archived: boolean;
  parseTables?: (content: Content) => AsyncIterable<TablePart>;
}

const DATA_FILE = /\.(csv|tsv|txt|json|xml|xlsx|zip)$/i;
const INNER_ARCHIVE = /\.(xlsx|zip)$/i;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.[^/])/;

async function loadIntoMemory(content: Content): Promise<SourceFile> {
  const bytes = new Uint8Array(content.size);
  let length = 0;
  for await (const chunk of content.open()) {
    bytes.set(chunk, length);
    length += chunk.length;
  }
  return createMemoryFile(content.name, bytes);
}

/** Yields each document in `file` with its progress weight. Checks `limits` before extracting. */
async function* listDocuments(
  file: SourceFile,
  progressWeight: number,
  depth: number,
  archiveState: { unpackedBytes: number; skipFile: (file: string, reason: string) => void },
): AsyncGenerator<[Document, number]> {
  if (!isZip(await file.read(0, Math.min(4, file.size)))) {
    yield [{ content: toContent(file), archived: depth > 0 }, progressWeight];
    return;
  }
  if (depth >= limits.archiveDepth)
    throw new FatalImportError(
      `Archives can be at most ${limits.archiveDepth} deep, and ${file.name} lies deeper.`,
    );
  const members = await listZip(file);
  const dataMembers = members.filter(({ name }) => DATA_FILE.test(name) && !SYSTEM_FILE.test(name));
  const size = sum(dataMembers.map((member) => member.size));
  archiveState.unpackedBytes += size;
  if (archiveState.unpackedBytes > limits.unpackedBytes)
    throw new FatalImportError(`${file.name} unpacks to more than ${limits.unpackedBytes / GB} GB.`);
  if (size > MB && size > file.size * limits.compressionRatio)
    throw new FatalImportError(
      `${file.name} unpacks to more than ${limits.compressionRatio} times its size.`,
    );

  if (isWorkbook(members)) {
    const sheets = await openSheets(file.name, members);
    for (const { sheet, parseTables } of sheets)
      yield [{ content: sheet, archived: depth > 0, parseTables }, progressWeight / sheets.length];
    return;
  }
  if (dataMembers.length === 0)
    archiveState.skipFile(file.name, 'It holds no CSV, JSON, Excel or Apple Health file');
  for (const content of dataMembers) {
    const memberWeight = (progressWeight * content.size) / size;
    if (!INNER_ARCHIVE.test(content.name)) yield [{ content, archived: true }, memberWeight];
    else if (content.size <= limits.innerArchiveBytes)
      yield* listDocuments(await loadIntoMemory(content), memberWeight, depth + 1, archiveState);
    else
      archiveState.skipFile(
        content.name,
        `Over ${limits.innerArchiveBytes / MB} MB: unpack it and import it by itself`,
      );
  }
}

/** Detects the format from `content`, ignoring the file extension. */
async function* readDocument(
  { content, archived, parseTables }: Document,
  context: ReadContext,
): AsyncGenerator<ParsedRecord[]> {
  const file = content.name;
  if (parseTables) return yield* readTables({ file, archived, open: () => parseTables(content) }, context);
  const leadingText = ((await readFirstItem(decodeText(content))) ?? '').trimStart();
  if (!leadingText) throw new UserFacingError(`${file} is empty.`);
  // UTF-16 starts with a byte-order mark that is invalid UTF-8, or has a NUL in its first character.
  if (hasDecodingError(leadingText.charAt(0)) || leadingText.slice(0, 2).includes('\0'))
    throw new UserFacingError(describeEncodingError(file));
  if (isBackup(leadingText))
    throw new UserFacingError(`${file} is a backup. Open it with “Restore a backup” in Settings.`);
  if (leadingText.startsWith('<') && isAppleHealth(leadingText))
    return yield* readAppleHealth(content, context);
  if (/^(<|%PDF)/.test(leadingText))
    throw new UserFacingError(`${file} is not a CSV, JSON, Excel or Apple Health file.`);
  const isJson = /^(\{|\[\s*[[\]{"\d])/.test(leadingText);
  const open = (): AsyncIterable<TablePart> =>
    isJson ? readJsonTables(content, leadingText.startsWith('[')) : readCsvTables(content);
  yield* readTables({ file, archived, open }, context);
}

/** Streams the records of `files` and updates `context.report`. Throws `UserFacingError` for unreadable input. */
export async function* readFiles(
  files: readonly SourceFile[],
  context: ReadContext,
): AsyncGenerator<ParsedBatch> {
  const tooLarge = files.find(({ size }) => size > limits.fileBytes);
  if (tooLarge) throw new UserFacingError(`${tooLarge.name} is larger than ${limits.fileBytes / GB} GB.`);
  const totalBytes = sum(files.map(({ size }) => size)) || 1;
  const skipFile = (file: string, reason: string): void => context.report.skip(file, 'file', reason);
  const archiveState = { unpackedBytes: 0, skipFile };
  let fileIndex = 0;
  let completedFraction = 0;

  for (const file of files) {
    for await (const [document, progressWeight] of listDocuments(
      file,
      file.size / totalBytes,
      0,
      archiveState,
    )) {
      const { name, size } = document.content;
      let readBytes = 0;
      let hasRecords = false;
      const open = async function* (): AsyncGenerator<Uint8Array> {
        let position = 0;
        for await (const chunk of document.content.open()) {
          readBytes = Math.max(readBytes, (position += chunk.length));
          yield chunk;
        }
      };
      try {
        for await (const records of readDocument({ ...document, content: { name, size, open } }, context)) {
          hasRecords ||= records.length > 0;
          yield {
            fileIndex,
            file: name,
            records,
            fraction: completedFraction + (progressWeight * readBytes) / size,
          };
          // Records are discarded while a question is open, so a large file is only sampled for further questions.
          if (hasRecords && size > MB && context.report.openQuestions.length > 0) break;
        }
      } catch (error) {
        // Skips and reports one unreadable file among several, unless it has already yielded records.
        const isOnlyFile = files.length === 1 && name === file.name;
        if (
          !(error instanceof UserFacingError) ||
          error instanceof FatalImportError ||
          hasRecords ||
          isOnlyFile
        )
          throw error;
        skipFile(name, error.message);
      }
      completedFraction += progressWeight;
      yield { fileIndex: fileIndex++, file: name, records: [], fraction: completedFraction };
    }
  }
}
