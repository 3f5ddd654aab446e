import { sum } from '@health/domain/lists';
import { isBackup } from '../backup/backupFormat';
import { GB, limits, MB } from '../source/limits';
import { FinalRefusal, Refusal } from '../source/refusal';
import {
  type Content,
  contentOf,
  decodeText,
  describeEncodingError,
  fileOfBytes,
  firstOf,
  hasDecodingError,
  type SourceFile,
} from '../source/sourceFile';
import { isZip, listZip } from '../source/zip';
import { isAppleHealth, readAppleHealth } from './apple/readAppleHealth';
import type { Found } from './found';
import type { ReadContext } from './report';
import { readCsvTables } from './tables/csvTables';
import { jsonTables } from './tables/jsonTables';
import { readTables } from './tables/readTables';
import type { TablePart } from './tables/table';
import { isWorkbook, openSheets } from './tables/workbookTables';

export interface FoundBatch {
  /** Numbers the files, since two equal rows of one file are two readings, and of two files one. */
  fileIndex: number;
  file: string;
  found: Found[];
  /** How much of all the files has been read, from 0 to 1. */
  fraction: number;
}

interface Document {
  content: Content;
  archived: boolean;
  tablesOf?: (content: Content) => AsyncIterable<TablePart>;
}

const DATA_FILE = /\.(csv|tsv|txt|json|xml|xlsx|zip)$/i;
const INNER_ARCHIVE = /\.(xlsx|zip)$/i;
const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.[^/])/;

async function inMemory(content: Content): Promise<SourceFile> {
  const bytes = new Uint8Array(content.size);
  let length = 0;
  for await (const piece of content.open()) {
    bytes.set(piece, length);
    length += piece.length;
  }
  return fileOfBytes(content.name, bytes);
}

/** Every document, with the share of all the work that it stands for. Limits are checked before any is unpacked. */
async function* documentsIn(
  file: SourceFile,
  share: number,
  depth: number,
  tally: { unpackedBytes: number; skip: (file: string, reason: string) => void },
): AsyncGenerator<[Document, number]> {
  if (!isZip(await file.read(0, Math.min(4, file.size)))) {
    yield [{ content: contentOf(file), archived: depth > 0 }, share];
    return;
  }
  if (depth >= limits.archiveDepth)
    throw new FinalRefusal(
      `Archives can be at most ${limits.archiveDepth} deep, and ${file.name} lies deeper.`,
    );
  const members = await listZip(file);
  const wanted = members.filter(({ name }) => DATA_FILE.test(name) && !SYSTEM_FILE.test(name));
  const size = sum(wanted.map((member) => member.size));
  tally.unpackedBytes += size;
  if (tally.unpackedBytes > limits.unpackedBytes)
    throw new FinalRefusal(`${file.name} unpacks to more than ${limits.unpackedBytes / GB} GB.`);
  if (size > MB && size > file.size * limits.packingRatio)
    throw new FinalRefusal(`${file.name} unpacks to more than ${limits.packingRatio} times its size.`);

  if (isWorkbook(members)) {
    const sheets = await openSheets(file.name, members);
    for (const { sheet, tablesOf } of sheets)
      yield [{ content: sheet, archived: depth > 0, tablesOf }, share / sheets.length];
    return;
  }
  if (wanted.length === 0) tally.skip(file.name, 'It holds no CSV, JSON, Excel or Apple Health file');
  for (const content of wanted) {
    const own = (share * content.size) / size;
    if (!INNER_ARCHIVE.test(content.name)) yield [{ content, archived: true }, own];
    else if (content.size <= limits.innerArchiveBytes)
      yield* documentsIn(await inMemory(content), own, depth + 1, tally);
    else
      tally.skip(content.name, `Over ${limits.innerArchiveBytes / MB} MB: unpack it and import it by itself`);
  }
}

/** A file's content says what it is, whatever it is called. */
async function* readDocument(
  { content, archived, tablesOf }: Document,
  context: ReadContext,
): AsyncGenerator<Found[]> {
  const file = content.name;
  if (tablesOf) return yield* readTables({ file, archived, open: () => tablesOf(content) }, context);
  const opening = ((await firstOf(decodeText(content))) ?? '').trimStart();
  if (!opening) throw new Refusal(`${file} is empty.`);
  // UTF-16 starts with a byte-order mark that is invalid UTF-8, or has a NUL in its first character.
  if (hasDecodingError(opening.charAt(0)) || opening.slice(0, 2).includes('\0'))
    throw new Refusal(describeEncodingError(file));
  if (isBackup(opening))
    throw new Refusal(`${file} is a backup. Open it with “Restore a backup” in Settings.`);
  if (opening.startsWith('<') && isAppleHealth(opening)) return yield* readAppleHealth(content, context);
  if (/^(<|%PDF)/.test(opening)) throw new Refusal(`${file} is not a CSV, JSON, Excel or Apple Health file.`);
  const isJson = /^(\{|\[\s*[[\]{"\d])/.test(opening);
  const open = (): AsyncIterable<TablePart> =>
    isJson ? jsonTables(content, opening.startsWith('[')) : readCsvTables(content);
  yield* readTables({ file, archived, open }, context);
}

/** Streams what the files hold and fills in the context's report. Throws a `Refusal` where it cannot go on. */
export async function* readFiles(
  files: readonly SourceFile[],
  context: ReadContext,
): AsyncGenerator<FoundBatch> {
  const tooLarge = files.find(({ size }) => size > limits.fileBytes);
  if (tooLarge) throw new Refusal(`${tooLarge.name} is larger than ${limits.fileBytes / GB} GB.`);
  const totalBytes = sum(files.map(({ size }) => size)) || 1;
  const skip = (file: string, reason: string): void => context.report.skip(file, 'file', reason);
  const tally = { unpackedBytes: 0, skip };
  let fileIndex = 0;
  let done = 0;

  for (const file of files) {
    for await (const [document, share] of documentsIn(file, file.size / totalBytes, 0, tally)) {
      const { name, size } = document.content;
      let readBytes = 0;
      let gaveRecords = false;
      const open = async function* (): AsyncGenerator<Uint8Array> {
        let position = 0;
        for await (const piece of document.content.open()) {
          readBytes = Math.max(readBytes, (position += piece.length));
          yield piece;
        }
      };
      try {
        for await (const found of readDocument({ ...document, content: { name, size, open } }, context)) {
          gaveRecords ||= found.length > 0;
          yield { fileIndex, file: name, found, fraction: done + (share * readBytes) / size };
          // Records are discarded while a question is open, so a large file is only sampled for further questions.
          if (gaveRecords && size > MB && context.report.openQuestions.length > 0) break;
        }
      } catch (error) {
        // Among many files, one that is plainly not for us is listed and passed over. Half a file never is.
        const isAlone = files.length === 1 && name === file.name;
        if (!(error instanceof Refusal) || error instanceof FinalRefusal || gaveRecords || isAlone)
          throw error;
        skip(name, error.message);
      }
      done += share;
      yield { fileIndex: fileIndex++, file: name, found: [], fraction: done };
    }
  }
}
