import type { Identified } from '@health/domain/entities/definition';
import { idField } from '@health/domain/entities/fields';
import { entitiesByName } from '@health/domain/entities/registry';
import type { Moment } from '@health/domain/time/moment';
import CRC32 from 'crc-32';
import { UserFacingError } from '../source/errors';
import { limits } from '../source/limits';
import { type Content, readFirstItem, decodeText } from '../source/sourceFile';

const FORMAT = 'connected-health-tracker-backup';

/** Increment when an older app would misread a backup. Every earlier version must stay readable. */
const BACKUP_VERSION = 1;

/** A batch of records of one entity, serialised as one line of a backup. */
export interface RecordPage {
  entity: string;
  /** Written by a device, a detector or an import. */
  automatic?: Identified[];
  /** Written by the user. These take precedence over a resend or a new detection. */
  edited?: Identified[];
  /** Tombstoned ids, which a resend or a new detection must not recreate. */
  deleted?: string[];
}

export const isBackup = (leadingText: string): boolean => leadingText.slice(0, 200).includes(`"${FORMAT}"`);

/** Yields JSON Lines: a header, `pages`, then the CRC-32 of all preceding lines. */
export async function* generateBackupLines(
  created: Moment,
  pages: AsyncIterable<RecordPage>,
): AsyncGenerator<string> {
  let checksum = 0;
  function serializeLine(value: object): string {
    const line = JSON.stringify(value);
    checksum = CRC32.str(line, checksum);
    return `${line}\n`;
  }
  yield serializeLine({ format: FORMAT, version: BACKUP_VERSION, created });
  for await (const page of pages) yield serializeLine(page);
  yield serializeLine({ checksum });
}

async function* readLines(content: Content): AsyncGenerator<string> {
  let remainder = '';
  for await (const text of decodeText(content)) {
    const lines = text.split(/[\r\n]/);
    lines[0] = remainder + (lines[0] ?? '');
    remainder = lines.pop() ?? '';
    yield* lines;
    if (remainder.length > limits.recordLength) return;
  }
  yield remainder;
}

interface ValidatedPage {
  /** Undefined for an entity that this app version does not have. */
  page: Required<RecordPage> | undefined;
  /** Records dropped from `page` because this app version's schema rejects them. */
  invalidCount: number;
}

/** Drops invalid records instead of failing, so that one of them never blocks the rest of a backup. */
function validatePage({ entity, automatic = [], edited = [], deleted = [] }: RecordPage): ValidatedPage {
  const recordCount = automatic.length + edited.length;
  const schema = entitiesByName.get(entity)?.schema;
  if (!schema) return { page: undefined, invalidCount: recordCount };
  const isValid = (value: Identified): boolean => schema.isValidSync(value, { strict: true });
  const page = {
    entity,
    automatic: automatic.filter(isValid),
    edited: edited.filter(isValid),
    deleted: deleted.filter((id) => idField.isValidSync(id, { strict: true })),
  };
  return { page, invalidCount: recordCount - page.automatic.length - page.edited.length };
}

/** Yields each page as it is validated. The checksum comes last, so store nothing until this ends without throwing. */
export async function* readBackup(
  content: Content,
): AsyncGenerator<ValidatedPage & { created: Moment; fraction: number }> {
  const createError = (problem: string): UserFacingError => new UserFacingError(`${content.name} ${problem}`);
  const corruptionError = createError('is incomplete or has been changed. Use another copy of the backup.');
  const versionError = createError('was made by a newer version of the app. Update the app, then try again.');
  if (!isBackup(new TextDecoder().decode(await readFirstItem(content.open()))))
    throw createError('is not a backup from this app. For other files, use “Import from another app”.');

  let created: Moment | undefined;
  const readState = { checksum: 0, length: 0, ended: false };
  for await (const untrimmed of readLines(content)) {
    const line = untrimmed.trim();
    if (!line) continue;
    let value: RecordPage & { version?: number; created?: Moment; checksum?: number };
    try {
      value = { ...(JSON.parse(line) as RecordPage) };
    } catch {
      throw corruptionError;
    }
    readState.ended = created !== undefined && value.checksum === readState.checksum;
    readState.checksum = CRC32.str(line, readState.checksum);
    readState.length += line.length;
    if (!created) {
      if (Number(value.version) > BACKUP_VERSION) throw versionError;
      if (!Number.isFinite(value.created?.at)) throw corruptionError;
      created = value.created;
    } else if (value.checksum === undefined) {
      const { automatic = [], edited = [], deleted = [] } = value;
      if (![automatic, edited, deleted].every(Array.isArray)) throw corruptionError;
      yield { ...validatePage(value), created, fraction: readState.length / content.size };
    }
  }
  if (!readState.ended) throw corruptionError;
}
